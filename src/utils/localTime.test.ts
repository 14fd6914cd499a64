import { toLocalTime } from './localTime';

it('takes the local date where it differs from the UTC date', () => {
  const date = new Date('2027-01-31T23:30:00Z');
  jest.spyOn(date, 'getTimezoneOffset').mockReturnValue(-60);

  expect(toLocalTime(date)).toBe('2027-02-01T00:30');
});
