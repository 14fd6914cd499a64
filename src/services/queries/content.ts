import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Content } from '../../utils/content';
import type { Language } from '../../utils/preferences';
import { loadContent } from '../content/loadContent';

/** Waits while `language` is undefined. */
export function useContentQuery(language: Language | undefined): UseQueryResult<Content> {
  return useQuery({
    queryKey: ['content', language],
    queryFn: language ? () => loadContent(language) : skipToken,
    // The screens stay mounted while another language loads.
    placeholderData: keepPreviousData,
    structuralSharing: false,
    throwOnError: false,
  });
}
