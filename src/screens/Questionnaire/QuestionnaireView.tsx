import { memo, useId, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Column } from '../../components/Stack';
import type { Block } from '../../utils/content';
import { CurrentItem } from './CurrentItem';
import { ItemActions } from './ItemActions';
import { ResponseOptions } from './ResponseOptions';
import type { QuestionnaireActions } from './useQuestionnaire';

/** Below this height, the regular sizes would push the last option out of view. */
const COMPACT_SCREEN_HEIGHT = 700;

export const QuestionnaireView = memo(function QuestionnaireView({
  block,
  selectValue,
  goToPrevious,
  goToNext,
}: QuestionnaireActions & { block: Block }): ReactElement {
  const compact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
  const promptId = useId();
  return (
    <Screen
      header={<Header title={block.title} dismissAction="close" />}
      footer={
        <ItemActions itemCount={block.items.length} onPrevious={goToPrevious} onNext={goToNext} />
      }
    >
      <CurrentItem items={block.items} promptId={promptId} compact={compact} />
      <Column gap={compact ? 'xs' : 'sm'} role="radiogroup" aria-labelledby={promptId}>
        <ResponseOptions compact={compact} onSelect={selectValue} />
      </Column>
    </Screen>
  );
});
