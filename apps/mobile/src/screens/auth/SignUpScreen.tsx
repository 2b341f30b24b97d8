import type { ReactElement } from 'react';

import { AuthLayout } from '@/components/auth/AuthLayout';
import {
  EMAIL_FIELD,
  NAME_FIELD,
  NEW_PASSWORD_FIELD,
  NEXT_KEY,
} from '@/components/auth/credentialFields';
import { FormCard } from '@/components/auth/FormCard';
import { FormError } from '@/components/auth/FormError';
import { Button } from '@/components/common/Button';
import { FormTextField } from '@/components/forms/FormTextField';
import { signUpFormSchema } from '@/domain/accountSchemas';
import { useRequestForm } from '@/hooks/useRequestForm';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { signUp } from '@/store/thunks/session';

export function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useRequestForm({
    schema: signUpFormSchema,
    defaultValues: { displayName: '', email: route.params?.email ?? '', password: '' },
    sendRequest: (values) => dispatch(signUp(values)),
    fieldsByErrorCode: {
      email_taken: 'email',
      password_too_common: 'password',
    },
  });

  return (
    <AuthLayout
      alternative={{
        question: 'Have an account?',
        label: 'Sign in',
        onPress: () => navigation.goBack(),
      }}
    >
      <FormCard title="Create your account">
        <FormTextField
          {...NAME_FIELD}
          {...NEXT_KEY}
          control={form.control}
          name="displayName"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...EMAIL_FIELD}
          {...NEXT_KEY}
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_FIELD}
          label="Password"
          control={form.control}
          name="password"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        <FormError message={form.formError} />
        <Button label="Create account" isLoading={form.isSubmitting} onPress={form.submit} />
      </FormCard>
    </AuthLayout>
  );
}
