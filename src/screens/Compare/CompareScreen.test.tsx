import { screen } from '@testing-library/react-native';

import { openTab, pressControl, pressInSheet } from '../../../dev/testing/actions';
import { content } from '../../../dev/testing/content';
import { TestPhone } from '../../../dev/testing/TestPhone';

beforeEach(async () => {
  const phone = await TestPhone.create();
  await phone.seedCompletedAssessment({ autonomy: 1 }, new Date(2026, 3, 1));
  await phone.seedCompletedAssessment(
    { autonomy: 4, time_pressure: 4.5 },
    new Date(2027, 0, 10, 8, 15),
  );
  await phone.seedCompletedAssessment(
    { autonomy: 3.25, time_pressure: 3.25 },
    new Date(2027, 0, 10, 17, 45),
  );
  await phone.launch();
  await openTab('Results');
  await pressControl('Compare');
  await screen.findByText(/got better/);
});

it('shows the delta of every scale (acceptance check 7)', async () => {
  const expectedDeltas: Record<string, string> = { autonomy: '−0.75', time_pressure: '−1.25' };

  for (const { id, name, kind } of content.scales) {
    await pressControl(kind === 'resource' ? 'Resources' : 'Demands', 'radio');
    const row = screen.getByLabelText(new RegExp(`^${name}:`));
    expect(row).toHaveTextContent(new RegExp(`${expectedDeltas[id] ?? '0.00'}$`));
  }
});

it('labels a decreased demand as better', async () => {
  await pressControl('Demands', 'radio');

  expect(screen.getByText('4.50 to 3.25 · Better')).toBeOnTheScreen();
});

it('summarizes the changes in one sentence', () => {
  expect(screen.getByText('1 area got better, and 1 got harder.')).toBeOnTheScreen();
});

it('shows the time of two assessments with the same date', () => {
  expect(screen.getByText('8:15')).toBeOnTheScreen();
  expect(screen.getByText('17:45')).toBeOnTheScreen();
});

it('compares with the selected earlier assessment', async () => {
  await pressControl('Earlier');

  await pressInSheet('Earlier analysis', /1 Apr 2026/, 'radio');

  expect(await screen.findByText('1.00 to 3.25 · Better')).toBeOnTheScreen();
});

it('keeps the pair in chronological order', async () => {
  await pressControl('Later');

  await pressInSheet('Later analysis', /1 Apr 2026/, 'radio');

  expect(await screen.findByText('1.00 to 4.00 · Better')).toBeOnTheScreen();
});
