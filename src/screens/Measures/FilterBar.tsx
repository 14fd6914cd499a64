import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Carousel } from '../../components/Carousel';
import { Chip } from '../../components/Chip';
import { Star, Zap } from '../../components/icons';
import { Column, Row } from '../../components/Stack';
import { changeMeasureFilters } from '../../redux/measureFiltersSlice';
import { MEASURE_TYPES } from '../../utils/content';
import type { MeasureFilters } from '../../utils/ranking';

export function FilterBar({ filters }: { filters: MeasureFilters }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const changeFilters = (changes: Partial<MeasureFilters>): void => {
    dispatch(changeMeasureFilters(changes));
  };
  return (
    <Column gap="xs">
      <Row wrap>
        <Chip
          role="checkbox"
          glyph={Zap}
          label={t('measures.quickWins')}
          checked={filters.quickWinsOnly}
          onPress={() => changeFilters({ quickWinsOnly: !filters.quickWinsOnly })}
        />
        <Chip
          role="checkbox"
          glyph={Star}
          label={t('measures.favorites')}
          checked={filters.favoritesOnly}
          onPress={() => changeFilters({ favoritesOnly: !filters.favoritesOnly })}
        />
      </Row>
      <Carousel role="radiogroup" aria-label={t('measures.typeFilter')}>
        {[null, ...MEASURE_TYPES].map(type => (
          <Chip
            key={type ?? 'all'}
            role="radio"
            label={t(`measureType.${type ?? 'all'}`)}
            checked={filters.type === type}
            onPress={() => changeFilters({ type })}
          />
        ))}
      </Carousel>
    </Column>
  );
}
