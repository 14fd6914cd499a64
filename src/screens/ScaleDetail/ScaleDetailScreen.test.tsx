import { screen } from '@testing-library/react-native';

import { openScale } from '../../../dev/testing/actions';
import { content } from '../../../dev/testing/content';
import { TestPhone } from '../../../dev/testing/TestPhone';
import { getById } from '../../utils/content';

const TIME_PRESSURE = getById(content.scales, 'time_pressure');

async function openWithHistory(means: number[]): Promise<void> {
  const phone = await TestPhone.create();
  for (const [index, mean] of means.entries()) {
    await phone.seedCompletedAssessment({ time_pressure: mean }, new Date(2026, index, 1));
  }
  await phone.launch();
  await openScale('time_pressure');
  await screen.findByText(TIME_PRESSURE.description);
}

it('shows the tip', async () => {
  await openWithHistory([4.5]);

  expect(screen.getByText(TIME_PRESSURE.tip)).toBeOnTheScreen();
});

it('shows the talking point', async () => {
  await openWithHistory([4.5]);

  expect(screen.getByText(`“${TIME_PRESSURE.talkingPoint}”`)).toBeOnTheScreen();
});

it('lists every linked measure', async () => {
  await openWithHistory([1]);

  const measures = content.measures.filter(({ scaleIds }) => scaleIds.includes('time_pressure'));
  for (const measure of measures) {
    expect(screen.getByText(measure.title)).toBeOnTheScreen();
  }
});

it('draws no trend from one assessment', async () => {
  await openWithHistory([4.5]);

  expect(screen.queryByText('Over time')).toBeNull();
});

it('describes each value of a short trend', async () => {
  await openWithHistory([3, 4.5]);

  expect(screen.getByLabelText(/1 Jan 2026: 3.00; 1 Feb 2026: 4.50/)).toBeOnTheScreen();
});

it('describes a long trend by its first, last, lowest and highest mean', async () => {
  await openWithHistory([3, 1, 5, 2, 4]);

  const description = /: 3.00; 1 May 2026: 4.00. Lowest 1.00, highest 5.00/;
  expect(screen.getByLabelText(description)).toBeOnTheScreen();
});
