import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ArticleList } from '../../components/ArticleList';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { MessageCircle } from '../../components/icons';
import { MeasureCard } from '../../components/measures/MeasureCard';
import { TipCard } from '../../components/results/TipCard';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useContent } from '../../services/content/ContentContext';
import { useRankedMeasures } from '../../services/queries/rankedMeasures';
import { useResults, useTrend } from '../../services/queries/results';
import { getById } from '../../utils/content';
import { ScoreCard } from './ScoreCard';
import { TrendChart } from './TrendChart';

type Props = StaticScreenProps<{ assessmentId: string; scaleId: string }>;

export function ScaleDetailScreen({ route }: Props): ReactElement {
  const { assessmentId, scaleId } = route.params;
  const { t } = useTranslation();
  const { scales, articles } = useContent();
  const scale = getById(scales, scaleId);
  const score = useResults(assessmentId)?.scores.find(candidate => candidate.scale === scale);
  const trend = useTrend(assessmentId, scaleId);
  const rankedMeasures = useRankedMeasures(score ? [score] : []);
  const header = <Header title={t(`kind.${scale.kind}.singular`)} />;

  if (!score || !trend) {
    return <Screen header={header} />;
  }
  return (
    <Screen header={header}>
      <Text variant="display" role="heading">
        {scale.name}
      </Text>
      <Text color="textMuted">{scale.description}</Text>
      <ScoreCard score={score} />
      {trend.length >= 2 && <TrendChart kind={scale.kind} points={trend} />}
      <TipCard score={score} />
      <Section title={t('scale.measures')}>
        {rankedMeasures.map(({ measure }) => (
          <MeasureCard key={measure.id} measure={measure} assessmentId={assessmentId} />
        ))}
      </Section>
      <Deferred>
        <Section title={t('scale.talkingPoint.title')}>
          <Card tone="primary">
            <Badge
              plain
              tone="primary"
              glyph={MessageCircle}
              label={t('scale.talkingPoint.label')}
            />
            <Text selectable>{t('common.quote', { text: scale.talkingPoint })}</Text>
          </Card>
        </Section>
        <Section title={t('scale.articles')}>
          <ArticleList articles={articles.filter(({ scaleIds }) => scaleIds?.includes(scaleId))} />
        </Section>
      </Deferred>
    </Screen>
  );
}
