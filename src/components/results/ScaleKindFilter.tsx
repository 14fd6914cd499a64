import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { setScaleKind } from '../../redux/resultsSlice';
import { useAppSelector } from '../../redux/store';
import { SCALE_KINDS } from '../../utils/content';
import { Text } from '../Text';
import { createStylesHook } from '../theme/ThemeProvider';
import { radius, spacing } from '../theme/tokens';
import { Touchable } from '../Touchable';

export function ScaleKindFilter(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const selectedKind = useAppSelector(state => state.results.scaleKind);
  return (
    <View role="radiogroup" aria-label={t('results.kindFilter')} style={styles.track}>
      {SCALE_KINDS.map(kind => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === selectedKind}
          hitSlop={spacing.xs}
          onPress={() => dispatch(setScaleKind(kind))}
          style={[styles.segment, kind === selectedKind && styles.selected]}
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
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minWidth: '50%',
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - 3,
  },
  selected: { backgroundColor: colors.surface },
}));
