export const CENTS_PER_USD = 100;
export const MAX_PRICE_USD = 1_000_000;
const SMALLEST_LBP_NOTE = 5000;

export interface CashAmount {
  usd: number;
  lbp: number;
}

export function convertUsdToCents(usd: number): number;
export function convertUsdToCents(usd: number | null): number | null;
export function convertUsdToCents(usd: number | null): number | null {
  return usd === null ? null : Math.round(usd * CENTS_PER_USD);
}

export function convertCentsToUsd(cents: number): number;
export function convertCentsToUsd(cents: number | null): number | null;
export function convertCentsToUsd(cents: number | null): number | null {
  return cents === null ? null : cents / CENTS_PER_USD;
}

/** US coins do not circulate in Lebanon, so the cents convert to LBP, rounded down to SMALLEST_LBP_NOTE. */
export function calculateCashAmount(totalCents: number, lbpPerUsd: number | null): CashAmount {
  if (lbpPerUsd === null) {
    return { usd: convertCentsToUsd(totalCents), lbp: 0 };
  }
  const remainderLbp = ((totalCents % CENTS_PER_USD) * lbpPerUsd) / CENTS_PER_USD;
  return {
    usd: Math.floor(totalCents / CENTS_PER_USD),
    lbp: Math.floor(remainderLbp / SMALLEST_LBP_NOTE) * SMALLEST_LBP_NOTE,
  };
}

const usdFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

export function formatUsd(usd: number): string {
  return usdFormat.format(usd);
}

export function formatCents(cents: number): string {
  return formatUsd(convertCentsToUsd(cents));
}

export function formatLbp(lbp: number): string {
  return `${lbp.toLocaleString('en-US')} LBP`;
}

export function formatCashAmount({ usd, lbp }: CashAmount): string {
  const dollars = formatUsd(usd).replace(/\.00$/, '');
  return lbp === 0 ? dollars : `${dollars} + ${formatLbp(lbp)}`;
}
