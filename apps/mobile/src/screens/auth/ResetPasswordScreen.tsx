import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ResetCodeStep } from '@/components/auth/ResetCodeStep';
import { ResetEmailStep } from '@/components/auth/ResetEmailStep';
import { ResetPasswordStep } from '@/components/auth/ResetPasswordStep';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { Text } from '@/components/common/Text';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/layout';

const STEP_NAMES = ['email', 'code', 'password'] as const;

type ResetStep =
  { name: 'email' | 'code'; email: string } | { name: 'password'; email: string; code: string };

export function ResetPasswordScreen({ route }: RootScreenProps<'ResetPassword'>): ReactElement {
  const [step, setStep] = useState<ResetStep>({ name: 'email', email: route.params?.email ?? '' });
  const stepNumber = STEP_NAMES.indexOf(step.name) + 1;
  const stepLabel = `Step ${stepNumber} of ${STEP_NAMES.length}`;
  const restartReset = (): void => setStep({ name: 'email', email: step.email });

  return (
    <Screen header={<ScreenHeader title="Reset password" hasBackButton />}>
      <ScreenScrollView>
        <Text variant="label" color="textSecondary">
          {stepLabel}
        </Text>
        <ProgressBar
          value={stepNumber}
          max={STEP_NAMES.length}
          label={stepLabel}
          style={styles.progress}
        />
        {step.name === 'email' && (
          <ResetEmailStep
            initialEmail={step.email}
            onCodeSent={(email) => setStep({ name: 'code', email })}
          />
        )}
        {step.name === 'code' && (
          <ResetCodeStep
            email={step.email}
            onCodeAccepted={(code) => setStep({ name: 'password', email: step.email, code })}
            onChangeEmail={restartReset}
          />
        )}
        {step.name === 'password' && (
          <ResetPasswordStep email={step.email} code={step.code} onCodeExpired={restartReset} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginBottom: spacing.sm },
});
