import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCALE_KINDS, type ScaleKind } from '../../utils/content';
import { Text } from '../Text';
import { createStylesHook, useTheme } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Touchable } from '../Touchable';

interface ScaleKindFilterProps {
  selectedKind: ScaleKind;
  onSelect(kind: ScaleKind): void;
}

export function ScaleKindFilter({ selectedKind, onSelect }: ScaleKindFilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('results.kindFilter')}
      style={[styles.track, !hasLargeText && styles.row]}
    >
      {SCALE_KINDS.map(kind => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === selectedKind}
          hitSlop={spacing.xs}
          onPress={() => onSelect(kind)}
          style={[
            styles.segment,
            !hasLargeText && styles.column,
            kind === selectedKind && styles.selected,
          ]}
        >
          <Text variant="captionStrong" color={kind === selectedKind ? 'text' : 'textMuted'}>
            {t(`kind.${kind}.plural`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  segment: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - 3,
  },
  selected: { backgroundColor: colors.surface },
}));
