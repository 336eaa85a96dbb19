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

export type DecimalMark = '.' | ',';

export function removeCurrency(text: string): string {
  return text.replace(CURRENCY_PATTERN, '').trim();
}

/** What a file's prices show about how it writes numbers. */
export class NumberStyle {
  currency: string | undefined;
  private readonly decimalMarks = new Set<string>();

  constructor(private readonly delimiter: string) {}

  /** Throws if the price is in another currency than the earlier ones, since one multiplier converts them all. */
  observePrice(text: string, rowNumber: number): void {
    const decimalMark = /\d([.,])\d{1,2}$/.exec(removeCurrency(text))?.[1];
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

  /** Returns the mark if every price with decimals uses it. */
  getDecimalMark(): DecimalMark | undefined {
    return this.decimalMarks.size === 1 ? ([...this.decimalMarks][0] as DecimalMark) : undefined;
  }

  /** A spreadsheet that separates cells with semicolons writes decimal commas, unless its prices show otherwise. */
  mayUseDecimalComma(): boolean {
    return this.decimalMarks.has(',') || (this.delimiter === ';' && !this.decimalMarks.has('.'));
  }
}
