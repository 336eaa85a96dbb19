import { type CashAmount, convertCentsToUsd } from '#money.js';
import type { Money } from './payment.js';

export function mapMoney({ cents, lbp }: Money): CashAmount {
  return { usd: convertCentsToUsd(cents), lbp };
}
