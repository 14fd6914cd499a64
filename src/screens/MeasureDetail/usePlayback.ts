import { useEffect, useRef, useState } from 'react';

import { useDependencies } from '../../services/dependencies';
import type { MediaViewHandle, MediaViewProps } from '../../services/dependencies';
import type { Clip } from '../../utils/content';

export const STALL_TIMEOUT_MS = 15_000;

type PlaybackStatus = 'idle' | 'playing' | 'paused' | 'ended' | 'failed';

export interface Playback {
  status: PlaybackStatus;
  isBuffering: boolean;
  positionSeconds: number;
  /** Pauses a playing clip, and otherwise plays, replays or retries it. */
  togglePlayback(): void;
  seek(positionSeconds: number): void;
  /** Null until the user presses play: mounting the view makes the first request. */
  mediaViewProps: Omit<MediaViewProps, 'style'> | null;
}

export function usePlayback(clip: Clip): Playback {
  const { server } = useDependencies();
  const viewRef = useRef<MediaViewHandle>(null);
  const [status, setStatus] = useState<PlaybackStatus>('idle');
  const [isLoaded, setIsLoaded] = useState(false);
  const [isWaitingForData, setIsWaitingForData] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);

  // A stall raises no error on iOS, so a position that stops changing counts as a failure.
  useEffect(() => {
    if (status === 'playing') {
      // Android runs overdue timers together on return from the background, after a pause.
      const timer = setTimeout(
        () => setStatus(current => (current === 'playing' ? 'failed' : current)),
        STALL_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [status, positionSeconds]);

  const hasView = status !== 'idle' && status !== 'failed';

  const seek = (requestedSeconds: number): void => {
    const clampedSeconds = Math.min(Math.max(requestedSeconds, 0), clip.durationSeconds);
    setPositionSeconds(clampedSeconds);
    if (isLoaded) {
      viewRef.current?.seek(clampedSeconds);
    }
    if (status === 'ended' && clampedSeconds < clip.durationSeconds) {
      setStatus('paused');
    }
  };

  const play = (): void => {
    if (!hasView) {
      setIsLoaded(false);
      setIsWaitingForData(false);
    }
    if (positionSeconds >= clip.durationSeconds) {
      seek(0);
    }
    setStatus('playing');
  };

  const pause = (): void => setStatus(current => (current === 'playing' ? 'paused' : current));

  const createViewProps = (mediaBaseUrl: string): Playback['mediaViewProps'] => ({
    ref: viewRef,
    uri: `${mediaBaseUrl}/${clip.mediaRef}`,
    type: clip.type,
    paused: status !== 'playing',
    onLoad: () => {
      setIsLoaded(true);
      // Resumes after a retry, or where the user moved to before pressing play.
      if (positionSeconds > 0) {
        viewRef.current?.seek(positionSeconds);
      }
    },
    onProgress: seconds => isLoaded && status === 'playing' && setPositionSeconds(seconds),
    onBuffer: setIsWaitingForData,
    onInterrupt: pause,
    onResume: play,
    onEnd: () => {
      setStatus('ended');
      setPositionSeconds(clip.durationSeconds);
    },
    onError: () => setStatus('failed'),
  });

  return {
    status,
    isBuffering: status === 'playing' && (!isLoaded || isWaitingForData),
    positionSeconds,
    togglePlayback: status === 'playing' ? pause : play,
    seek,
    mediaViewProps: server && hasView ? createViewProps(server.mediaBaseUrl) : null,
  };
}
