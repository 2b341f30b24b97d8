import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { formatCount } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPendingCount, selectUnsavedChanges } from '@/store/selectors/sync';
import { signOut } from '@/store/thunks/session';

function describeSignOut(pendingCount: number, unsavedChangeCount: number): string {
  const lostCount = pendingCount + unsavedChangeCount;
  if (lostCount === 0) {
    return 'Your work is saved in your account. It will be removed from this phone until you sign in again.';
  }
  const warning = `${formatCount(lostCount, 'unsent change')} will be lost.`;
  return pendingCount > 0
    ? `${warning} To keep your work, stay signed in until it has synced.`
    : `${warning} You can copy the text from Unsaved changes first.`;
}

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const pendingCount = useAppSelector(selectPendingCount);
  const unsavedChangeCount = useAppSelector(selectUnsavedChanges).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsentChanges = pendingCount + unsavedChangeCount > 0;

  return (
    <>
      <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out?"
        message={describeSignOut(pendingCount, unsavedChangeCount)}
        confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out'}
        isDestructive={hasUnsentChanges}
        onConfirm={() => {
          setIsConfirming(false);
          void dispatch(signOut());
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
