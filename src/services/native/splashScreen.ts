import BootSplash from 'react-native-bootsplash';

import type { Dependencies } from '../dependencies';

export const splashScreen: Dependencies['splashScreen'] = {
  hide: () => BootSplash.hide({ fade: true }),
};
