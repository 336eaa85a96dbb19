import isMobilePhone from 'validator/lib/isMobilePhone';
import { convertToLatinDigits } from './numbers';

// These functions only check and display a number. The app sends it as typed, and the server normalises it.

// Landlines and 03 mobiles. No landline starts with 70, 71 or 81.
const SEVEN_DIGIT_PATTERN = /^(?!70|71|81)[13-9]\d{6}$/;
// The other mobiles, and landlines with a two-digit area code.
const EIGHT_DIGIT_PATTERN = /^(7[01689]|81|2[14-9])\d{6}$/;

function getNationalDigits(phone: string): string {
  return convertToLatinDigits(phone)
    .replace(/\D/g, '')
    .replace(/^(00)?961(?=\d{7})/, '')
    .replace(/^0/, '');
}

export function isLebanesePhone(phone: string): boolean {
  return /^\d{7,8}$/.test(getNationalDigits(phone));
}

/** False for a number whose length does not fit its prefix, which usually means a missing or extra digit. */
export function matchesNumberingPlan(phone: string): boolean {
  const digits = getNationalDigits(phone);
  return SEVEN_DIGIT_PATTERN.test(digits) || EIGHT_DIGIT_PATTERN.test(digits);
}

export function isLebaneseMobile(phone: string): boolean {
  return isMobilePhone(`+961${getNationalDigits(phone)}`, 'ar-LB');
}

export function formatNationalPhone(phone: string): string {
  return getNationalDigits(phone).replace(/(\d{3})(\d{3})$/, ' $1 $2');
}

export function formatInternationalPhone(phone: string): string {
  return `+961 ${formatNationalPhone(phone)}`;
}
