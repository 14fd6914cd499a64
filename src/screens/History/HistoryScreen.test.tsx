import { screen } from '@testing-library/react-native';

import { openInfoRow, openTab, pressControl, pressInSheet } from '../../../dev/testing/actions';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { addFavorite } from '../../services/database/favorites';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  await phone.seedCompletedAssessment({ time_pressure: 5 }, new Date(2026, 3, 1));
  await phone.seedCompletedAssessment({ interruptions: 5 }, new Date(2026, 6, 1));
  await phone.seedCompletedAssessment({ recognition: 1 }, new Date(2026, 9, 1));
  await addFavorite(phone.database, 'plan_your_day', phone.now);
  await phone.launch();
});

async function deleteAssessments(...dates: string[]): Promise<void> {
  await openInfoRow('Past analyses');
  for (const date of dates) {
    await pressControl(new RegExp(`^Delete the analysis of ${date}`));
    await pressControl('Delete analysis');
  }
  await pressControl('Back');
}

it('opens the results of a past assessment', async () => {
  await openInfoRow('Past analyses');

  await pressControl(/^1 Apr 2026/);

  expect(await screen.findByText('Your main focus: High time pressure')).toBeOnTheScreen();
});

it('keeps an assessment if deleting is declined', async () => {
  await openInfoRow('Past analyses');

  await pressControl(/^Delete the analysis of 1 Apr 2026/);
  await pressControl('Keep it');

  expect(screen.getByText(/^1 Apr 2026/)).toBeOnTheScreen();
});

it('shows the latest results once the selected assessment is deleted', async () => {
  await openInfoRow('Past analyses');
  await pressControl(/^1 Apr 2026/);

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
  await pressControl('Compare');
  await pressControl('Earlier');
  await pressInSheet('Earlier analysis', /1 Apr 2026/, 'radio');
  await pressControl('Back');

  await deleteAssessments('1 Apr 2026');
  await openTab('Results');
  await pressControl('Compare');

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
