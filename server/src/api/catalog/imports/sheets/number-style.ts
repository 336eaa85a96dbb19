import { createFileError } from '../import-limits.js';

const CURRENCY_PATTERN =
  /US\$|\p{Sc}|(?<![A-Za-z])(?:[A-Z]{3}|usd|TL|L\.?L)(?![A-Za-z])\.?|ل\.?ل\.?|ليرة|دولار/u;
const CURRENCY_CODES: Record<string, string> = {
  $: 'USD',
  US$: 'USD',
  usd: 'USD',
  دولار: 'USD',
  '€': 'EUR',
  '£': 'GBP',
  '₺': 'TRY',
  TL: 'TRY',
  LL: 'LBP',
  لل: 'LBP',
  ليرة: 'LBP',
};

// A mark that cannot be one that groups thousands.
const DECIMAL_MARK_PATTERN = /(?<=\d)[.,](?=(\d{1,2}|\d{4,})$)|(?<=^0|\d{4})[.,](?=\d{3}$)/;
// Their prices never have three decimals.
const LOW_VALUE_CURRENCIES = ['LBP', 'TRY'];

export function removeCurrency(text: string): string {
  return text.replace(CURRENCY_PATTERN, '').trim();
}

/** What a file's prices show about how it writes numbers. */
export class NumberStyle {
  currency: string | undefined;
  private readonly decimalMarks = new Set<string>();

  constructor(readonly delimiter: string) {}

  /** Throws if the price is in another currency than the earlier ones, since one multiplier converts them all. */
  observePrice(text: string, rowNumber: number): void {
    const decimalMark = DECIMAL_MARK_PATTERN.exec(removeCurrency(text))?.[0];
    if (decimalMark !== undefined) {
      this.decimalMarks.add(decimalMark);
    }
    const sign = /\p{Nd}/u.test(text) ? CURRENCY_PATTERN.exec(text)?.[0].replaceAll('.', '') : undefined;
    const currency = sign && (CURRENCY_CODES[sign] ?? sign);
    this.currency ??= currency;
    if (currency !== undefined && currency !== this.currency) {
      throw createFileError(
        `Row ${rowNumber} has a price in ${currency}, and an earlier row one in ${String(this.currency)}. Use one currency.`,
      );
    }
  }

  /** True if every price with decimals has mark before them. */
  hasDecimalMark(mark: '.' | ','): boolean {
    return this.decimalMarks.size === 1 && this.decimalMarks.has(mark);
  }

  hasLowValueCurrency(): boolean {
    return LOW_VALUE_CURRENCIES.includes(this.currency ?? '');
  }
}
