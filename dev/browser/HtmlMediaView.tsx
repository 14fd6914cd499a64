import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MediaViewProps } from '../../src/services/dependencies';

const ELEMENT_STYLE = { width: '100%', height: '100%' };

export function HtmlMediaView({
  ref,
  uri,
  paused,
  style,
  ...events
}: MediaViewProps): ReactElement {
  const elementRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seek(positionSeconds) {
      if (elementRef.current) {
        elementRef.current.currentTime = positionSeconds;
      }
    },
  }));

  useEffect(() => {
    if (paused) {
      elementRef.current?.pause();
    } else {
      // A pause aborts play(), and the error event reports every other failure.
      elementRef.current?.play().catch(() => {});
    }
  }, [paused]);

  return (
    <View style={style}>
      <video
        ref={elementRef}
        src={uri}
        playsInline
        style={ELEMENT_STYLE}
        onLoadedData={() => events.onLoad()}
        onTimeUpdate={({ currentTarget }) => events.onProgress(currentTarget.currentTime)}
        onWaiting={() => events.onBuffer(true)}
        onPlaying={() => events.onBuffer(false)}
        onEnded={() => events.onEnd()}
        onError={() => events.onError()}
      />
    </View>
  );
}
