import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumnStyle } from './screen/ScreenFrame';
import { createStylesHook } from './theme/ThemeProvider';
import { radius, spacing } from './theme/tokens';
import { useAnimatedNumber } from './theme/useAnimatedNumber';

const RISE_DISTANCE = 240;

interface SheetProps {
  label: string;
  onClose(): void;
  /** A scroll view or list, since large text can outgrow the screen. */
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ label, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedNumber(0, RISE_DISTANCE);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            contentColumnStyle,
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, spacing.lg), transform: [{ translateY }] },
          ]}
        >
          {children}
        </Animated.View>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    // The backdrop button comes last for screen readers, but lies beneath the sheet.
    zIndex: 1,
    flexShrink: 1,
    paddingTop: spacing.xl + spacing.xs,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.surface,
  },
}));
