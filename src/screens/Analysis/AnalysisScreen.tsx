import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAssessmentFlow } from '../../components/assessment/useAssessmentFlow';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { RotateCcw } from '../../components/icons';
import { Screen } from '../../components/screen/Screen';
import { TabTitle } from '../../components/screen/TabTitle';
import { Text } from '../../components/Text';
import { useContent } from '../../services/content/ContentContext';
import { useResults } from '../../services/queries/results';
import { calculateProgress } from '../../utils/assessment';
import { BlockRow } from './BlockRow';
import { ProgressCard } from './ProgressCard';
import { QuickWin } from './QuickWin';

export function AnalysisScreen(): ReactElement {
  const { t } = useTranslation();
  const { blocks } = useContent();
  const flow = useAssessmentFlow();
  const latestResults = useResults(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (!flow || latestResults === undefined) {
    return <Screen />;
  }
  const hasOpenResponses = flow.phase === 'inProgress' || flow.phase === 'answered';
  const quickWin = latestResults && <QuickWin scores={latestResults.scores} />;

  return (
    <Screen>
      <TabTitle title={t('analysis.title')} />
      <ProgressCard flow={flow} />
      {flow.phase === 'completed' && quickWin}
      <ListCard>
        {blocks.map(block => (
          <BlockRow
            key={block.id}
            block={block}
            progress={calculateProgress(block.items, flow.responses)}
            onPress={() => flow.openBlock(block)}
          />
        ))}
      </ListCard>
      <Button
        variant="plain"
        glyph={RotateCcw}
        label={t('analysis.startNew')}
        onPress={hasOpenResponses ? () => setIsConfirmingDiscard(true) : flow.restartAssessment}
      />
      {flow.phase === 'completed' ? (
        <Text variant="caption" color="textMuted" centered>
          {t('analysis.repeatHint')}
        </Text>
      ) : (
        quickWin
      )}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('analysis.discard.title')}
          text={t('analysis.discard.text', { count: Object.keys(flow.responses).length })}
          confirmLabel={t('analysis.discard.confirm')}
          cancelLabel={t('analysis.discard.cancel')}
          onConfirm={flow.restartAssessment}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
