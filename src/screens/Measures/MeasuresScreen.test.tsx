import { screen } from '@testing-library/react-native';

import type { Means } from '../../../dev/scenarios/seed';
import { openTab, pressControl } from '../../../dev/testing/actions';
import { content } from '../../../dev/testing/content';
import { TestPhone } from '../../../dev/testing/TestPhone';

const TITLES = content.measures.map(measure => measure.title);

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
});

async function openMeasures(means: Means = { time_pressure: 5 }): Promise<void> {
  await phone.seedCompletedAssessment(means);
  await phone.launch();
  await openTab('Measures');
  await screen.findByText(/^Chosen for your results/);
}

function listShownTitles(): string[] {
  return TITLES.filter(title => screen.queryByText(title) !== null);
}

it('shows its empty state on a fresh install (acceptance check 1)', async () => {
  await phone.launch();

  await openTab('Measures');

  const message = 'Complete all five blocks to get recommendations.';
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

describe('a favorite measure (acceptance check 6)', () => {
  beforeEach(async () => {
    await openMeasures();
    await pressControl('Add Plan a day that fits to favourites');
  });

  it('is the only one under the favorites filter', async () => {
    await pressControl('Favourites', 'checkbox');

    expect(listShownTitles()).toEqual(['Plan a day that fits']);
  });

  it('stays a favorite after a restart', async () => {
    await phone.restart();

    await openTab('Measures');
    await pressControl('Favourites', 'checkbox');

    expect(listShownTitles()).toEqual(['Plan a day that fits']);
  });
});

it('reverts a favorite whose write fails', async () => {
  await openMeasures();
  phone.shouldFailWrite = () => true;

  await pressControl('Add Plan a day that fits to favourites');

  expect(screen.getByLabelText('Add Plan a day that fits to favourites')).toBeOnTheScreen();
});

it('starts with the scale that has the highest priority', async () => {
  await openMeasures({ autonomy: 2, interruptions: 5 });

  expect(screen.getByText('Start here · For: Interruptions')).toBeOnTheScreen();
});

it('combines the type and quick win filters', async () => {
  await openMeasures();

  await pressControl('Guide', 'radio');
  await pressControl('Quick wins', 'checkbox');

  expect(listShownTitles()).toEqual(['Ask for a hand']);
});

it('explains an empty favorites list', async () => {
  await openMeasures();

  await pressControl('Favourites', 'checkbox');

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

it('clears filters that match nothing', async () => {
  await openMeasures();
  await pressControl('Audio', 'radio');

  await pressControl('Clear filters');

  expect(listShownTitles()).toContain('Plan a day that fits');
});

describe('without a development field', () => {
  beforeEach(() => openMeasures({ time_pressure: 3.25 }));

  it('shows a notice', () => {
    expect(screen.getByText(/^You have no development field/)).toBeOnTheScreen();
  });

  it('lists measures for the highest priority', () => {
    expect(listShownTitles()).toContain('Sort your tasks');
  });
});

it('shows the progress of a started checklist', async () => {
  await openMeasures();
  await pressControl('Plan a day that fits');
  await pressControl('Write down everything that is open', 'checkbox');

  await pressControl('Back');

  expect(await screen.findByText('1 of 5 done')).toBeOnTheScreen();
});

it('names the job contexts of a measure that is made for some only', async () => {
  await openMeasures({ physical_demands: 5 });

  expect(screen.getByText('Team type: Field, Shift')).toBeOnTheScreen();
});
