import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { useAppSelector } from '../../redux/store';
import { useHistory } from '../../services/queries/results';
import { Changes } from './Changes';
import { PairPicker } from './PairPicker';

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const [latest, previous] = useHistory().entries ?? [];
  const [earlier, later] = useAppSelector(state => state.results.comparedPair) ?? [
    previous,
    latest,
  ];

  return (
    <Screen header={<Header title={t('compare.title')} />}>
      {earlier && later && (
        <>
          <PairPicker earlier={earlier} later={later} />
          <Changes earlierId={earlier.id} laterId={later.id} />
        </>
      )}
    </Screen>
  );
}
