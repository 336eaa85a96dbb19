import { parsePhoneNumberFromString } from 'libphonenumber-js';

const MOBILE_NUMBER_PATTERN = /^\+961(3|70|71|76|78|79|81)\d{6}$/;

/** Returns input in E.164, or unchanged if it is not a phone number. */
export function normalizePhoneNumber(input: string): string {
  // A number copied from a contacts or chat app carries invisible direction marks.
  const visibleInput = input.replace(/\p{Cf}/gu, '').trim();
  return parsePhoneNumberFromString(visibleInput, { defaultCountry: 'LB', extract: false })?.number ?? input;
}

export function isMobileNumber(phone: string): boolean {
  return MOBILE_NUMBER_PATTERN.test(phone);
}
