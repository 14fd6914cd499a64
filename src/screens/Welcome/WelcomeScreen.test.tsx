import { screen } from '@testing-library/react-native';

import { press } from '../../../dev/testing/actions';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { findCurrentAssessment } from '../../services/database/assessments';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createFresh();
  await phone.launch();
});

it('is shown on the first launch only', async () => {
  await press('Get started');

  await phone.restart();

  expect(screen.getByText('Your analysis')).toBeOnTheScreen();
});

it('passes the job context to the first assessment', async () => {
  await press('Shift', 'radio');
  await press('Get started');

  await press('Start');

  expect((await findCurrentAssessment(phone.database))?.jobContext).toBe('shift');
});

it('clears the job context on a second tap', async () => {
  await press('Shift', 'radio');

  await press('Shift', 'radio');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});
