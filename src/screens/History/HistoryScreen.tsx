import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { AdaptiveRow } from '../../components/AdaptiveRow';
import { useShowResults } from '../../components/assessment/useShowResults';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Trash2 } from '../../components/icons';
import { HistoryRow, useFormatEntry } from '../../components/results/HistoryRow';
import { Header } from '../../components/screen/Header';
import { ScreenFrame, useContentStyle } from '../../components/screen/ScreenFrame';
import { spacing } from '../../components/theme/tokens';
import { deselectAssessment } from '../../redux/resultsSlice';
import { useDeleteAssessment } from '../../services/queries/assessments';
import { useHistory } from '../../services/queries/results';
import type { HistoryEntry } from '../../utils/results';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const contentStyle = useContentStyle();
  const formatEntry = useFormatEntry();
  const showResults = useShowResults();
  const { entries, loadMore } = useHistory();
  const { mutate: deleteAssessment } = useDeleteAssessment();
  const [entryToDelete, setEntryToDelete] = useState<HistoryEntry | null>(null);

  const deleteEntry = ({ id }: HistoryEntry): void => {
    dispatch(deselectAssessment(id));
    deleteAssessment(id);
  };

  return (
    <ScreenFrame header={<Header title={t('history.title')} />}>
      {entries && (
        <FlatList
          data={entries}
          onEndReached={loadMore}
          contentContainerStyle={contentStyle}
          renderItem={({ item: entry }) => (
            <Card flush style={styles.card}>
              <AdaptiveRow
                trailing={
                  <IconButton
                    glyph={Trash2}
                    color="textMuted"
                    label={t('history.deleteLabel', { date: formatEntry(entry) })}
                    onPress={() => setEntryToDelete(entry)}
                  />
                }
              >
                <HistoryRow entry={entry} trailing={null} onPress={() => showResults(entry.id)} />
              </AdaptiveRow>
            </Card>
          )}
          ListEmptyComponent={
            <EmptyState
              illustration="notebook"
              title={t('history.empty.title')}
              text={t('history.empty.text')}
              actionLabel={t('history.empty.action')}
              onAction={() => navigation.navigate('Tabs', { screen: 'Analysis' }, { pop: true })}
            />
          }
        />
      )}
      {entryToDelete && (
        <ConfirmSheet
          title={t('history.delete.title')}
          text={t('history.delete.text', { date: formatEntry(entryToDelete) })}
          confirmLabel={t('history.delete.confirm')}
          cancelLabel={t('history.delete.cancel')}
          onConfirm={() => deleteEntry(entryToDelete)}
          onClose={() => setEntryToDelete(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
