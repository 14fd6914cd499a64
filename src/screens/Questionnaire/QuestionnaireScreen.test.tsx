import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressControl } from '../../../dev/testing/actions';
import { content } from '../../../dev/testing/content';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { countCompletedAssessments } from '../../services/database/assessments';
import { readResponses } from '../../services/database/responses';

const FIRST_ITEM = content.blocks[0]!.items[0]!;

let phone: TestPhone;
const barrierReleases: (() => void)[] = [];

beforeEach(async () => {
  phone = await TestPhone.create();
});

// A write that never finishes would keep Jest from exiting.
afterEach(() => {
  barrierReleases.splice(0).forEach(releaseBarrier => releaseBarrier());
  return flushUpdates();
});

async function resumeAfter(responseCount: number): Promise<string> {
  const assessmentId = await phone.seedOpenAssessment(responseCount);
  await phone.launch();
  await pressControl(/^(Start|Continue)$/);
  await screen.findByText(/^Item/);
  return assessmentId;
}

/** Blocks all writes until the returned function is called. */
function blockWrites(): () => Promise<void> {
  let releaseBarrier = (): void => {};
  phone.writeBarrier = new Promise(resolve => {
    releaseBarrier = resolve;
  });
  barrierReleases.push(releaseBarrier);
  return () => {
    releaseBarrier();
    return flushUpdates();
  };
}

it('resumes at the first unanswered item after a restart (acceptance check 2)', async () => {
  await resumeAfter(25);
  await pressControl('Often', 'radio');

  await phone.restart();
  await pressControl('How work is organised');

  expect(await screen.findByText('Item 11 of 20')).toBeOnTheScreen();
});

it('disables Next until the item is answered', async () => {
  await resumeAfter(0);

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

it('stays on the item after an answer', async () => {
  await resumeAfter(0);

  await pressControl('Often', 'radio');

  expect(screen.getByText('Item 1 of 16')).toBeOnTheScreen();
});

it('plays a haptic tap on an answer', async () => {
  await resumeAfter(0);

  await pressControl('Often', 'radio');

  expect(phone.haptics.playSelection).toHaveBeenCalledTimes(1);
});

it('selects an option before its write has finished', async () => {
  await resumeAfter(0);
  blockWrites();

  await pressControl('Often', 'radio');

  expect(screen.getByRole('radio', { name: 'Often' })).toBeChecked();
});

it('stores the last of several fast taps', async () => {
  const assessmentId = await resumeAfter(0);
  const releaseWrites = blockWrites();

  for (const name of ['Never', 'Always', 'Rarely']) {
    fireEvent.press(screen.getByRole('radio', { name }));
  }
  await releaseWrites();

  expect(await readResponses(phone.database, assessmentId)).toEqual({ [FIRST_ITEM.id]: 2 });
});

it('shows the stored answer after Back', async () => {
  await resumeAfter(1);

  await pressControl('Back');

  expect(screen.getByRole('radio', { name: 'Sometimes' })).toBeChecked();
});

it('advances one item on a double tap on Next', async () => {
  await resumeAfter(2);
  await pressControl('Back');
  await pressControl('Back');

  await pressControl('Next');
  phone.advanceClock(150);
  await pressControl('Next');

  expect(screen.getByText('Item 2 of 16')).toBeOnTheScreen();
});

it('advances two items on two separate taps on Next', async () => {
  await resumeAfter(2);
  await pressControl('Back');
  await pressControl('Back');

  await pressControl('Next');
  phone.advanceClock(500);
  await pressControl('Next');

  expect(screen.getByText('Item 3 of 16')).toBeOnTheScreen();
});

it("moves the screen reader's focus to each new item", async () => {
  await resumeAfter(0);
  await pressControl('Often', 'radio');

  await pressControl('Next');

  expect(phone.screenReader.focus).toHaveBeenCalledTimes(2);
});

it('leaves the assessment open after its last answer, until Finish', async () => {
  await resumeAfter(87);
  await pressControl('Often', 'radio');
  expect(await countCompletedAssessments(phone.database)).toBe(0);

  await pressControl('Finish');

  expect(await countCompletedAssessments(phone.database)).toBe(1);
});

describe('a failed write', () => {
  beforeEach(async () => {
    await resumeAfter(14);
    phone.shouldFailWrite = () => true;
  });

  it('reverts the selection', async () => {
    await pressControl('Often', 'radio');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('tells the user', async () => {
    await pressControl('Often', 'radio');

    expect(screen.getByRole('alert')).toHaveTextContent(/That wasn’t saved/);
  });

  it('keeps a later selection whose write is pending', async () => {
    const releaseFirstWrite = blockWrites();
    await pressControl('Never', 'radio');
    blockWrites();
    await pressControl('Always', 'radio');

    await releaseFirstWrite();

    expect(screen.getByRole('radio', { name: 'Always' })).toBeChecked();
  });

  it('returns to its item if the user has moved on', async () => {
    const releaseWrites = blockWrites();
    await pressControl('Often', 'radio');
    await pressControl('Next');

    await releaseWrites();

    expect(screen.getByText('Item 15 of 16')).toBeOnTheScreen();
  });
});
