import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/actions';
import { countRows } from '../../../dev/testing/testDatabase';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { countCompletedAssessments } from '../../services/database/assessments';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
});

it('shows the status of each block', async () => {
  await phone.seedOpenAssessment(24);

  await phone.launch();

  expect(screen.getByRole('button', { name: 'Your tasks' })).toHaveTextContent(/Done/);
  expect(screen.getByRole('button', { name: 'How work is organised' })).toHaveTextContent(
    /8 of 20/,
  );
  expect(screen.getByRole('button', { name: 'Your workplace' })).toHaveTextContent(/Not started/);
});

it('lets the user start with a later block', async () => {
  await phone.launch();

  await pressControl('Your workplace');

  expect(await screen.findByText('Item 1 of 16')).toBeOnTheScreen();
});

it('starts one assessment on a double tap', async () => {
  await phone.launch();
  const button = screen.getByRole('button', { name: 'Start' });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Item 1 of 16');

  expect(await countRows(phone.database, 'assessments')).toBe(1);
});

it('keeps the responses if discarding is declined', async () => {
  await phone.seedOpenAssessment(24);
  await phone.launch();

  await pressControl('Start new analysis');
  await pressControl('Keep my answers');

  expect(await countRows(phone.database, 'responses')).toBe(24);
});

it('deletes the responses once discarding is confirmed', async () => {
  await phone.seedOpenAssessment(24);
  await phone.launch();

  await pressControl('Start new analysis');
  await pressControl('Discard and start again');

  expect(await countRows(phone.database, 'responses')).toBe(0);
});

describe('starting a new assessment after a completed one', () => {
  beforeEach(async () => {
    await phone.seedCompletedAssessment();
    await phone.launch();
    await pressControl('Start new analysis');
  });

  it('needs no confirmation', async () => {
    expect(await screen.findByText('Item 1 of 16')).toBeOnTheScreen();
  });

  it('keeps the completed assessment', async () => {
    await screen.findByText('Item 1 of 16');

    expect(await countCompletedAssessments(phone.database)).toBe(1);
  });
});

it('offers to finish an assessment that was closed after its last response', async () => {
  await phone.seedOpenAssessment(88, { time_pressure: 5 });
  await phone.launch();

  await pressControl('Finish analysis');

  expect(await screen.findByText(/Your main focus/)).toBeOnTheScreen();
});

it('opens the top quick win in one tap', async () => {
  await phone.seedCompletedAssessment({ time_pressure: 5 });
  await phone.launch();

  await pressControl('Sort your tasks');

  expect(await screen.findByText('Why it helps')).toBeOnTheScreen();
});
