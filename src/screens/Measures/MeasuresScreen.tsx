import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoResultsState } from '../../components/assessment/NoResultsState';
import { MeasureCard } from '../../components/measures/MeasureCard';
import { Screen } from '../../components/screen/Screen';
import { TabTitle } from '../../components/screen/TabTitle';
import { Section } from '../../components/Section';
import { useContent } from '../../services/content/ContentContext';
import { useFavoriteIds } from '../../services/queries/favorites';
import { useResults } from '../../services/queries/results';
import { MeasureList } from './MeasureList';

export function MeasuresScreen(): ReactElement {
  const { t } = useTranslation();
  const { measures } = useContent();
  const results = useResults(null);
  const favoriteIds = useFavoriteIds();

  if (results && favoriteIds) {
    return <MeasureList results={results} favoriteIds={favoriteIds} />;
  }
  // Favorites outlive the assessment that recommended them.
  const favorites = measures.filter(measure => favoriteIds?.includes(measure.id));
  return (
    <Screen>
      <TabTitle title={t('tabs.Measures')} />
      {results === null && (
        <NoResultsState
          illustration="workContent"
          title={t('measures.empty.title')}
          text={t('measures.empty.text')}
        />
      )}
      {results === null && favorites.length > 0 && (
        <Section title={t('measures.favorites')}>
          {favorites.map(measure => (
            <MeasureCard key={measure.id} measure={measure} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
