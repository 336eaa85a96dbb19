import type { CashAmount, LocalizedText } from '../api/generated/types.gen';

const usdFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const dateFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Beirut', dateStyle: 'medium' });
const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone: 'Asia/Beirut', timeStyle: 'short' });

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** noun is a singular whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatUsd(usd: number): string {
  return usdFormat.format(usd);
}

export function formatCashAmount({ usd, lbp }: CashAmount): string {
  return formatUsd(usd).replace(/\.00$/, '') + (lbp === 0 ? '' : ` + ${formatNumber(lbp)} LBP`);
}

export function formatDate(timestamp: string): string {
  return dateFormat.format(new Date(timestamp));
}

export function formatDateTime(timestamp: string): string {
  return `${formatDate(timestamp)}, ${timeFormat.format(new Date(timestamp))}`;
}

export function formatPhone(phone: string): string {
  return phone.replace(/^(\+961)(\d+)(\d{3})(\d{3})$/, '$1 $2 $3 $4');
}

export function formatShopperName({ displayName }: { displayName: string }): string {
  return displayName || 'Unnamed shopper';
}

export function getPreferredText({ en, ar }: LocalizedText): string {
  return en || ar;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Shortens text to about two lines of a table cell. */
export function truncateText(text: string): string {
  return text.replace(/^(.{120}).+$/su, '$1…');
}
