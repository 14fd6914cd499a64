import { screen, within } from '@testing-library/react-native';

import { createResponses, type Means } from '../../../dev/scenarios/seed';
import { answerItems, openTab, pressControl, pressInSheet } from '../../../dev/testing/actions';
import { content } from '../../../dev/testing/content';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { palettes } from '../../components/theme/tokens';
import { saveReflection } from '../../services/database/reflections';
import { getById } from '../../utils/content';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
});

async function openResults(means?: Means): Promise<void> {
  await phone.seedCompletedAssessment(means);
  await phone.launch();
  await openTab('Results');
  await screen.findByText('Most relevant');
}

it('shows its empty state on a fresh install (acceptance check 1)', async () => {
  await phone.launch();

  await openTab('Results');

  expect(await screen.findByText(/^Complete all five blocks to see/)).toBeOnTheScreen();
});

describe('a resource with mean 1 (acceptance check 4)', () => {
  beforeEach(() => openResults({ recognition: 1 }));

  it('is colored as a development field', () => {
    const row = screen.getByLabelText('Recognition: 1.00 of 5. Development field.');
    const bar = within(row).getByTestId('gradient', { includeHiddenElements: true });

    expect(bar.props.colors).toContain(palettes.light.development);
  });

  it('is listed under Most relevant', () => {
    const { developmentLabel } = getById(content.scales, 'recognition');

    expect(screen.getByRole('button', { name: developmentLabel })).toBeOnTheScreen();
  });
});

it('explains the zones after the first assessment', async () => {
  await openResults({});

  expect(await screen.findByText(/^Development fields are high demands/)).toBeOnTheScreen();
});

it('counts a reversed 5 as 1 (acceptance check 5)', async () => {
  const reversedItem = getById(content.scales, 'self_efficacy').items.find(item => item.reversed)!;
  const responses = { ...createResponses(content, {}), [reversedItem.id]: 5 as const };
  await phone.seedOpenAssessment(72);
  await phone.launch();
  await pressControl('Continue');

  await answerItems(content.blocks[4]!.items, responses);
  await pressControl('See your results');

  // (3 + 3 + 3 + 1) / 4
  expect(await screen.findByLabelText(/^Confidence with change: 2.50 of 5/)).toBeOnTheScreen();
});

it('switches from resources to demands', async () => {
  await openResults();

  await pressControl('Demands', 'radio');

  expect(screen.getByText('Time pressure')).toBeOnTheScreen();
  expect(screen.queryByText('Recognition')).toBeNull();
});

it('shows a notice if there is no development field', async () => {
  await openResults({ autonomy: 5 });

  expect(screen.getByText(/^No development field/)).toBeOnTheScreen();
});

it('shows a notice if there is no buffer zone', async () => {
  await openResults({ autonomy: 1 });

  expect(screen.getByText(/^No buffer zone/)).toBeOnTheScreen();
});

it('offers no comparison with one assessment', async () => {
  await openResults();

  expect(screen.queryByText('Compare')).toBeNull();
});

describe('with an earlier assessment', () => {
  beforeEach(async () => {
    const earlierId = await phone.seedCompletedAssessment(
      { time_pressure: 5 },
      new Date(2026, 9, 12),
    );
    const reflection = { blockId: 'work_content', text: 'October note' };
    await saveReflection(phone.database, earlierId, reflection, phone.now);
    await openResults({ autonomy: 1 });
    await pressControl(/Choose another analysis/);
    await pressInSheet('Choose an analysis', /12 Oct 2026/, 'radio');
  });

  it('shows its results once it is selected', async () => {
    expect(await screen.findByText('Your main focus: High time pressure')).toBeOnTheScreen();
  });

  it('shows its reflections', async () => {
    expect(await screen.findByText('October note')).toBeOnTheScreen();
  });

  it('returns to the latest assessment', async () => {
    await pressControl('Show the latest');

    expect(await screen.findByText('10 Jan 2027')).toBeOnTheScreen();
  });
});
