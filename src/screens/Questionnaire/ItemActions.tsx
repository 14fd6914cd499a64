import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { spacing } from '../../components/theme/tokens';
import { SelectedValueContext } from './SelectedValueContext';

interface ItemActionsProps {
  isFirst: boolean;
  isLast: boolean;
  onPrevious(): void;
  onNext(): void;
}

export function ItemActions({
  isFirst,
  isLast,
  onPrevious,
  onNext,
}: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const isAnswered = useContext(SelectedValueContext) !== undefined;
  return (
    <Row gap="md">
      <Button
        variant="secondary"
        label={t('common.back')}
        disabled={isFirst}
        onPress={onPrevious}
        style={styles.back}
      />
      <Button
        label={t(isLast ? 'questionnaire.finish' : 'questionnaire.next')}
        disabled={!isAnswered}
        onPress={onNext}
        style={styles.next}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  back: { flexGrow: 1, paddingHorizontal: spacing.md },
  next: { flexGrow: 3, flexShrink: 1, paddingHorizontal: spacing.md },
});
