import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ProgressBar } from '../../components/ProgressBar';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Block } from '../../utils/content';
import { ItemActions } from './ItemActions';
import { ItemPrompt } from './ItemPrompt';
import { ResponseOptions } from './ResponseOptions';
import type { QuestionnaireState } from './useQuestionnaire';

/** Below this height, the regular sizes would push the last option out of view. */
const COMPACT_SCREEN_HEIGHT = 700;

type QuestionnaireViewProps = Omit<QuestionnaireState, 'selectedValue'> & { block: Block };

export const QuestionnaireView = memo(function QuestionnaireView({
  block,
  item,
  itemIndex,
  selectValue,
  goToPrevious,
  goToNext,
}: QuestionnaireViewProps): ReactElement {
  const { t } = useTranslation();
  const compact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
  const itemCount = block.items.length;
  const position = t('questionnaire.position', { itemNumber: itemIndex + 1, itemCount });

  return (
    <Screen
      scrollResetKey={item.id}
      header={<Header title={block.title} dismissAction="close" />}
      footer={
        <ItemActions
          isFirst={itemIndex === 0}
          isLast={itemIndex === itemCount - 1}
          onPrevious={goToPrevious}
          onNext={goToNext}
        />
      }
    >
      <Column gap="sm">
        <ProgressBar fraction={(itemIndex + 1) / itemCount} />
        <Text variant="label" color="textMuted">
          {position}
        </Text>
      </Column>
      <ItemPrompt key={item.id} text={item.text} position={position} compact={compact} />
      <Column gap={compact ? 'xs' : 'sm'} role="radiogroup" aria-label={item.text}>
        <ResponseOptions compact={compact} onSelect={selectValue} />
      </Column>
    </Screen>
  );
});
