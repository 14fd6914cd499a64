import { useContext, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { spacing } from '../../components/theme/tokens';
import { ItemIndexContext, SelectedValueContext } from './contexts';

function PreviousButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const isFirst = useContext(ItemIndexContext) === 0;
  return (
    <Button
      variant="secondary"
      label={label}
      disabled={isFirst}
      onPress={onPress}
      style={styles.back}
    />
  );
}

interface NextButtonProps {
  label: string;
  lastItemLabel: string;
  itemCount: number;
  onPress(): void;
}

function NextButton({ label, lastItemLabel, itemCount, onPress }: NextButtonProps): ReactElement {
  const isLast = useContext(ItemIndexContext) === itemCount - 1;
  // Deferred, so that the selection or the next item is painted first.
  const isAnswered = useDeferredValue(useContext(SelectedValueContext) !== undefined);
  return (
    <Button
      label={isLast ? lastItemLabel : label}
      disabled={!isAnswered}
      onPress={onPress}
      style={styles.next}
    />
  );
}

interface ItemActionsProps {
  itemCount: number;
  onPrevious(): void;
  onNext(): void;
}

export function ItemActions({ itemCount, onPrevious, onNext }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <PreviousButton label={t('common.back')} onPress={onPrevious} />
      <NextButton
        label={t('questionnaire.next')}
        lastItemLabel={t('questionnaire.finish')}
        itemCount={itemCount}
        onPress={onNext}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  back: { flexGrow: 1, paddingHorizontal: spacing.md },
  next: { flexGrow: 3, flexShrink: 1, paddingHorizontal: spacing.md },
});
