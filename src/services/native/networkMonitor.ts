import NetInfo from '@react-native-community/netinfo';

import type { Dependencies } from '../dependencies';

export function createNetworkMonitor(): Dependencies['networkMonitor'] {
  // By default NetInfo polls a Google host on iOS, from its first use onwards.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isConnected() {
      const { isConnected } = await NetInfo.fetch();
      // Null means unknown. The request then decides.
      return isConnected ?? true;
    },
  };
}
