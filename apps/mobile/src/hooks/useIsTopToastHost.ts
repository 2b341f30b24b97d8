import { useEffect, useId, useSyncExternalStore } from 'react';

let modalHostIds: string[] = [];
const listeners = new Set<() => void>();

function setModalHostIds(hostIds: string[]): void {
  modalHostIds = hostIds;
  listeners.forEach((listener) => listener());
}

function subscribeToHosts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A native modal covers the whole app, so each has its own host and the newest shows the toast. */
export function useIsTopToastHost(isInModal: boolean): boolean {
  const hostId = useId();
  useEffect(() => {
    if (!isInModal) return;
    setModalHostIds([...modalHostIds, hostId]);
    return () => setModalHostIds(modalHostIds.filter((id) => id !== hostId));
  }, [hostId, isInModal]);
  return useSyncExternalStore(subscribeToHosts, () =>
    isInModal ? modalHostIds.at(-1) === hostId : modalHostIds.length === 0,
  );
}
