import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';

import { AdaptiveRow } from './AdaptiveRow';
import { Icon } from './Icon';
import { ChevronRight } from './icons';
import { Text } from './Text';
import { spacing, type ColorName } from './theme/tokens';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  onPress(): void;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing = <Icon glyph={ChevronRight} size={18} color="textMuted" />,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable style={styles.row} {...props}>
      <AdaptiveRow leading={leading} trailing={trailing}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </AdaptiveRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, justifyContent: 'center', paddingVertical: spacing.md },
});
