import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useHistory } from '../../services/queries/results';
import type { HistoryEntry } from '../../utils/results';
import { IconButton } from '../IconButton';
import { X } from '../icons';
import { SelectionMark } from '../SelectionMark';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';
import { Text } from '../Text';
import { HistoryRow } from './HistoryRow';

interface AssessmentPickerProps {
  title: string;
  selectedId: string;
  disabledId?: string;
  onSelect(entry: HistoryEntry): void;
  onClose(): void;
}

export function AssessmentPicker({
  title,
  selectedId,
  disabledId,
  onSelect,
  onClose,
}: AssessmentPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { entries, loadMore } = useHistory();
  if (!entries) {
    return null;
  }
  return (
    <Sheet label={title} onClose={onClose}>
      <Row spread>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <IconButton glyph={X} label={t('common.close')} onPress={onClose} />
      </Row>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={entries}
        onEndReached={loadMore}
        renderItem={({ item: entry }) => (
          <HistoryRow
            entry={entry}
            role="radio"
            aria-checked={entry.id === selectedId}
            disabled={entry.id === disabledId}
            trailing={null}
            leading={<SelectionMark shape="circle" checked={entry.id === selectedId} />}
            onPress={() => {
              onClose();
              onSelect(entry);
            }}
          />
        )}
      />
    </Sheet>
  );
}
