import { useEffect, useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import Video, { type OnPlaybackStateChangedData, type VideoRef } from 'react-native-video';

import { REQUEST_HEADERS } from '../api/requestHeaders';
import type { MediaViewProps } from '../dependencies';

// The lock screen shows this title. A clip's own title would reveal a development field.
const LOCK_SCREEN_METADATA = { title: 'Leeway' };

export const INTERRUPT_DELAY_MS = 500;

export function MediaView({
  ref,
  uri,
  type,
  paused,
  style,
  onLoad,
  onProgress,
  onBuffer,
  onInterrupt,
  onResume,
  onEnd,
  onError,
}: MediaViewProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const interruptTimeoutId = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isAudio = type === 'audio';
  const source = useMemo(
    () => ({ uri, headers: REQUEST_HEADERS, metadata: LOCK_SCREEN_METADATA }),
    [uri],
  );

  useImperativeHandle(
    ref,
    () => ({
      seek: positionSeconds => videoRef.current?.seek(positionSeconds),
    }),
    [],
  );

  function cancelInterrupt(): void {
    clearTimeout(interruptTimeoutId.current);
  }

  useEffect(() => cancelInterrupt, []);

  // Android applies no props in the background, so the paused prop alone would not stop the sound.
  function interruptPlayback(): void {
    videoRef.current?.pause();
    onInterrupt();
  }

  // Android reports a pause from the lock screen, the start of buffering and the end of the clip
  // with the same event. It is an interruption only if neither onBuffer nor onEnd follows it.
  function handlePlaybackStateChange({ isPlaying, isSeeking }: OnPlaybackStateChangedData): void {
    cancelInterrupt();
    if (!paused && !isPlaying && !isSeeking) {
      interruptTimeoutId.current = setTimeout(onInterrupt, INTERRUPT_DELAY_MS);
    } else if (paused && isPlaying) {
      onResume();
    }
  }

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={paused}
      style={style}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      playInBackground={isAudio}
      // On Android this starts the foreground service that background audio requires.
      showNotificationControls={isAudio}
      preventsDisplaySleepDuringVideoPlayback={!isAudio}
      onLoad={() => onLoad()}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onBuffer={({ isBuffering }) => {
        if (isBuffering) {
          cancelInterrupt();
        }
        onBuffer(isBuffering);
      }}
      onPlaybackStateChanged={handlePlaybackStateChange}
      onAudioBecomingNoisy={interruptPlayback}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) {
          interruptPlayback();
        }
      }}
      onEnd={() => {
        cancelInterrupt();
        onEnd();
      }}
      onError={() => onError()}
    />
  );
}
