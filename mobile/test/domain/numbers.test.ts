import {
  calculateCashAmount,
  calculateDeliveryUsd,
  formatCashAmount,
  formatUsd,
} from '../../src/domain/money';
import { parseDecimal } from '../../src/domain/numbers';
import { formatInternationalPhone, isLebaneseMobile } from '../../src/domain/phoneNumbers';
import { getBeirutTime } from '../../src/domain/time';

it.each([
  ['19,99', 19.99],
  ['89,500', 89_500],
  ['1,234.50', 1234.5],
  ['١٩٫٥', 19.5],
  [' 96 ', 96],
  ['1,2,3', undefined],
  ['-5', undefined],
  ['', undefined],
])('parses "%s" as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it('rounds 3.00 + 1.05 × 0.5 kg half up to 3.53', () => {
  expect(calculateDeliveryUsd({ baseUsd: 3, perKgUsd: 1.05 }, 500)).toBe(3.53);
});

it.each([
  [23.4, 89_500, '$23 + 35,000 LBP'],
  [23.05, 89_500, '$23'],
  [23.4, null, '$23.40'],
])('shows $%d at %s LBP per USD as %s', (totalUsd, lbpPerUsd, expected) => {
  expect(formatCashAmount(calculateCashAmount(totalUsd, lbpPerUsd))).toBe(expected);
});

it('groups thousands in a price', () => {
  expect(formatUsd(1234.5)).toBe('$1,234.50');
});

it.each(['03 123 456', '٠٣١٢٣٤٥٦', '009613123456', '+961 03 123456'])(
  'displays the phone %s as +961 3 123 456',
  (phone) => {
    expect(formatInternationalPhone(phone)).toBe('+961 3 123 456');
  },
);

it.each([
  ['03 123 456', true],
  ['70-123456', true],
  ['81 123 456', true],
  ['01 234 567', false],
])('takes %s as a mobile number: %s', (phone, expected) => {
  expect(isLebaneseMobile(phone)).toBe(expected);
});

it("reads a timestamp in Beirut's time zone, past midnight", () => {
  expect(getBeirutTime('2027-01-31T22:05:00Z')).toEqual({ year: 2027, monthIndex: 1, day: 1, time: '00:05' });
});
