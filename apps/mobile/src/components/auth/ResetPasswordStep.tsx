import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { newPasswordFormSchema } from '@/domain/accountSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useToast } from '@/hooks/useToast';
import { hasErrorCode } from '@/services/apiError';
import { useAppDispatch } from '@/store/hooks';
import { confirmPasswordReset } from '@/store/thunks/session';

import { NEW_PASSWORD_FIELD } from './credentialFields';
import { FormCard } from './FormCard';
import { FormError } from './FormError';

interface ResetPasswordStepProps {
  email: string;
  code: string;
  onCodeExpired: () => void;
}

export function ResetPasswordStep({
  email,
  code,
  onCodeExpired,
}: ResetPasswordStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useRequestForm({
    schema: newPasswordFormSchema,
    defaultValues: { password: '' },
    sendRequest: async ({ password }) => {
      try {
        await dispatch(confirmPasswordReset({ email, code, password }));
        showToast({ message: 'Password changed', tone: 'success' });
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_code')) throw error;
        showToast({ message: 'That code has expired. Ask for a new one.', tone: 'error' });
        onCodeExpired();
      }
    },
    fieldsByErrorCode: { password_too_common: 'password' },
  });

  return (
    <FormCard
      title="Choose a new password"
      description="You’ll be signed in here, and signed out on your other devices."
    >
      <FormTextField
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        name="password"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.formError} />
      <Button label="Save and sign in" isLoading={form.isSubmitting} onPress={form.submit} />
    </FormCard>
  );
}
