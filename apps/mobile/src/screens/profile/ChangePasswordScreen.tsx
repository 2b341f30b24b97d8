import type { ReactElement } from 'react';

import {
  CURRENT_PASSWORD_FIELD,
  NEW_PASSWORD_FIELD,
  NEXT_KEY,
} from '@/components/auth/credentialFields';
import { FormCard } from '@/components/auth/FormCard';
import { FormError } from '@/components/auth/FormError';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { FormTextField } from '@/components/forms/FormTextField';
import { passwordChangeFormSchema } from '@/domain/accountSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useToast } from '@/hooks/useToast';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { changePassword } from '@/store/thunks/account';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useRequestForm({
    schema: passwordChangeFormSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    sendRequest: async (values) => {
      await dispatch(changePassword(values));
      showToast({ message: 'Password changed', tone: 'success' });
      if (navigation.isFocused()) navigation.goBack();
    },
    fieldsByErrorCode: {
      wrong_password: 'currentPassword',
      password_too_common: 'newPassword',
    },
  });

  return (
    <Screen header={<ScreenHeader title="Change password" hasBackButton />}>
      <ScreenScrollView>
        <FormCard
          title="Choose a new password"
          description="You’ll stay signed in here, and be signed out on your other devices."
        >
          <FormTextField
            {...CURRENT_PASSWORD_FIELD}
            {...NEXT_KEY}
            label="Current password"
            control={form.control}
            name="currentPassword"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
          <FormTextField
            {...NEW_PASSWORD_FIELD}
            control={form.control}
            name="newPassword"
            enterKeyHint="done"
            onSubmitEditing={form.submit}
          />
          <FormError message={form.formError} />
          <Button label="Save password" isLoading={form.isSubmitting} onPress={form.submit} />
        </FormCard>
      </ScreenScrollView>
    </Screen>
  );
}
