// client/ has its own copy of these rules, and runs the same cases.
import { expect, it } from 'vitest';
import { calculateDeliveryCents } from '#api/sales/totals/order-totals.js';
import {
  calculateCashAmount,
  convertCentsToUsd,
  convertUsdToCents,
  formatCashAmount,
  formatUsd,
} from '#money.js';
import { parseDecimal } from '#numbers.js';
import { isMobileNumber, normalizePhoneNumber } from '#phone-number.js';
import cases from './cases.json' with { type: 'json' };

it.each(cases.decimals)('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(cases.invalidDecimals)('refuses "%s" as a number', (text) => {
  expect(parseDecimal(text)).toBeUndefined();
});

it.each(cases.deliveryCharges)(
  'charges $expectedUsd for $weightGrams g at base $baseUsd and $perKgUsd per kg',
  ({ baseUsd, perKgUsd, weightGrams, expectedUsd }) => {
    const rate = { baseCents: convertUsdToCents(baseUsd), perKgCents: convertUsdToCents(perKgUsd) };

    const deliveryCents = calculateDeliveryCents(
      [{ quantity: 1, unitPriceCents: 1000, discountCents: 0, weightGrams }],
      rate,
    );

    expect(convertCentsToUsd(deliveryCents)).toBe(expectedUsd);
  },
);

it.each(cases.cashAmounts)(
  'collects $totalUsd at $lbpPerUsd LBP per USD as $expectedText',
  ({ totalUsd, lbpPerUsd, expectedText }) => {
    expect(formatCashAmount(calculateCashAmount(convertUsdToCents(totalUsd), lbpPerUsd))).toBe(expectedText);
  },
);

it.each(cases.prices)('formats %d as %s', (usd, expectedText) => {
  expect(formatUsd(usd)).toBe(expectedText);
});

it.each(cases.phones)('reads the phone $text as $expectedPhone', ({ text, expectedPhone }) => {
  expect(normalizePhoneNumber(text)).toBe(expectedPhone);
});

it.each(cases.phones)('classifies $text as mobile: $isMobile', ({ text, isMobile }) => {
  expect(isMobileNumber(normalizePhoneNumber(text))).toBe(isMobile);
});
