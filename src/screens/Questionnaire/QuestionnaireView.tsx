import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { Column, Row } from '../../components/Stack';
import { spacing } from '../../components/theme/tokens';
import { RESPONSE_VALUES } from '../../utils/assessment';
import type { Block } from '../../utils/content';
import { ItemPosition } from './ItemPosition';
import { ItemPrompt } from './ItemPrompt';
import { ResponseOption } from './ResponseOption';
import type { QuestionnaireState } from './useQuestionnaire';

/** Below this height, the regular sizes would push the last option out of view. */
const COMPACT_SCREEN_HEIGHT = 700;

/** Memoized, so that a finished write, which changes nothing on screen, renders nothing. */
export const QuestionnaireView = memo(function QuestionnaireView({
  block,
  item,
  itemIndex,
  selectedValue,
  selectValue,
  goToPrevious,
  goToNext,
}: QuestionnaireState & { block: Block }): ReactElement {
  const { t } = useTranslation();
  const compact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
  const itemCount = block.items.length;
  const position = t('questionnaire.position', { itemNumber: itemIndex + 1, itemCount });

  return (
    <Screen
      scrollResetKey={item.id}
      header={<Header title={block.title} dismissAction="close" />}
      footer={
        <Row gap="md">
          <Button
            variant="secondary"
            label={t('common.back')}
            disabled={itemIndex === 0}
            onPress={goToPrevious}
            style={styles.back}
          />
          <Button
            label={t(itemIndex === itemCount - 1 ? 'questionnaire.finish' : 'questionnaire.next')}
            disabled={selectedValue === undefined}
            onPress={goToNext}
            style={styles.next}
          />
        </Row>
      }
    >
      <ItemPosition fraction={(itemIndex + 1) / itemCount} label={position} />
      <ItemPrompt key={item.id} text={item.text} position={position} compact={compact} />
      <Column gap={compact ? 'xs' : 'sm'} role="radiogroup" aria-label={item.text}>
        {RESPONSE_VALUES.map(value => (
          <ResponseOption
            key={value}
            value={value}
            checked={value === selectedValue}
            compact={compact}
            onSelect={selectValue}
          />
        ))}
      </Column>
    </Screen>
  );
});

const styles = StyleSheet.create({
  back: { flexGrow: 1, paddingHorizontal: spacing.md },
  next: { flexGrow: 3, flexShrink: 1, paddingHorizontal: spacing.md },
});
