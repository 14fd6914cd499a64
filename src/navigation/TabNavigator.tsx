import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { AnalysisScreen } from '../screens/Analysis/AnalysisScreen';
import { InfoScreen } from '../screens/Info/InfoScreen';
import { MeasuresScreen } from '../screens/Measures/MeasuresScreen';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { TabBar } from './TabBar';

export const TabNavigator = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  tabBar: props => <TabBar {...props} />,
  screens: {
    Analysis: AnalysisScreen,
    Results: ResultsScreen,
    Measures: MeasuresScreen,
    Info: InfoScreen,
  },
});
