import { expect, it } from 'vitest';
import { formatInternationalPhone, matchesNumberingPlan } from '../src/phoneNumbers';
import { formatDateTime, getBeirutTime } from '../src/time';

it.each([
  ['+9613123456', '+961 3 123 456'],
  ['+96170123456', '+961 70 123 456'],
])('groups the digits of %s as %s', (phone, expectedText) => {
  expect(formatInternationalPhone(phone)).toBe(expectedText);
});

it.each(['03 123 456', '٧١ ٢٢٢ ٣٣٣', '+961 81 123 456', '01 234 567', '07 720 123', '25 123 456'])(
  'finds %s in the numbering plan',
  (phone) => {
    expect(matchesNumberingPlan(phone)).toBe(true);
  },
);

it.each(['71 222 33', '81 123 45', '03 123 4567', '01 234 5678'])(
  'finds a missing or extra digit in %s',
  (phone) => {
    expect(matchesNumberingPlan(phone)).toBe(false);
  },
);

it("reads a timestamp in Beirut's time zone, past midnight", () => {
  expect(getBeirutTime('2027-01-31T22:05:00Z')).toEqual({ year: 2027, monthIndex: 1, day: 1, time: '00:05' });
});

it("formats a timestamp in Beirut's summer time", () => {
  expect(formatDateTime('2027-07-31T21:05:00Z')).toBe('1 Aug 2027, 00:05');
});
