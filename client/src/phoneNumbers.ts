import isMobilePhone from 'validator/lib/isMobilePhone';
import { convertToLatinDigits } from './numbers';

// These functions only check and display a number. The app sends it as typed, and the server normalises it.

function getNationalDigits(phone: string): string {
  return convertToLatinDigits(phone)
    .replace(/\D/g, '')
    .replace(/^(00)?961(?=\d{7})/, '')
    .replace(/^0/, '');
}

export function isLebanesePhone(phone: string): boolean {
  return /^\d{7,8}$/.test(getNationalDigits(phone));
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
