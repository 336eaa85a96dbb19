import { ApiError } from '#http/api-error.js';
import { calculateCashAmount, convertCentsToUsd } from '#money.js';
import { type AddressFields, addressFieldsSchema } from '../addresses/addresses.schema.js';
import { type Cart, findLineIssue } from '../cart/cart.js';
import { mapCartLine } from '../cart/cart.mapper.js';
import type { DeliveryRate } from '../delivery/delivery.repository.js';

export function assertCartIsOrderable(cart: Cart): void {
  if (cart.lines.length === 0) {
    throw new ApiError('cart_empty', 'the cart has no lines', { lines: [] });
  }
  const lines = cart.lines.filter((line) => findLineIssue(line) !== null).map(mapCartLine);
  if (lines.length > 0) {
    throw new ApiError(
      'cart_changed',
      `${lines.length} of the cart's lines changed in price, stock or availability`,
      { lines },
    );
  }
}

/** An undefined expectedAddress skips the check. */
export function assertExpectedAddress(
  address: AddressFields,
  expectedAddress: AddressFields | undefined,
): void {
  if (expectedAddress === undefined) {
    return;
  }
  const changedNames = addressFieldsSchema
    .keyof()
    .options.filter((name) => address[name] !== expectedAddress[name]);
  if (changedNames.length > 0) {
    throw new ApiError(
      'address_changed',
      `expectedAddress differs from the saved address in ${changedNames.join(', ')}`,
      { lines: [] },
    );
  }
}

export function assertDeliveryAvailable({ available, governorate }: DeliveryRate): void {
  if (!available) {
    throw new ApiError(
      'delivery_unavailable',
      `Delivery not available to this area (governorate ${governorate})`,
      { lines: [] },
    );
  }
}

export function assertExpectedTotal(totalCents: number, expectedTotalCents: number): void {
  if (totalCents !== expectedTotalCents) {
    throw new ApiError(
      'total_changed',
      `expectedTotalUsd is ${convertCentsToUsd(expectedTotalCents)}, the total is ${convertCentsToUsd(totalCents)}`,
      { lines: [] },
    );
  }
}

/** A new rate that leaves the cash amount unchanged is accepted. An undefined expectedLbpPerUsd skips the check. */
export function assertExpectedCash(
  totalCents: number,
  lbpPerUsd: number | null,
  expectedLbpPerUsd: number | null | undefined,
): void {
  if (expectedLbpPerUsd === undefined) {
    return;
  }
  const cash = calculateCashAmount(totalCents, lbpPerUsd);
  const expectedCash = calculateCashAmount(totalCents, expectedLbpPerUsd);
  if (cash.usd !== expectedCash.usd || cash.lbp !== expectedCash.lbp) {
    throw new ApiError(
      'exchange_rate_changed',
      `expectedLbpPerUsd is ${expectedLbpPerUsd}, the rate is ${lbpPerUsd}`,
      { lines: [] },
    );
  }
}
