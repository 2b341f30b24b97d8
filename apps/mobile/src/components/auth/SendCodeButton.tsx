import { useState, type ComponentProps, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { getErrorMessage } from '@/services/errorMessages';

import { FormError } from './FormError';

interface SendCodeButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  requestCode: () => Promise<unknown>;
  onSent: () => void;
}

export function SendCodeButton({
  requestCode,
  onSent,
  ...buttonProps
}: SendCodeButtonProps): ReactElement {
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendCode(): Promise<void> {
    setIsSending(true);
    setErrorMessage(undefined);
    try {
      await requestCode();
      onSent();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSending(false);
    }
  }

  return (
    <>
      <FormError message={errorMessage} />
      <Button {...buttonProps} isLoading={isSending} onPress={() => void sendCode()} />
    </>
  );
}
