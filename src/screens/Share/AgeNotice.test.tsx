import { screen } from '@testing-library/react-native';

import { openTab, pressControl, pressInSheet } from '../../../dev/testing/actions';
import { openShare } from '../../../dev/testing/sharing';
import { TestPhone } from '../../../dev/testing/TestPhone';

const MS_PER_DAY = 86_400_000;
const OUTDATED_TEXT = /^This analysis is more than four weeks old/;

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  phone.serverUrl = 'https://server.test';
  phone.now = new Date(2026, 9, 12, 12);
  await phone.seedCompletedAssessment();
});

async function openShareAfter(dayCount: number): Promise<void> {
  phone.advanceClock(dayCount * MS_PER_DAY);
  await phone.launch();
  await openShare();
  await screen.findByText(/^You are sharing/);
}

it('is absent for an assessment of 27 days ago', async () => {
  await openShareAfter(27);

  expect(screen.queryByText(OUTDATED_TEXT)).toBeNull();
});

it('appears for an assessment of 29 days ago', async () => {
  await openShareAfter(29);

  expect(screen.getByText(OUTDATED_TEXT)).toBeOnTheScreen();
});

it('points to the latest assessment when an earlier one is shared', async () => {
  phone.advanceClock(MS_PER_DAY);
  await phone.seedCompletedAssessment();
  await phone.launch();
  await openTab('Results');
  await pressControl(/Choose another analysis/);
  await pressInSheet('Choose an analysis', /12 Oct 2026/, 'radio');

  await pressControl('Share');

  expect(await screen.findByText(/^You have a newer analysis/)).toBeOnTheScreen();
});
