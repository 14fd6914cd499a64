import { screen } from '@testing-library/react-native';

import { openMeasure, pressControl } from '../../../dev/testing/actions';
import { content } from '../../../dev/testing/content';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { getById, type TextMeasure } from '../../utils/content';

const FIRST_STEP_TITLE = 'Write down everything that is open';

let phone: TestPhone;

beforeEach(async () => {
  phone = await TestPhone.create();
  await phone.seedCompletedAssessment();
  await phone.launch();
});

it('shows every step of a guide', async () => {
  await openMeasure('workload_talk');

  for (const step of (getById(content.measures, 'workload_talk') as TextMeasure).steps) {
    expect(screen.getByText(step.text)).toBeOnTheScreen();
  }
});

it('shows the days of a programme', async () => {
  await openMeasure('quieter_evenings');

  expect(await screen.findByText('Day 7')).toBeOnTheScreen();
});

it('keeps a checked step across a restart', async () => {
  await openMeasure('plan_your_day');
  await pressControl(FIRST_STEP_TITLE, 'checkbox');

  await phone.restart();
  await openMeasure('plan_your_day');

  expect(await screen.findByRole('checkbox', { name: FIRST_STEP_TITLE })).toBeChecked();
});

it('resets a checklist', async () => {
  await openMeasure('plan_your_day');
  await pressControl(FIRST_STEP_TITLE, 'checkbox');

  await pressControl('Clear all ticks');

  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

it('offers no player in a build without a server', async () => {
  await openMeasure('evening_breathing');

  expect(screen.getByText(/^Audio and video aren’t available/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Play')).toBeNull();
});
