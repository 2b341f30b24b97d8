import { useNetInfo } from '@react-native-community/netinfo';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, NEXT_KEY } from '@/components/auth/credentialFields';
import { FormCard } from '@/components/auth/FormCard';
import { FormError } from '@/components/auth/FormError';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FormTextField } from '@/components/forms/FormTextField';
import { signInFormSchema } from '@/domain/accountSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectExpiredSessionEmail } from '@/store/selectors/session';
import { signIn } from '@/store/thunks/session';
import { spacing } from '@/theme/layout';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const dispatch = useAppDispatch();
  const expiredSessionEmail = useAppSelector(selectExpiredSessionEmail);
  const { isConnected } = useNetInfo();
  const form = useRequestForm({
    schema: signInFormSchema,
    defaultValues: { email: expiredSessionEmail ?? '', password: '' },
    sendRequest: (values) => dispatch(signIn(values)),
  });

  return (
    <AuthLayout
      alternative={{
        question: 'New here?',
        label: 'Create an account',
        onPress: () => navigation.navigate('SignUp', { email: form.getValues('email') }),
      }}
    >
      <FormCard title="Welcome back">
        {expiredSessionEmail !== null && (
          <Notice
            tone="primary"
            icon="time-outline"
            message="You were signed out. Your work is safe on this phone. Sign in to continue."
          />
        )}
        {isConnected === false && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message="Offline. Connect to sign in."
          />
        )}
        <FormTextField
          {...EMAIL_FIELD}
          {...NEXT_KEY}
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...CURRENT_PASSWORD_FIELD}
          control={form.control}
          name="password"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        <Button
          variant="text"
          label="Forgot password?"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
          style={styles.resetButton}
        />
        <FormError message={form.formError} />
        <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submit} />
      </FormCard>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-end', marginVertical: -spacing.md, marginRight: -spacing.sm },
});
