import { createScores, getScaleIds } from '../../dev/testing/scores';
import { getResultLabel, selectFocus, selectMostRelevant } from './relevance';

describe('selectMostRelevant', () => {
  it('takes the three development fields with the highest priority', () => {
    const scores = createScores({
      autonomy: 2.5,
      time_pressure: 5,
      recognition: 1.5,
      incivility: 4,
    });

    expect(getScaleIds(selectMostRelevant(scores).developmentFields)).toEqual([
      'time_pressure',
      'recognition',
      'incivility',
    ]);
  });

  it('takes the two buffer zones with the lowest priority', () => {
    const scores = createScores({ autonomy: 3.5, time_pressure: 2, recognition: 5 });

    expect(getScaleIds(selectMostRelevant(scores).bufferZones)).toEqual([
      'recognition',
      'time_pressure',
    ]);
  });

  it('breaks a tie between development fields by content order', () => {
    const scores = createScores({ time_pressure: 4, autonomy: 2 });

    expect(getScaleIds(selectMostRelevant(scores).developmentFields)).toEqual([
      'autonomy',
      'time_pressure',
    ]);
  });

  it('breaks a tie between buffer zones by content order', () => {
    const scores = createScores({ recognition: 4, time_pressure: 2, autonomy: 4 });

    expect(getScaleIds(selectMostRelevant(scores).bufferZones)).toEqual([
      'autonomy',
      'time_pressure',
    ]);
  });
});

describe('selectFocus', () => {
  it('prefers a development field to a stronger buffer zone', () => {
    expect(selectFocus(createScores({ autonomy: 5, incivility: 3.5 })).scale.id).toBe('incivility');
  });

  it('takes the strongest buffer zone if there is no development field', () => {
    expect(selectFocus(createScores({ autonomy: 4, incivility: 1 })).scale.id).toBe('incivility');
  });

  it('takes the highest priority if every scale is neutral', () => {
    expect(selectFocus(createScores({ incivility: 3.25 })).scale.id).toBe('incivility');
  });
});

it('labels a low demand as a strength', () => {
  const focus = selectFocus(createScores({ interpersonal_conflict: 1 }));

  expect(getResultLabel(focus)).toBe('Little conflict');
});
