import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { emailFormSchema } from '@/domain/accountSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useAppDispatch } from '@/store/hooks';
import { requestPasswordReset } from '@/store/thunks/session';

import { EMAIL_FIELD } from './credentialFields';
import { FormCard } from './FormCard';
import { FormError } from './FormError';

interface ResetEmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function ResetEmailStep({ initialEmail, onCodeSent }: ResetEmailStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useRequestForm({
    schema: emailFormSchema,
    defaultValues: { email: initialEmail },
    sendRequest: async ({ email }) => {
      await dispatch(requestPasswordReset({ email }));
      onCodeSent(email);
    },
  });

  return (
    <FormCard
      title="What’s your email?"
      description="We’ll send you a code that lets you choose a new password."
    >
      <FormTextField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.formError} />
      <Button label="Send code" isLoading={form.isSubmitting} onPress={form.submit} />
    </FormCard>
  );
}
