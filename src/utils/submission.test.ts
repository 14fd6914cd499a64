import { createTestCompanyPayload, createTestResearchPayload } from '../../dev/testing/payloads';
import { normalizeCode } from './submission';

it.each(['4trw9hcd', ' 4TRW 9HCD ', '4TRW-9HCD', '4trw–9hcd', '4TRW\u00a09HCD\n'])(
  'normalizes the code %j',
  code => {
    expect(normalizeCode(code)).toBe('4TRW9HCD');
  },
);

it('sends only the month of completion', () => {
  expect(createTestResearchPayload().month).toBe('2027-01');
});

it('gives research all 22 scales', () => {
  expect(Object.keys(createTestResearchPayload().scaleMeans)).toHaveLength(22);
});

it('withholds exactly the personal resources from a company', () => {
  const companyMeans = createTestCompanyPayload().scaleMeans;

  const withheldIds = Object.keys(createTestResearchPayload().scaleMeans).filter(
    scaleId => !(scaleId in companyMeans),
  );

  expect(withheldIds).toEqual(['psychological_detachment', 'self_efficacy']);
});
