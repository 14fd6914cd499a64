import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/actions';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { findCurrentAssessment } from '../../services/database/assessments';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.createFresh();
  await phone.launch();
});

it('is shown on the first launch only', async () => {
  await pressControl('Get started');

  await phone.restart();

  expect(screen.getByText('Your analysis')).toBeOnTheScreen();
});

it('passes the job context to the first assessment', async () => {
  await pressControl('Shift', 'radio');
  await pressControl('Get started');

  await pressControl('Start');

  expect((await findCurrentAssessment(phone.database))?.jobContext).toBe('shift');
});

it('clears the job context on a second tap', async () => {
  await pressControl('Shift', 'radio');

  await pressControl('Shift', 'radio');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});
