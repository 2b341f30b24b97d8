import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useAppDispatch } from '@/store/hooks';
import { checkResetCode, requestPasswordReset } from '@/store/thunks/session';

import { CodeForm } from './CodeForm';
import { FormCard } from './FormCard';

interface ResetCodeStepProps {
  email: string;
  onCodeAccepted: (code: string) => void;
  onChangeEmail: () => void;
}

export function ResetCodeStep({
  email,
  onCodeAccepted,
  onChangeEmail,
}: ResetCodeStepProps): ReactElement {
  const dispatch = useAppDispatch();

  async function submitCode(code: string): Promise<void> {
    await dispatch(checkResetCode({ email, code }));
    onCodeAccepted(code);
  }

  return (
    <>
      <FormCard
        title="Check your inbox"
        description={`If ${email} has a Teian account, a code is on its way.`}
      >
        <CodeForm
          submitLabel="Continue"
          submitCode={submitCode}
          requestCode={() => dispatch(requestPasswordReset({ email }))}
        />
      </FormCard>
      <Button variant="text" label="Use a different address" onPress={onChangeEmail} />
    </>
  );
}
