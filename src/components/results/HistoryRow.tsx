import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../services/localization/LocalizationProvider';
import type { HistoryEntry } from '../../utils/results';
import { ListRow } from '../ListRow';

/** Includes the time, which tells two assessments of one day apart. */
export function useFormatEntry(): (entry: HistoryEntry) => string {
  const { formatDate, formatTime } = useFormatters();
  return ({ completedLocalTime }) =>
    `${formatDate(completedLocalTime)}, ${formatTime(completedLocalTime)}`;
}

type HistoryRowProps = { entry: HistoryEntry } & Omit<ComponentProps<typeof ListRow>, 'title'>;

export function HistoryRow({ entry, ...props }: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const formatEntry = useFormatEntry();
  const zoneCounts = [
    t('history.developmentCount', { count: entry.developmentCount }),
    t('history.bufferCount', { count: entry.bufferCount }),
  ];
  return <ListRow title={formatEntry(entry)} subtitle={zoneCounts.join(' · ')} {...props} />;
}
