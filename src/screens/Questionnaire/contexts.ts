/** These values are not props, so that a tap renders the parts that change and not the screen. */
import { createContext } from 'react';

import type { ResponseValue } from '../../utils/assessment';

export const ItemIndexContext = createContext(0);

export const SelectedValueContext = createContext<ResponseValue | undefined>(undefined);
