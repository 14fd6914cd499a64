import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as ReduxProvider } from 'react-redux';

import { Startup } from './navigation/Startup';
import { createStore } from './redux/store';
import { showToast } from './redux/toastSlice';
import { DependenciesContext, type Dependencies } from './services/dependencies';
import { createQueryClient } from './services/queries/queryClient';

export function App({ dependencies }: { dependencies: Dependencies }): ReactElement {
  const [store] = useState(createStore);
  const [queryClient] = useState(() =>
    createQueryClient(isDeletion =>
      store.dispatch(showToast(isDeletion ? 'deleteFailed' : 'writeFailed')),
    ),
  );
  return (
    <GestureHandlerRootView>
      <DependenciesContext value={dependencies}>
        <ReduxProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <Startup />
          </QueryClientProvider>
        </ReduxProvider>
      </DependenciesContext>
    </GestureHandlerRootView>
  );
}
