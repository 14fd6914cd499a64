import { Appearance } from 'react-native';

import type { Dependencies } from '../dependencies';

export const applyAppearance: Dependencies['applyAppearance'] = appearance =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
