import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { useDependencies } from '../../services/dependencies';
import type { Preferences } from '../../utils/preferences';
import { palettes, type Colors } from './tokens';

const LARGE_FONT_SCALE = 1.3;

interface Theme {
  scheme: keyof typeof palettes;
  colors: Colors;
  isMotionReduced: boolean;
  hasLargeText: boolean;
}

const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: palettes.light,
  isMotionReduced: false,
  hasLargeText: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per palette, and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => listener.remove();
  }, []);
  return isMotionReduced;
}

interface ThemeProviderProps {
  appearance: Preferences['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const { applyAppearance, useFontScale } = useDependencies();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const isMotionReduced = useIsMotionReduced();
  const hasLargeText = useFontScale() >= LARGE_FONT_SCALE;
  const theme = useMemo(
    () => ({ scheme, colors: palettes[scheme], isMotionReduced, hasLargeText }),
    [scheme, isMotionReduced, hasLargeText],
  );

  useEffect(() => {
    applyAppearance(appearance);
  }, [applyAppearance, appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
