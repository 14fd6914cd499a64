import { screen } from '@testing-library/react-native';

import { openInfoRow, openTab, press, pressInSheet } from '../../../dev/testing/actions';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { addFavorite } from '../../services/database/favorites';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  await phone.seedCompleted({ time_pressure: 5 }, new Date(2026, 3, 1));
  await phone.seedCompleted({ interruptions: 5 }, new Date(2026, 6, 1));
  await phone.seedCompleted({ recognition: 1 }, new Date(2026, 9, 1));
  await addFavorite(phone.database, 'plan_your_day', phone.now);
  await phone.launch();
});

async function deleteAssessments(...dates: string[]): Promise<void> {
  await openInfoRow('Past analyses');
  for (const date of dates) {
    await press(new RegExp(`^Delete the analysis of ${date}`));
    await press('Delete analysis');
  }
  await press('Back');
}

it('opens the results of a past assessment', async () => {
  await openInfoRow('Past analyses');

  await press(/^1 Apr 2026/);

  expect(await screen.findByText('Your main focus: High time pressure')).toBeOnTheScreen();
});

it('keeps an assessment if deleting is declined', async () => {
  await openInfoRow('Past analyses');

  await press(/^Delete the analysis of 1 Apr 2026/);
  await press('Keep it');

  expect(screen.getByText(/^1 Apr 2026/)).toBeOnTheScreen();
});

it('shows the latest results once the selected assessment is deleted', async () => {
  await openInfoRow('Past analyses');
  await press(/^1 Apr 2026/);

  await deleteAssessments('1 Apr 2026');
  await openTab('Results');

  expect(await screen.findByText('1 Oct 2026')).toBeOnTheScreen();
});

it('recommends for the previous assessment once the latest is deleted', async () => {
  await openTab('Measures');

  await deleteAssessments('1 Oct 2026');
  await openTab('Measures');

  expect(screen.getByText('Chosen for your results of 1 Jul 2026')).toBeOnTheScreen();
});

it('compares the latest two once a compared assessment is deleted', async () => {
  await openTab('Results');
  await press('Compare');
  await press('Earlier');
  await pressInSheet('Earlier analysis', /1 Apr 2026/, 'radio');
  await press('Back');

  await deleteAssessments('1 Apr 2026');
  await openTab('Results');
  await press('Compare');

  expect(await screen.findByText('1 Jul 2026')).toBeOnTheScreen();
});

it('shows the empty Results once the last assessment is deleted', async () => {
  await openTab('Results');

  await deleteAssessments('1 Apr 2026', '1 Jul 2026', '1 Oct 2026');
  await openTab('Results');

  expect(await screen.findByText(/^Complete all five blocks to see/)).toBeOnTheScreen();
});

it('keeps favorites reachable once the last assessment is deleted', async () => {
  await deleteAssessments('1 Apr 2026', '1 Jul 2026', '1 Oct 2026');

  await openTab('Measures');

  expect(await screen.findByText('Plan a day that fits')).toBeOnTheScreen();
});
