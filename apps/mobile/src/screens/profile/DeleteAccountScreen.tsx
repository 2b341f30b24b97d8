import type { ReactElement } from 'react';

import { CURRENT_PASSWORD_FIELD } from '@/components/auth/credentialFields';
import { FormCard } from '@/components/auth/FormCard';
import { FormError } from '@/components/auth/FormError';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { FormTextField } from '@/components/forms/FormTextField';
import { DeletionSummary } from '@/components/profile/DeletionSummary';
import { accountDeletionFormSchema } from '@/domain/accountSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch } from '@/store/hooks';
import { deleteAccount } from '@/store/thunks/session';

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useRequestForm({
    schema: accountDeletionFormSchema,
    defaultValues: { password: '' },
    sendRequest: async (values) => {
      await dispatch(deleteAccount(values));
      showToast({ message: 'Account deleted', tone: 'success' });
    },
    fieldsByErrorCode: { wrong_password: 'password' },
  });

  return (
    <Screen header={<ScreenHeader title="Delete account" hasBackButton />}>
      <ScreenScrollView>
        <FormCard
          title="This can’t be undone"
          description="First export any report you want to keep. All of this is erased right away:"
        >
          <DeletionSummary />
          {/* The return key only closes the keyboard: deletion takes a deliberate press. */}
          <FormTextField
            {...CURRENT_PASSWORD_FIELD}
            hint="Enter your password to confirm it’s you."
            control={form.control}
            name="password"
            enterKeyHint="done"
          />
          <FormError message={form.formError} />
          <Button
            variant="danger"
            label="Delete my account"
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </FormCard>
      </ScreenScrollView>
    </Screen>
  );
}
