import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { FavoriteButton } from '../../components/measures/FavoriteButton';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useContent } from '../../services/content/ContentContext';
import { getById } from '../../utils/content';
import { Checklist } from './Checklist';
import { ClipContent } from './ClipContent';
import { GuideSteps } from './GuideSteps';
import { MeasureTitle } from './MeasureTitle';

type Props = StaticScreenProps<{ measureId: string; assessmentId?: string }>;

export function MeasureDetailScreen({ route }: Props): ReactElement {
  const { measureId, assessmentId = null } = route.params;
  const { t } = useTranslation();
  const measure = getById(useContent().measures, measureId);
  const title = <MeasureTitle measure={measure} assessmentId={assessmentId} />;

  return (
    <Screen
      header={
        <Header
          title={t(`measureType.${measure.type}`)}
          trailing={<FavoriteButton measure={measure} />}
        />
      }
    >
      {'steps' in measure ? (
        <>
          <Illustration name={measure.cover} shape="wideHero" />
          {title}
          <Text color="textMuted">{measure.summary}</Text>
          {measure.type === 'guide' ? (
            <GuideSteps steps={measure.steps} />
          ) : (
            <Checklist measure={measure} />
          )}
        </>
      ) : (
        <ClipContent clip={measure} title={title} />
      )}
      <Card tone="primary">
        <Column gap="xs">
          <Text variant="bodyStrong" role="heading">
            {t('measure.rationale')}
          </Text>
          <Text>{measure.rationale}</Text>
        </Column>
      </Card>
    </Screen>
  );
}
