import { trigger } from 'react-native-haptic-feedback';

import type { Dependencies } from '../dependencies';

export const haptics: Dependencies['haptics'] = {
  playSelection: () => trigger('selection'),
};
