import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children after the screen's first paint. It is for content below the viewport. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const hasPainted = useDeferredValue(true, false);
  return hasPainted ? children : null;
}
