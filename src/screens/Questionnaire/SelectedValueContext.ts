import { createContext } from 'react';

import type { ResponseValue } from '../../utils/assessment';

/** Not a prop, so that an answer renders its options and Next, and not the whole screen. */
export const SelectedValueContext = createContext<ResponseValue | undefined>(undefined);
