import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { Header } from '../components/screen/Header';
import { useTheme } from '../components/theme/ThemeProvider';
import { ArticleScreen } from '../screens/Article/ArticleScreen';
import { BlockFeedbackScreen } from '../screens/BlockFeedback/BlockFeedbackScreen';
import { CompareScreen } from '../screens/Compare/CompareScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { LicensesScreen } from '../screens/Licenses/LicensesScreen';
import { MeasureDetailScreen } from '../screens/MeasureDetail/MeasureDetailScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { QuestionnaireScreen } from '../screens/Questionnaire/QuestionnaireScreen';
import { ScaleDetailScreen } from '../screens/ScaleDetail/ScaleDetailScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShareScreen } from '../screens/Share/ShareScreen';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen';
import { WorkAreasScreen } from '../screens/WorkAreas/WorkAreasScreen';
import { usePreferences } from '../services/queries/preferences';
import { TabNavigator } from './TabNavigator';

function useHasSeenWelcome(): boolean {
  return usePreferences().hasSeenWelcome;
}

function useIsFirstLaunch(): boolean {
  return !useHasSeenWelcome();
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    FirstLaunch: { if: useIsFirstLaunch, screens: { Welcome: WelcomeScreen } },
    Home: { if: useHasSeenWelcome, screens: { Tabs: TabNavigator } },
    Stacked: {
      if: useHasSeenWelcome,
      screenLayout: ({ children }) => (
        <ErrorBoundary fallbackHeader={<Header title="Leeway" />}>{children}</ErrorBoundary>
      ),
      screens: {
        // Not a native modal, which would cover the toast on iOS.
        Share: { screen: ShareScreen, options: { animation: 'fade_from_bottom' } },
        Questionnaire: QuestionnaireScreen,
        BlockFeedback: BlockFeedbackScreen,
        ScaleDetail: ScaleDetailScreen,
        Compare: CompareScreen,
        History: HistoryScreen,
        MeasureDetail: MeasureDetailScreen,
        WorkAreas: WorkAreasScreen,
        Article: ArticleScreen,
        Privacy: PrivacyScreen,
        Settings: SettingsScreen,
        Licenses: LicensesScreen,
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );
  return <Navigation theme={theme} documentTitle={{ enabled: false }} />;
}
