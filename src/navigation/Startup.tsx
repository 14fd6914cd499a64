import { useEffect, type ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { FailureView } from '../components/FailureView';
import { ScreenFrame } from '../components/screen/ScreenFrame';
import { ThemeProvider } from '../components/theme/ThemeProvider';
import { Toast } from '../components/Toast';
import { ContentContext } from '../services/content/ContentContext';
import { DatabaseContext } from '../services/database/DatabaseContext';
import { NewerSchemaError } from '../services/database/prepareDatabase';
import { useDatabaseConnection } from '../services/database/useDatabaseConnection';
import { useDependencies } from '../services/dependencies';
import { LocalizationProvider } from '../services/localization/LocalizationProvider';
import { useContentQuery } from '../services/queries/content';
import { usePreferencesQuery } from '../services/queries/preferences';
import { DEFAULT_PREFERENCES, resolveLanguage } from '../utils/preferences';
import { RootNavigator } from './RootNavigator';

/** Loads database, preferences and content in turn, then shows the navigator or the failure. */
export function Startup(): ReactElement {
  const { getDeviceLocale, splashScreen } = useDependencies();
  const connection = useDatabaseConnection();
  const preferencesQuery = usePreferencesQuery(connection.database);
  const preferences = preferencesQuery.data ?? DEFAULT_PREFERENCES;
  const language = resolveLanguage(preferences.language, getDeviceLocale().languageTags);
  const contentQuery = useContentQuery(preferencesQuery.data && language);

  const failedQuery = [preferencesQuery, contentQuery].find(query => query.isError);
  const hasFailed = connection.error !== undefined || failedQuery !== undefined;
  const isSettled = hasFailed || contentQuery.data !== undefined;
  useEffect(() => {
    if (isSettled) {
      splashScreen.hide();
    }
  }, [isSettled, splashScreen]);

  const renderBody = (): ReactElement => {
    if (hasFailed) {
      return (
        <FailureView
          cause={connection.error instanceof NewerSchemaError ? 'newerSchema' : 'database'}
          onRetry={failedQuery?.refetch ?? connection.retry}
        />
      );
    }
    if (!connection.database || !preferencesQuery.data || !contentQuery.data) {
      return <ScreenFrame />;
    }
    return (
      <DatabaseContext value={connection.database}>
        <ContentContext value={contentQuery.data}>
          <RootNavigator />
        </ContentContext>
      </DatabaseContext>
    );
  };

  return (
    <ThemeProvider appearance={preferences.appearance}>
      <LocalizationProvider language={language}>
        <ErrorBoundary>{renderBody()}</ErrorBoundary>
        <Toast />
      </LocalizationProvider>
    </ThemeProvider>
  );
}
