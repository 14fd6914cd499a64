import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, spacing } from '../theme/tokens';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Shows that the content continues behind the footer. */
  hasFooterDivider?: boolean;
  /** Lets the content extend under the status bar. */
  fullBleed?: boolean;
  children?: ReactNode;
}

/** Without children it is the loading state: a local read is too short for a spinner. */
export function ScreenFrame({
  header,
  footer,
  hasFooterDivider = false,
  fullBleed = false,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        !fullBleed && { paddingTop: insets.top },
      ]}
    >
      {header}
      <View style={styles.fill}>
        {children}
        {hasFooterDivider && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
      </View>
      {footer !== undefined && (
        <View
          style={[
            contentColumnStyle,
            styles.footer,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Returns the style of scrolling content, which ends clear of the home bar. */
export function useContentStyle({ hasFooter = false } = {}): ViewStyle[] {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasFooter || isAboveTabBar ? 0 : insets.bottom;
  return [contentColumnStyle, styles.content, { paddingBottom: bottomInset + spacing.md }];
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
  divider: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 1 },
  footer: { paddingTop: spacing.sm, gap: spacing.xs },
});

/** Centers content at a readable width, within the screen margins. */
export const contentColumnStyle = styles.column;
