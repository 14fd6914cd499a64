import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '../components/Icon';
import { BookOpen, ChartBarDecreasing, ClipboardList, Compass } from '../components/icons';
import { contentColumnStyle } from '../components/screen/ScreenFrame';
import { Text } from '../components/Text';
import { createStylesHook } from '../components/theme/ThemeProvider';
import { radius, spacing } from '../components/theme/tokens';
import { Touchable } from '../components/Touchable';

const TAB_GLYPHS = {
  Analysis: ClipboardList,
  Results: ChartBarDecreasing,
  Measures: Compass,
  Info: BookOpen,
};

// VoiceOver has no trait for a tab, and would announce no role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="tablist" style={[contentColumnStyle, styles.tabs]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof TAB_GLYPHS;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              testID={`tab-${name}`}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon glyph={TAB_GLYPHS[name]} size={22} color={color} />
              </View>
              <Text variant="tab" color={color}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingHorizontal: 2,
  },
  // Android drops the corner radius of a view that gains its background later, unless it clips.
  pill: {
    paddingHorizontal: 17,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.primaryTint },
}));
