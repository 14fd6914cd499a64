import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { RotateCcw } from '../../components/icons';
import { ProgressBar } from '../../components/ProgressBar';
import { SelectionMark } from '../../components/SelectionMark';
import { Fill, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useDependencies } from '../../services/dependencies';
import { useCheckedSteps } from '../../services/queries/checkedSteps';
import type { Step, TextMeasure } from '../../utils/content';

interface ChecklistRowProps {
  step: Step;
  checked: boolean;
  onPress(): void;
}

function ChecklistRow({ step, checked, onPress }: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const [firstDay, lastDay] = step.dayRange ?? [];
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={onPress} style={styles.row}>
      <SelectionMark shape="square" checked={checked} />
      <Fill style={styles.labels}>
        {step.dayRange && (
          <Text variant="label" color="primary">
            {t(firstDay === lastDay ? 'measure.day' : 'measure.days', { firstDay, lastDay })}
          </Text>
        )}
        <Text variant="bodyStrong" color={checked ? 'textMuted' : 'text'}>
          {step.title}
        </Text>
        <Text variant={step.dayRange ? 'body' : 'caption'} color="textMuted">
          {step.text}
        </Text>
      </Fill>
    </Touchable>
  );
}

/** The steps of a checklist or the days of a programme, ticked off one by one. */
export function Checklist({ measure }: { measure: TextMeasure }): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { checkedIndexes, setCheckedIndexes } = useCheckedSteps(measure.id);
  if (!checkedIndexes) {
    return null;
  }

  const toggleStep = (stepIndex: number): void => {
    haptics.playSelection();
    setCheckedIndexes(
      checkedIndexes.includes(stepIndex)
        ? checkedIndexes.filter(index => index !== stepIndex)
        : [...checkedIndexes, stepIndex],
    );
  };

  const checkedCount = checkedIndexes.length;
  const stepCount = measure.steps.length;
  return (
    <>
      <Row gap="md">
        <Fill>
          <ProgressBar fraction={checkedCount / stepCount} />
        </Fill>
        <Text variant="label" color="textMuted">
          {t(checkedCount === stepCount ? 'measure.allDone' : 'measure.progress', {
            checkedCount,
            stepCount,
          })}
        </Text>
      </Row>
      <ListCard>
        {measure.steps.map((step, index) => (
          <ChecklistRow
            key={step.title}
            step={step}
            checked={checkedIndexes.includes(index)}
            onPress={() => toggleStep(index)}
          />
        ))}
      </ListCard>
      {checkedCount > 0 && (
        <Button
          variant="plain"
          glyph={RotateCcw}
          label={t('measure.reset')}
          onPress={() => setCheckedIndexes([])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 14 },
  labels: { gap: 2, paddingTop: 1 },
});
