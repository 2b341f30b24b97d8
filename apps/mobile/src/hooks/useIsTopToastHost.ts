import { useEffect, useId, useSyncExternalStore } from 'react';

let mountedHostIds: string[] = [];
const listeners = new Set<() => void>();

function setMountedHostIds(hostIds: string[]): void {
  mountedHostIds = hostIds;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A native modal covers the whole app, so each has its own host and the newest shows the toast. */
export function useIsTopToastHost(): boolean {
  const hostId = useId();
  useEffect(() => {
    setMountedHostIds([...mountedHostIds, hostId]);
    return () => setMountedHostIds(mountedHostIds.filter((id) => id !== hostId));
  }, [hostId]);
  return useSyncExternalStore(subscribe, () => mountedHostIds.at(-1) === hostId);
}
