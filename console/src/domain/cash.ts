import { addUsd, formatUsd } from 'wislet-client/money';
import { formatNumber } from 'wislet-client/numbers';
import type { CashAmount } from 'wislet-client/types';

export function formatLbp(lbp: number): string {
  return `${formatNumber(lbp)} LBP`;
}

export function sumCash(amounts: CashAmount[]): CashAmount {
  return amounts.reduce((sum, { usd, lbp }) => ({ usd: addUsd(sum.usd, usd), lbp: sum.lbp + lbp }), {
    usd: 0,
    lbp: 0,
  });
}

/** Returns a phrase such as `$5.00 short, 450,000 LBP over`, or '' for no difference. */
export function describeShortfall({ usd, lbp }: CashAmount): string {
  const describeAmount = (amount: number, formatAmount: (amount: number) => string): string[] =>
    amount === 0 ? [] : [`${formatAmount(Math.abs(amount))} ${amount > 0 ? 'short' : 'over'}`];
  return [...describeAmount(usd, formatUsd), ...describeAmount(lbp, formatLbp)].join(', ');
}

/** As describeShortfall, with the pounds converted to dollars. */
export function describeNetShortfall({ usd, lbp }: CashAmount, lbpPerUsd: number): string {
  return describeShortfall({ usd: addUsd(usd, lbp / lbpPerUsd), lbp: 0 });
}
