import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Screen } from './screen/Screen';

interface FailureViewProps {
  cause: 'database' | 'newerSchema' | 'render';
  onRetry(): void;
  header?: ReactNode;
}

export function FailureView({ cause, onRetry, header }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      <EmptyState
        illustration="lifebuoy"
        title={t(`failure.${cause}.title`)}
        text={t(`failure.${cause}.text`)}
        actionLabel={t('common.tryAgain')}
        onAction={onRetry}
      />
    </Screen>
  );
}
