import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { ScrollReset } from '../../components/screen/ScrollReset';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import { getItemAt } from '../../utils/assessment';
import type { Item } from '../../utils/content';
import { ItemIndexContext } from './contexts';
import { ItemPrompt } from './ItemPrompt';

interface CurrentItemProps {
  items: Item[];
  promptId: string;
  compact: boolean;
}

export function CurrentItem({ items, promptId, compact }: CurrentItemProps): ReactElement {
  const { t } = useTranslation();
  const itemIndex = useContext(ItemIndexContext);
  const item = getItemAt(items, itemIndex);
  const itemNumber = itemIndex + 1;
  const position = t('questionnaire.position', { itemNumber, itemCount: items.length });
  const period = t('questionnaire.period');
  return (
    <>
      <ScrollReset resetKey={item.id} />
      <ProgressBar fraction={itemNumber / items.length} />
      <Text variant="label" color="textMuted" style={styles.position}>
        {position}
      </Text>
      <Text
        aria-hidden
        variant="caption"
        color="textMuted"
        style={!compact && styles.spaciousPeriod}
      >
        {period}
      </Text>
      <ItemPrompt
        key={item.id}
        id={promptId}
        text={item.text}
        label={`${position}. ${period}: ${item.text}`}
        compact={compact}
      />
    </>
  );
}

const styles = StyleSheet.create({
  position: { marginTop: spacing.sm, marginBottom: spacing.md },
  spaciousPeriod: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
