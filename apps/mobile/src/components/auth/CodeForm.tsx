import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { codeFormSchema } from '@/domain/accountSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useToast } from '@/hooks/useToast';

import { CODE_FIELD } from './credentialFields';
import { FormError } from './FormError';
import { SendCodeButton } from './SendCodeButton';

interface CodeFormProps {
  submitLabel: string;
  submitCode: (code: string) => Promise<unknown>;
  requestCode: () => Promise<unknown>;
}

export function CodeForm({ submitLabel, submitCode, requestCode }: CodeFormProps): ReactElement {
  const showToast = useToast();
  const form = useRequestForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    sendRequest: ({ code }) => submitCode(code),
    fieldsByErrorCode: { invalid_code: 'code' },
  });

  return (
    <>
      <FormTextField
        {...CODE_FIELD}
        control={form.control}
        name="code"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.formError} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
      <SendCodeButton
        variant="text"
        label="Send a new code"
        requestCode={requestCode}
        onSent={() => {
          form.reset();
          showToast({ message: 'A new code is on its way. Use the latest one.', tone: 'success' });
        }}
      />
    </>
  );
}
