import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Pencil } from '../../components/icons';
import { Illustration } from '../../components/Illustration';
import { TipCard } from '../../components/results/TipCard';
import { ZoneBadge } from '../../components/results/ZoneBadge';
import { Screen } from '../../components/screen/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useContent } from '../../services/content/ContentContext';
import { useReflections } from '../../services/queries/reflections';
import { useResponses } from '../../services/queries/responses';
import { useResults } from '../../services/queries/results';
import { countDoneBlocks, findNextBlock } from '../../utils/assessment';
import { getById } from '../../utils/content';
import { getResultLabel, selectFocus } from '../../utils/relevance';
import { scoreScales } from '../../utils/scoring';
import { FeedbackActions } from './FeedbackActions';
import { ReflectionField } from './ReflectionField';

type Props = StaticScreenProps<{ assessmentId: string; blockId: string }>;

export function BlockFeedbackScreen({ route }: Props): ReactElement {
  const { assessmentId, blockId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { blocks } = useContent();
  const responses = useResponses(assessmentId);
  const reflections = useReflections(assessmentId);
  const results = useResults(assessmentId);

  if (!responses || !reflections || results === undefined) {
    return <Screen />;
  }
  const block = getById(blocks, blockId);
  const focus = selectFocus(
    results?.scores.filter(({ scale }) => scale.blockId === blockId) ??
      scoreScales(block.scales, responses),
  );
  const nextBlock = results ? undefined : findNextBlock(blocks, responses);
  const overlinePrefix = results
    ? block.title
    : t('analysis.blocksDone', { doneCount: countDoneBlocks(blocks, responses) });
  // Only then does the scale's plain name, such as "Time pressure", state the result.
  const isHighDemand = focus.scale.kind === 'demand' && focus.zone === 'development';

  return (
    <Screen footer={<FeedbackActions assessmentId={assessmentId} nextBlock={nextBlock} />}>
      <Illustration name={block.illustration} shape="flexibleHero" />
      <Column gap="xs">
        <Text variant="label" color="textMuted">
          {overlinePrefix} · {t(`feedback.overline.${focus.zone}`)}
        </Text>
        <Row wrap spread>
          <Text variant="title" role="heading">
            {isHighDemand ? focus.scale.name : getResultLabel(focus)}
          </Text>
          <ZoneBadge zone={focus.zone} />
        </Row>
      </Column>
      <TipCard score={focus} />
      <ReflectionField
        key={blockId}
        assessmentId={assessmentId}
        blockId={blockId}
        question={focus.scale.reflectionQuestion}
        storedText={reflections[blockId] ?? ''}
      />
      {!results && (
        <Button
          variant="plain"
          glyph={Pencil}
          label={t('feedback.changeAnswers')}
          onPress={() => navigation.dispatch(StackActions.replace('Questionnaire', route.params))}
        />
      )}
    </Screen>
  );
}
