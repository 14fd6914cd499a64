import { createScores } from '../../dev/testing/scores';
import type { Measure, TextMeasure } from './content';
import { filterMeasures, findTopQuickWin, isQuickWin, rankMeasures } from './ranking';
import type { MeasureFilters, RankedMeasure } from './ranking';

const NO_FILTERS: MeasureFilters = { type: null, favoritesOnly: false, quickWinsOnly: false };
const SCORES = createScores({ time_pressure: 5, autonomy: 2 });

function createMeasure(id: string, overrides: Partial<TextMeasure> = {}): Measure {
  return {
    id,
    type: 'guide',
    scaleIds: ['time_pressure'],
    cover: 'kite',
    durationMin: 20,
    title: id,
    summary: '',
    rationale: '',
    steps: [],
    ...overrides,
  };
}

function getIds(rankedMeasures: RankedMeasure[]): string[] {
  return rankedMeasures.map(({ measure }) => measure.id);
}

it.each([
  [10, true],
  [11, false],
])('classifies a measure of %d minutes as a quick win: %s', (durationMin, expectedValue) => {
  expect(isQuickWin(createMeasure('measure', { durationMin }))).toBe(expectedValue);
});

describe('rankMeasures', () => {
  it('ranks by the highest priority among the linked scales', () => {
    const measures = [
      createMeasure('lower', { scaleIds: ['autonomy'], durationMin: 1 }),
      createMeasure('higher', { scaleIds: ['recognition', 'time_pressure'] }),
    ];

    expect(getIds(rankMeasures(measures, SCORES, null))).toEqual(['higher', 'lower']);
  });

  it('breaks a tie by job context before duration', () => {
    const measures = [
      createMeasure('office', { jobContexts: ['office'], durationMin: 1 }),
      createMeasure('any', { durationMin: 5 }),
      createMeasure('shift', { jobContexts: ['shift'] }),
    ];

    expect(getIds(rankMeasures(measures, SCORES, 'shift'))).toEqual(['shift', 'any', 'office']);
  });

  it('breaks a remaining tie by duration', () => {
    const measures = [createMeasure('long'), createMeasure('short', { durationMin: 5 })];

    expect(getIds(rankMeasures(measures, SCORES, null))).toEqual(['short', 'long']);
  });

  it('recommends for the three highest priorities if there is no development field', () => {
    const scores = createScores({ incivility: 3.25, recognition: 2.75, interruptions: 3.25 });
    const measures = ['autonomy', 'incivility', 'interruptions', 'recognition'].map(id =>
      createMeasure(id, { scaleIds: [id] }),
    );

    expect(getIds(filterMeasures(rankMeasures(measures, scores, null), NO_FILTERS, []))).toEqual([
      'incivility',
      'interruptions',
      'recognition',
    ]);
  });
});

describe('filterMeasures', () => {
  const ranked = rankMeasures(
    [
      createMeasure('quickGuide', { durationMin: 5 }),
      createMeasure('quickChecklist', { durationMin: 6, type: 'checklist' }),
      createMeasure('longGuide'),
      createMeasure('neutral', { scaleIds: ['recognition'], durationMin: 1 }),
    ],
    SCORES,
    null,
  );

  it('omits a measure without a development field', () => {
    expect(getIds(filterMeasures(ranked, NO_FILTERS, ['neutral']))).not.toContain('neutral');
  });

  it('shows a favorite that is no longer recommended', () => {
    const filters = { ...NO_FILTERS, favoritesOnly: true };

    expect(getIds(filterMeasures(ranked, filters, ['neutral']))).toEqual(['neutral']);
  });

  it('combines type, quick wins and favorites', () => {
    const filters: MeasureFilters = { type: 'guide', favoritesOnly: true, quickWinsOnly: true };
    const favoriteIds = ['quickGuide', 'quickChecklist', 'longGuide'];

    expect(getIds(filterMeasures(ranked, filters, favoriteIds))).toEqual(['quickGuide']);
  });
});

it('skips a longer measure with a higher priority for the top quick win', () => {
  const measures = [
    createMeasure('long'),
    createMeasure('quick', { scaleIds: ['autonomy'], durationMin: 5 }),
  ];

  expect(findTopQuickWin(rankMeasures(measures, SCORES, null))?.measure.id).toBe('quick');
});
