import { act, fireEvent, screen } from '@testing-library/react-native';

import { openMeasure, pressControl } from '../../../dev/testing/actions';
import { content } from '../../../dev/testing/content';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { getById, type Clip } from '../../utils/content';
import { STALL_TIMEOUT_MS } from './usePlayback';

const CLIP = getById(content.measures, 'evening_breathing') as Clip;
const FAILURE_MESSAGE = 'Media needs a connection; text content is available.';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  phone.serverUrl = 'https://server.test';
  await phone.seedCompletedAssessment();
  await phone.launch();
  await openMeasure(CLIP.id);
});

afterEach(() => {
  jest.useRealTimers();
});

function queryMediaView(): ReturnType<typeof screen.queryByTestId> {
  return screen.queryByTestId('media', { includeHiddenElements: true });
}

function emitMediaEvent(name: string, ...eventArguments: unknown[]): void {
  act(() => queryMediaView()!.props[name](...eventArguments));
}

async function playToPosition(positionSeconds: number): Promise<void> {
  await pressControl('Play');
  emitMediaEvent('onLoad');
  emitMediaEvent('onProgress', positionSeconds);
}

it('mounts no media view before Play', () => {
  expect(queryMediaView()).toBeNull();
});

it('streams the clip from the server', async () => {
  await pressControl('Play');

  expect(queryMediaView()).toHaveProp('uri', 'https://server.test/media/evening-breathing.m4a');
});

it('shows buffering until the clip has loaded', async () => {
  await pressControl('Play');

  expect(screen.getByText('Loading…')).toBeOnTheScreen();
});

it('announces the cue of the current position', async () => {
  const cue = CLIP.cues[2]!;

  await playToPosition(cue.startSeconds);

  expect(phone.screenReader.announce).toHaveBeenLastCalledWith(cue.text);
});

it('pauses the media view on Pause', async () => {
  await playToPosition(5);

  await pressControl('Pause');

  expect(queryMediaView()).toHaveProp('paused', true);
});

it('offers Play after the system interrupts', async () => {
  await playToPosition(5);

  emitMediaEvent('onInterrupt');

  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
});

it('rewinds no further than the start', async () => {
  await playToPosition(5);

  await pressControl('Back 15 seconds');

  expect(phone.seek).toHaveBeenLastCalledWith(0);
});

it('lets a screen reader move the position', async () => {
  await playToPosition(5);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(phone.seek).toHaveBeenLastCalledWith(20);
});

it('replays from the start', async () => {
  await playToPosition(299);
  emitMediaEvent('onEnd');

  await pressControl('Play again');

  expect(phone.seek).toHaveBeenLastCalledWith(0);
});

it('stops playback on leaving the screen', async () => {
  await playToPosition(5);

  await pressControl('Back');

  expect(queryMediaView()).toBeNull();
});

it('shows the connection message after an error', async () => {
  await pressControl('Play');

  emitMediaEvent('onError');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('shows the text of the cues after an error', async () => {
  await pressControl('Play');

  emitMediaEvent('onError');

  expect(screen.getByText(CLIP.cues[1]!.text)).toBeOnTheScreen();
});

it('resumes at the same position on a retry', async () => {
  await playToPosition(42);
  emitMediaEvent('onError');

  await pressControl('Try again');
  emitMediaEvent('onLoad');

  expect(phone.seek).toHaveBeenLastCalledWith(42);
});

it('treats a stall as a failure', async () => {
  await playToPosition(5);
  // React's scheduler would lose a task that it had queued with a fake of one of these.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  emitMediaEvent('onProgress', 6);

  act(() => jest.advanceTimersByTime(STALL_TIMEOUT_MS));

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

it('says that an audio clip has no voice', () => {
  expect(screen.getByText(/^You hear sounds, not a voice/)).toBeOnTheScreen();
});

it('plays a video on a press on its picture', async () => {
  await phone.restart();
  await openMeasure('sort_your_tasks');

  fireEvent.press(screen.getByTestId('videoSurface', { includeHiddenElements: true }));

  expect(queryMediaView()).toHaveProp('paused', false);
});
