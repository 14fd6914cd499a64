import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { name as moduleName } from '../app.json';
import { App } from './App';
import type { Server } from './services/dependencies';
import { createNativeDependencies } from './services/native/nativeDependencies';

/** Registers the root component that the native projects start. */
export function registerApp(server: Server | null): void {
  const dependencies = createNativeDependencies(server);

  function NativeRoot(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App dependencies={dependencies} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(moduleName, () => NativeRoot);
}
