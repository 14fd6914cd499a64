import fc from 'fast-check';

import { content } from '../../dev/testing/content';
import zoneCases from '../../server/reports/tests/zone_cases.json';
import type { ScaleKind } from './content';
import { calculatePriority, calculateScaleMean, classifyZone, scoreScales } from './scoring';

const SEEDED = { seed: 20270110 };
const responsesArbitrary = fc.array(
  fc.record({ value: fc.integer({ min: 1, max: 5 }), reversed: fc.boolean() }),
  { minLength: 1 },
);
const meanArbitrary = fc.integer({ min: 4, max: 20 }).map(sum => sum / 4);

describe('calculateScaleMean', () => {
  it('averages the values', () => {
    const responses = [2, 3, 4, 5].map(value => ({ value, reversed: false }));

    expect(calculateScaleMean(responses)).toBe(3.5);
  });

  it('scores a reversed 5 as 1', () => {
    expect(calculateScaleMean([{ value: 5, reversed: true }])).toBe(1);
  });

  it.each([0, 6, 2.5, NaN])('rejects the value %d', value => {
    expect(() => calculateScaleMean([{ value, reversed: false }])).toThrow(`received ${value}`);
  });

  it('rejects an empty list', () => {
    expect(() => calculateScaleMean([])).toThrow(RangeError);
  });

  it('stays within 1 and 5', () => {
    const property = fc.property(responsesArbitrary, responses => {
      expect(Math.abs(calculateScaleMean(responses) - 3)).toBeLessThanOrEqual(2);
    });

    fc.assert(property, SEEDED);
  });

  it('mirrors the mean when every item is reversed', () => {
    const property = fc.property(responsesArbitrary, responses => {
      const mirrored = responses.map(({ value, reversed }) => ({ value, reversed: !reversed }));
      expect(calculateScaleMean(responses) + calculateScaleMean(mirrored)).toBeCloseTo(6);
    });

    fc.assert(property, SEEDED);
  });
});

describe('classifyZone', () => {
  it.each([
    ['resource', 2.5, 'development'],
    ['resource', 2.501, 'neutral'],
    ['resource', 3.499, 'neutral'],
    ['resource', 3.5, 'buffer'],
    ['demand', 2.5, 'buffer'],
    ['demand', 2.501, 'neutral'],
    ['demand', 3.499, 'neutral'],
    ['demand', 3.5, 'development'],
  ] as const)('classifies a %s with mean %d as %s', (kind, mean, expectedZone) => {
    expect(classifyZone(kind, mean)).toBe(expectedZone);
  });

  it('gives a demand the zone of the mirrored resource', () => {
    const property = fc.property(meanArbitrary, mean => {
      expect(classifyZone('demand', mean)).toBe(classifyZone('resource', 6 - mean));
    });

    fc.assert(property, SEEDED);
  });
});

describe("the server's boundary cases", () => {
  it.each(zoneCases)('puts a $kind with mean $mean in zone $zone', ({ kind, mean, zone }) => {
    expect(classifyZone(kind as ScaleKind, mean)).toBe(zone);
  });

  it.each(zoneCases)('gives a $kind with mean $mean priority $priority', zoneCase => {
    const priority = calculatePriority(zoneCase.kind as ScaleKind, zoneCase.mean);

    expect(priority).toBeCloseTo(zoneCase.priority);
  });
});

describe('scoreScales', () => {
  it('names an item that has no response', () => {
    expect(() => scoreScales(content.scales, {})).toThrow(/missing "autonomy_\d"/);
  });
});
