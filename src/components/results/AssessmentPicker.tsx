import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useHistory } from '../../services/queries/results';
import type { HistoryEntry } from '../../utils/results';
import { SelectionMark } from '../SelectionMark';
import { Sheet } from '../Sheet';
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
  const { entries, loadMore } = useHistory();
  if (!entries) {
    return null;
  }
  return (
    <Sheet label={title} onClose={onClose}>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={entries}
        onEndReached={loadMore}
        ListHeaderComponent={
          <Text variant="title" role="heading">
            {title}
          </Text>
        }
        renderItem={({ item: entry }) => (
          <HistoryRow
            entry={entry}
            role="radio"
            aria-checked={entry.id === selectedId}
            disabled={entry.id === disabledId}
            trailing={<SelectionMark shape="circle" checked={entry.id === selectedId} />}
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
