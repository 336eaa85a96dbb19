import { formatNumber } from 'wislet-client/numbers';
import type { LocalizedText } from 'wislet-client/types';

/** noun is a singular whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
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
