import { useEffect } from 'react';

import { useDependencies } from '../services/dependencies';

/** Has the screen reader speak `message` whenever it changes to a string. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useDependencies();
  useEffect(() => {
    if (message !== null) {
      screenReader.announce(message);
    }
  }, [screenReader, message]);
}
