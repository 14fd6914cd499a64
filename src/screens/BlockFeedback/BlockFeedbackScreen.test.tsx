import { screen } from '@testing-library/react-native';

import { createResponses, type Means } from '../../../dev/scenarios/seed';
import { answerItems, pressControl, typeText } from '../../../dev/testing/actions';
import { content } from '../../../dev/testing/content';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { readReflections } from '../../services/database/reflections';
import { getById } from '../../utils/content';

const AUTONOMY = getById(content.scales, 'autonomy');
const EMOTIONAL_DEMANDS = getById(content.scales, 'emotional_demands');

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
});

async function openFeedback(means?: Means): Promise<string> {
  const assessmentId = await phone.seedOpenAssessment(16, means);
  await phone.launch();
  await pressControl('Your tasks');
  await screen.findByText(/^1 of 5 blocks done/);
  return assessmentId;
}

it('shows the tip of a demand with mean 4.5 (acceptance check 3)', async () => {
  await phone.launch();
  await pressControl('Your tasks');

  await answerItems(content.blocks[0]!.items, createResponses(content, { emotional_demands: 4.5 }));

  expect(await screen.findByText(EMOTIONAL_DEMANDS.tip)).toBeOnTheScreen();
});

it('shows the strongest buffer zone if there is no development field', async () => {
  await openFeedback({ autonomy: 4, emotional_demands: 1 });

  expect(screen.getByText('Keep this up')).toBeOnTheScreen();
  expect(screen.getByText(EMOTIONAL_DEMANDS.bufferTip)).toBeOnTheScreen();
});

it('shows the highest priority of an all-neutral block', async () => {
  await openFeedback({ emotional_demands: 3.25 });

  expect(screen.getByText('Worth a look')).toBeOnTheScreen();
  expect(screen.getByText(EMOTIONAL_DEMANDS.tip)).toBeOnTheScreen();
});

it('names a low resource by its result', async () => {
  await openFeedback({ autonomy: 1 });

  expect(screen.getByRole('heading', { name: AUTONOMY.developmentLabel })).toBeOnTheScreen();
});

it('counts the finished blocks when the last block is answered first', async () => {
  const lastBlock = content.blocks.at(-1)!;
  await phone.launch();
  await pressControl(lastBlock.title);

  await answerItems(lastBlock.items, createResponses(content, {}));

  expect(await screen.findByText(/^1 of 5 blocks done/)).toBeOnTheScreen();
});

it('navigates to the next block', async () => {
  await openFeedback();

  await pressControl('Next block');

  expect(await screen.findByText('Item 1 of 20')).toBeOnTheScreen();
});

it('offers no way to change the responses of a completed assessment', async () => {
  await phone.seedCompletedAssessment();
  await phone.launch();

  await pressControl('Your tasks');

  expect(await screen.findByText(AUTONOMY.tip)).toBeOnTheScreen();
  expect(screen.queryByText('Change my answers')).toBeNull();
});

describe('the reflection', () => {
  it('persists across a restart without an explicit save', async () => {
    await openFeedback();
    await typeText(AUTONOMY.reflectionQuestion, 'The rota');

    await phone.restart();
    await pressControl('Your tasks');

    expect(await screen.findByDisplayValue('The rota')).toBeOnTheScreen();
  });

  it('is shown again after leaving the screen', async () => {
    await openFeedback();
    await typeText(AUTONOMY.reflectionQuestion, 'The rota');

    await pressControl('Back to overview');
    await pressControl('Your tasks');

    expect(await screen.findByDisplayValue('The rota')).toBeOnTheScreen();
  });

  it('is limited to 1,000 characters', async () => {
    await openFeedback();

    expect(screen.getByLabelText(AUTONOMY.reflectionQuestion)).toHaveProp('maxLength', 1000);
  });

  it('asks for confirmation before leaving with text that could not be saved', async () => {
    await openFeedback();
    phone.shouldFailWrite = () => true;
    await typeText(AUTONOMY.reflectionQuestion, 'The rota');

    await pressControl('Back to overview');

    expect(screen.getByText('Leave without your note?')).toBeOnTheScreen();
  });

  it('can be saved again after a failure', async () => {
    const assessmentId = await openFeedback();
    phone.shouldFailWrite = () => true;
    await typeText(AUTONOMY.reflectionQuestion, 'The rota');
    phone.shouldFailWrite = () => false;

    await pressControl('Save again');

    expect(await readReflections(phone.database, assessmentId)).toEqual({
      work_content: 'The rota',
    });
  });
});
