import { QueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as LibraryErrorBoundary } from 'react-error-boundary';

import { FailureView } from './FailureView';

interface ErrorBoundaryProps {
  /** Shown above the failure, so that the user can leave the screen. */
  fallbackHeader?: ReactNode;
  children: ReactNode;
}

/** Catches render errors and failed reads. A retry renders and reads again. */
export function ErrorBoundary({ fallbackHeader, children }: ErrorBoundaryProps): ReactElement {
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => (
        <LibraryErrorBoundary
          onReset={reset}
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureView cause="render" header={fallbackHeader} onRetry={resetErrorBoundary} />
          )}
        >
          {children}
        </LibraryErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}
