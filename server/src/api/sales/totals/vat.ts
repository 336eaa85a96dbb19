/** Returns the VAT that an amount includes, rounded half up. A null rate means that the shop charges none. */
export function calculateIncludedVatCents(amountCents: number, vatRatePercent: number | null): number {
  // The rate has at most two decimal places, so hundredths of a percent keep the division exact.
  const rate = Math.round((vatRatePercent ?? 0) * 100);
  return Math.round((amountCents * rate) / (10_000 + rate));
}
