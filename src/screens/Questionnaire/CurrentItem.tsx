import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { ScrollReset } from '../../components/screen/ScrollReset';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme/tokens';
import type { Item } from '../../utils/content';
import { ItemIndexContext } from './contexts';
import { ItemPrompt } from './ItemPrompt';

/** Renders the element of the current item. Next then translates nothing and renders no parent. */
function ItemSwitch({ elements }: { elements: ReactElement[] }): ReactElement | undefined {
  return elements[useContext(ItemIndexContext)];
}

interface CurrentItemProps {
  items: Item[];
  promptId: string;
  compact: boolean;
}

export function CurrentItem({ items, promptId, compact }: CurrentItemProps): ReactElement {
  const { t } = useTranslation();
  const period = t('questionnaire.period');

  const renderItem = (item: Item, itemIndex: number): ReactElement => {
    const itemNumber = itemIndex + 1;
    const position = t('questionnaire.position', { itemNumber, itemCount: items.length });
    return (
      <>
        <ScrollReset resetKey={item.id} />
        <ProgressBar fraction={itemNumber / items.length} />
        <Text variant="label" color="textMuted" style={styles.position}>
          {position}
        </Text>
        <Text aria-hidden variant="caption" color="textMuted" style={!compact && styles.period}>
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
  };

  return (
    <View style={styles.container}>
      <ItemSwitch elements={items.map(renderItem)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  position: { marginTop: spacing.sm, marginBottom: spacing.md },
  period: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
