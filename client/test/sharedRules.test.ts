// The server has its own copy of these rules, and runs the same cases.
import { expect, it } from 'vitest';
import cases from '../../server/test/shared-rules/cases.json';
import { calculateCashAmount, calculateDeliveryUsd, formatCashAmount, formatUsd } from '../src/money';
import { parseDecimal } from '../src/numbers';
import { formatInternationalPhone, isLebaneseMobile } from '../src/phoneNumbers';

it.each(cases.decimals)('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(cases.invalidDecimals)('refuses "%s" as a number', (text) => {
  expect(parseDecimal(text)).toBeUndefined();
});

it.each(cases.deliveryCharges)(
  'charges $expectedUsd for $weightGrams g at base $baseUsd and $perKgUsd per kg',
  ({ baseUsd, perKgUsd, weightGrams, expectedUsd }) => {
    expect(calculateDeliveryUsd({ baseUsd, perKgUsd }, weightGrams)).toBe(expectedUsd);
  },
);

it.each(cases.cashAmounts)(
  'collects $totalUsd at $lbpPerUsd LBP per USD as $expectedText',
  ({ totalUsd, lbpPerUsd, expectedText }) => {
    expect(formatCashAmount(calculateCashAmount(totalUsd, lbpPerUsd))).toBe(expectedText);
  },
);

it.each(cases.prices)('formats %d as %s', (usd, expectedText) => {
  expect(formatUsd(usd)).toBe(expectedText);
});

it.each(cases.phones)('reads the phone $text as $expectedPhone', ({ text, expectedPhone }) => {
  expect(formatInternationalPhone(text).replaceAll(' ', '')).toBe(expectedPhone);
});

it.each(cases.phones)('classifies $text as mobile: $isMobile', ({ text, isMobile }) => {
  expect(isLebaneseMobile(text)).toBe(isMobile);
});
