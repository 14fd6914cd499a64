import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDispatch } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { ShieldCheck } from '../../components/icons';
import { MeasureCard } from '../../components/measures/MeasureCard';
import { Notice } from '../../components/Notice';
import { ScreenFrame, useContentStyle } from '../../components/screen/ScreenFrame';
import { TabTitle } from '../../components/screen/TabTitle';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { clearMeasureFilters } from '../../redux/measureFiltersSlice';
import { useAppSelector } from '../../redux/store';
import { useFormatters } from '../../services/localization/LocalizationProvider';
import { useRankedMeasures } from '../../services/queries/rankedMeasures';
import { filterMeasures } from '../../utils/ranking';
import { filterByZone } from '../../utils/relevance';
import type { Results } from '../../utils/results';
import { FilterBar } from './FilterBar';

interface MeasureListProps {
  results: Results;
  favoriteIds: string[];
}

export function MeasureList({ results, favoriteIds }: MeasureListProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const contentStyle = useContentStyle();
  const { formatDate } = useFormatters();
  const filters = useAppSelector(state => state.measureFilters);
  const rankedMeasures = useRankedMeasures(results.scores);

  const isFiltered = filters.type !== null || filters.favoritesOnly || filters.quickWinsOnly;
  const hasDevelopmentField = filterByZone(results.scores, 'development').length > 0;
  const emptyCause = filters.favoritesOnly && favoriteIds.length === 0 ? 'noFavorites' : 'noMatch';

  return (
    <ScreenFrame>
      <FlatList
        data={filterMeasures(rankedMeasures, filters, favoriteIds)}
        keyExtractor={({ measure }) => measure.id}
        initialNumToRender={6}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Column gap="sm">
            <Column>
              <TabTitle title={t('tabs.Measures')} />
              <Text variant="caption" color="textMuted">
                {t('measures.subtitle', {
                  date: formatDate(results.assessment.completedLocalTime),
                })}
              </Text>
            </Column>
            <FilterBar filters={filters} />
            {!hasDevelopmentField && !filters.favoritesOnly && (
              <Notice glyph={ShieldCheck} tone="buffer" text={t('measures.noDevelopment')} />
            )}
          </Column>
        }
        renderItem={({ item: { measure, score }, index }) => (
          <MeasureCard measure={measure} score={score} featured={index === 0 && !isFiltered} />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={emptyCause === 'noFavorites' ? 'anchor' : 'signpost'}
            title={t(`measures.${emptyCause}.title`)}
            text={t(`measures.${emptyCause}.text`)}
            actionLabel={t('measures.clearFilters')}
            onAction={() => dispatch(clearMeasureFilters())}
          />
        }
      />
    </ScreenFrame>
  );
}
