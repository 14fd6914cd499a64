import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as LibraryErrorBoundary, useErrorBoundary } from 'react-error-boundary';

import { FailureView } from './FailureView';

function Fallback({ header }: { header: ReactNode }): ReactElement {
  const { resetBoundary } = useErrorBoundary();
  return <FailureView cause="render" header={header} onRetry={resetBoundary} />;
}

interface ErrorBoundaryProps {
  /** Shown above the failure, so that the user can leave the screen. */
  fallbackHeader?: ReactNode;
  children: ReactNode;
}

/** Catches render errors and failed reads. A retry renders and reads again. */
export function ErrorBoundary({ fallbackHeader, children }: ErrorBoundaryProps): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <LibraryErrorBoundary onReset={reset} fallback={<Fallback header={fallbackHeader} />}>
      {children}
    </LibraryErrorBoundary>
  );
}
