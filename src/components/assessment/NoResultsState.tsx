import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContent } from '../../services/content/ContentContext';
import { countDoneBlocks } from '../../utils/assessment';
import type { IllustrationName } from '../../utils/content';
import { EmptyState } from '../EmptyState';
import { Row } from '../Stack';
import { createStylesHook } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { useAssessmentFlow } from './useAssessmentFlow';

interface NoResultsStateProps {
  illustration: IllustrationName;
  title: string;
  text: string;
}

/** The empty state of a screen that needs a completed assessment. */
export function NoResultsState(props: NoResultsStateProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { blocks } = useContent();
  const flow = useAssessmentFlow();
  if (!flow) {
    return null;
  }
  const doneCount = countDoneBlocks(blocks, flow.responses);
  return (
    <EmptyState
      {...props}
      actionLabel={t(`analysis.${flow.phase}.link`)}
      onAction={flow.openNextStep}
    >
      <Row accessible role="img" aria-label={t('analysis.blocksDone', { doneCount })}>
        {blocks.map((block, index) => (
          <View key={block.id} style={[styles.segment, index < doneCount && styles.done]} />
        ))}
      </Row>
    </EmptyState>
  );
}

const useStyles = createStylesHook(colors => ({
  segment: { width: 28, height: 6, borderRadius: radius.pill, backgroundColor: colors.border },
  done: { backgroundColor: colors.primary },
}));
