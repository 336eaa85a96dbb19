import type { CashAmount, DeliveryRate } from './generated/types.gen';
import { formatNumber } from './numbers';

const CENTS_PER_USD = 100;
const GRAMS_PER_KG = 1000;
const SMALLEST_LBP_NOTE = 5000;

export const DEFAULT_WEIGHT_GRAMS = 500;

function convertUsdToCents(usd: number): number {
  return Math.round(usd * CENTS_PER_USD);
}

export function addUsd(firstUsd: number, secondUsd: number): number {
  return (convertUsdToCents(firstUsd) + convertUsdToCents(secondUsd)) / CENTS_PER_USD;
}

export function convertGramsToKg(weightGrams: number): number {
  return weightGrams / GRAMS_PER_KG;
}

/** Works in integer cents and rounds half up once, as the server does when it checks the total. */
export function calculateDeliveryUsd(rate: DeliveryRate, weightGrams: number): number {
  const weightChargeCents = Math.round((convertUsdToCents(rate.perKgUsd) * weightGrams) / GRAMS_PER_KG);
  return (convertUsdToCents(rate.baseUsd) + weightChargeCents) / CENTS_PER_USD;
}

/** US coins do not circulate in Lebanon, so the cents convert to LBP, rounded down to SMALLEST_LBP_NOTE. */
export function calculateCashAmount(totalUsd: number, lbpPerUsd: number | null): CashAmount {
  if (lbpPerUsd === null) {
    return { usd: totalUsd, lbp: 0 };
  }
  const remainderLbp = ((convertUsdToCents(totalUsd) % CENTS_PER_USD) * lbpPerUsd) / CENTS_PER_USD;
  return { usd: Math.floor(totalUsd), lbp: Math.floor(remainderLbp / SMALLEST_LBP_NOTE) * SMALLEST_LBP_NOTE };
}

export function calculateDiscountPercent(priceUsd: number, compareAtPriceUsd: number | null): number {
  return compareAtPriceUsd === null ? 0 : Math.round((1 - priceUsd / compareAtPriceUsd) * 100);
}

const amountFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

export function formatUsd(usd: number): string {
  return `${usd < 0 ? '−' : ''}$${amountFormat.format(Math.abs(usd))}`;
}

export function formatCashAmount({ usd, lbp }: CashAmount): string {
  const dollars = formatUsd(usd).replace(/\.00$/, '');
  return lbp === 0 ? dollars : `${dollars} + ${formatNumber(lbp)} LBP`;
}
