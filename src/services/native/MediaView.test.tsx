import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import Video from 'react-native-video';

import type { MediaViewHandle, MediaViewProps } from '../dependencies';
import { INTERRUPT_DELAY_MS, MediaView } from './MediaView';

const mockSeek = jest.fn();
const mockPause = jest.fn();

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: ({ ref }: { ref: { current: unknown } }) => {
    ref.current = { seek: mockSeek, pause: mockPause };
    return null;
  },
}));

jest.useFakeTimers();

const STOPPED = { isPlaying: false, isSeeking: false };

function renderMediaView(overrides: Partial<MediaViewProps> = {}) {
  const props: MediaViewProps = {
    ref: null,
    uri: 'https://intake.example.org/media/breathing.m4a',
    type: 'audio',
    paused: false,
    style: null,
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onBuffer: jest.fn(),
    onInterrupt: jest.fn(),
    onResume: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<MediaView {...props} />);
  return { props, videoProps: screen.UNSAFE_getByType(Video).props };
}

describe('configuration', () => {
  it('requests the clip with constant headers', () => {
    const { props, videoProps } = renderMediaView();

    expect(videoProps.source).toMatchObject({
      uri: props.uri,
      headers: { 'User-Agent': 'Leeway', 'Accept-Language': 'en' },
    });
  });

  it('shows only the name of the app on the lock screen', () => {
    expect(renderMediaView().videoProps.source.metadata).toEqual({ title: 'Leeway' });
  });

  it('plays while the silent switch is on', () => {
    expect(renderMediaView().videoProps.ignoreSilentSwitch).toBe('ignore');
  });

  it.each([
    ['audio', true],
    ['video', false],
  ] as const)('sets background playback for %s to %s', (type, expectedValue) => {
    expect(renderMediaView({ type }).videoProps).toMatchObject({
      playInBackground: expectedValue,
      showNotificationControls: expectedValue,
    });
  });
});

describe('playback', () => {
  it('seeks to a position in seconds', () => {
    const ref = createRef<MediaViewHandle>();
    renderMediaView({ ref });

    ref.current?.seek(42);

    expect(mockSeek).toHaveBeenCalledWith(42);
  });

  it.each([
    ['onLoad', { duration: 60 }, []],
    ['onProgress', { currentTime: 12.5 }, [12.5]],
    ['onBuffer', { isBuffering: true }, [true]],
    ['onEnd', undefined, []],
    ['onError', { error: { code: -1009 } }, []],
  ] as const)('translates the %s event', (eventName, event, expectedArguments) => {
    const { props, videoProps } = renderMediaView();

    videoProps[eventName](event);

    expect(props[eventName]).toHaveBeenCalledWith(...expectedArguments);
  });
});

describe('interruptions', () => {
  it.each([
    ['onAudioBecomingNoisy', undefined],
    ['onAudioFocusChanged', { hasAudioFocus: false }],
    ['onPlaybackStateChanged', STOPPED],
  ])('reports %s with %j', (eventName, event) => {
    const { props, videoProps } = renderMediaView();

    videoProps[eventName](event);
    jest.advanceTimersByTime(INTERRUPT_DELAY_MS);

    expect(props.onInterrupt).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['onAudioFocusChanged', { hasAudioFocus: true }],
    ['onPlaybackStateChanged', { isPlaying: false, isSeeking: true }],
  ])('ignores %s with %j', (eventName, event) => {
    const { props, videoProps } = renderMediaView();

    videoProps[eventName](event);
    jest.advanceTimersByTime(INTERRUPT_DELAY_MS);

    expect(props.onInterrupt).not.toHaveBeenCalled();
  });

  it.each([
    ['onBuffer', { isBuffering: true }],
    ['onEnd', undefined],
    ['onPlaybackStateChanged', { isPlaying: true, isSeeking: false }],
  ])('ignores a stop that %s with %j follows', (eventName, event) => {
    const { props, videoProps } = renderMediaView();

    videoProps.onPlaybackStateChanged(STOPPED);
    videoProps[eventName](event);
    jest.advanceTimersByTime(INTERRUPT_DELAY_MS);

    expect(props.onInterrupt).not.toHaveBeenCalled();
  });

  it('ignores a stop that the paused prop requested', () => {
    const { props, videoProps } = renderMediaView({ paused: true });

    videoProps.onPlaybackStateChanged(STOPPED);
    jest.advanceTimersByTime(INTERRUPT_DELAY_MS);

    expect(props.onInterrupt).not.toHaveBeenCalled();
  });

  it('pauses the player directly when headphones are unplugged', () => {
    mockPause.mockClear();

    renderMediaView().videoProps.onAudioBecomingNoisy();

    expect(mockPause).toHaveBeenCalledTimes(1);
  });

  it('reports playback that the lock screen resumed', () => {
    const { props, videoProps } = renderMediaView({ paused: true });

    videoProps.onPlaybackStateChanged({ isPlaying: true, isSeeking: false });

    expect(props.onResume).toHaveBeenCalledTimes(1);
  });

  it('reports nothing after unmounting', () => {
    const { props, videoProps } = renderMediaView();

    videoProps.onPlaybackStateChanged(STOPPED);
    screen.unmount();
    jest.advanceTimersByTime(INTERRUPT_DELAY_MS);

    expect(props.onInterrupt).not.toHaveBeenCalled();
  });
});
