import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { useDependencies } from '../../services/dependencies';
import { useResults } from '../../services/queries/results';
import { useSubmissions } from '../../services/queries/submissions';
import { ShareForm } from './ShareForm';

export function ShareScreen({ route }: StaticScreenProps<{ assessmentId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { server } = useDependencies();
  const results = useResults(route.params.assessmentId);
  const submissions = useSubmissions(route.params.assessmentId);
  const header = <Header title={t('share.title')} dismissAction="close" />;

  if (server && results && submissions) {
    return (
      <ShareForm header={header} server={server} results={results} submissions={submissions} />
    );
  }
  return (
    <Screen header={header}>
      {!server && (
        <EmptyState
          illustration="anchor"
          title={t('share.unavailable.title')}
          text={t('share.unavailable.text')}
          actionLabel={t('share.unavailable.action')}
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
}
