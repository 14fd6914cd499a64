import { createContext } from 'react';

import type { Content } from '../../utils/content';
import { useRequiredContext } from '../useRequiredContext';

export const ContentContext = createContext<Content | null>(null);

export function useContent(): Content {
  return useRequiredContext(ContentContext, 'ContentContext');
}
