import { createScores, getScaleIds } from '../../dev/testing/scores';
import { compareScores } from './comparison';

it.each([
  ['time_pressure', 2.5, -0.5, 'better'],
  ['time_pressure', 3.5, 0.5, 'harder'],
  ['autonomy', 3.5, 0.5, 'better'],
  ['autonomy', 2.5, -0.5, 'harder'],
  ['autonomy', 3.25, 0.25, 'similar'],
  ['autonomy', 3, 0, 'unchanged'],
])('describes %s going from 3 to %d as %d, %s', (scaleId, laterMean, delta, meaning) => {
  const changes = compareScores(createScores(), createScores({ [scaleId]: laterMean }));

  expect(changes.find(({ scale }) => scale.id === scaleId)).toMatchObject({ delta, meaning });
});

it('lists the largest change first', () => {
  const changes = compareScores(createScores(), createScores({ autonomy: 4, incivility: 1 }));

  expect(getScaleIds(changes).slice(0, 2)).toEqual(['incivility', 'autonomy']);
});

it('omits a scale that the earlier assessment lacks', () => {
  const changes = compareScores(createScores().slice(1), createScores());

  expect(getScaleIds(changes)).not.toContain('autonomy');
});
