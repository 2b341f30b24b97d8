import { useState, type ReactElement, type ReactNode } from 'react';

import { SetToastClearanceContext } from '@/hooks/useToastClearance';

import { ToastHost } from './ToastHost';

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [clearance, setClearance] = useState(0);
  return (
    <SetToastClearanceContext value={setClearance}>
      {children}
      <ToastHost clearance={clearance} />
    </SetToastClearanceContext>
  );
}
