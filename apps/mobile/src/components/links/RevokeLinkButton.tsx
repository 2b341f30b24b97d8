import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

interface RevokeLinkButtonProps {
  label: string;
  question: string;
  consequence: string;
  isLoading: boolean;
  onConfirm: () => void;
}

export function RevokeLinkButton({
  label,
  question,
  consequence,
  isLoading,
  onConfirm,
}: RevokeLinkButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={label}
        variant="dangerSecondary"
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={question}
        message={consequence}
        confirmLabel="Turn off link"
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
