import { formatUsd } from 'wislet-client/money';
import { formatNumber } from 'wislet-client/numbers';
import { formatDate } from 'wislet-client/time';
import type {
  ArrivalRevision,
  AuditEntry,
  LocalizedText,
  OrderStatus,
  VariantChange,
} from 'wislet-client/types';
import { capitalizeText, formatCount, truncateText } from '../../domain/formats';
import { GOVERNORATE_CHOICES } from '../../domain/governorates';
import { ORDER_STATUSES } from '../../domain/statuses';

const MAX_LISTED_VARIANT_COUNT = 3;

/** The fields of an audit entry's details that the console displays. */
interface AuditDetails {
  name: string | LocalizedText;
  title: Partial<LocalizedText>;
  storeName: string;
  orderIds: string[];
  productIds: string[];
  variants: VariantChange[];
  status: OrderStatus;
  reason: string;
  outcome: string;
  nextAttemptDate: string;
  arrival: ArrivalRevision['arrival'];
  supplierReference: string;
  active: boolean;
  available: boolean;
  baseUsd: number;
  perKgUsd: number;
  priceMultiplier: number;
  deactivateMissingProducts: boolean;
  sale: { percentOff: number; firstDate: string; lastDate: string } | null;
  find: string;
  replacement: string;
  decision: string;
  lbpPerUsd: number | null;
  maxPlacedOrderCount: number;
  dailySmsCodeLimit: number;
  businessName: string;
  businessAddress: string;
  businessPhone: string;
  businessRegistrationNumber: string;
}

function describeVariantChange({ id, priceUsd, stock }: VariantChange): string {
  const price = priceUsd === undefined ? '' : `, price ${formatUsd(priceUsd)}`;
  return `${id === undefined ? 'New variant' : 'Variant edited'}${price}${stock === undefined ? '' : `, stock ${stock}`}`;
}

const FORMATTERS: { [Name in keyof AuditDetails]: (value: AuditDetails[Name]) => string } = {
  name: (name) => (typeof name === 'string' ? name : name.en),
  title: ({ en, ar = '' }) => en || ar,
  storeName: (storeName) => storeName,
  orderIds: ({ length }) => formatCount(length, 'order'),
  productIds: ({ length }) => formatCount(length, 'product'),
  variants: (variants) =>
    variants.length > MAX_LISTED_VARIANT_COUNT
      ? formatCount(variants.length, 'variant')
      : variants.map(describeVariantChange).join('; '),
  status: (status) => ORDER_STATUSES[status].label,
  reason: (code) => capitalizeText(code.replaceAll('_', ' ')),
  outcome: capitalizeText,
  decision: capitalizeText,
  nextAttemptDate: (date) => `Next on ${formatDate(date)}`,
  arrival: ({ earliestDate, latestDate }) => `${formatDate(earliestDate)} to ${formatDate(latestDate)}`,
  supplierReference: (reference) => reference,
  active: (active) => (active ? 'Shown to shoppers' : 'Hidden from shoppers'),
  available: (available) => (available ? 'Delivery on' : 'Delivery off'),
  baseUsd: (usd) => `${formatUsd(usd)} base`,
  perKgUsd: (usd) => `${formatUsd(usd)} per kg`,
  priceMultiplier: (multiplier) => `Prices × ${multiplier}`,
  deactivateMissingProducts: (isChosen) => (isChosen ? 'Missing products switched off' : ''),
  sale: (sale) =>
    sale === null
      ? 'Sale removed'
      : `${sale.percentOff}% off, ${formatDate(sale.firstDate)} to ${formatDate(sale.lastDate)}`,
  find: (text) => `“${truncateText(text)}”`,
  replacement: (text) => (text === '' ? 'removed' : `replaced by “${truncateText(text)}”`),
  lbpPerUsd: (rate) => (rate === null ? 'No exchange rate' : `${formatNumber(rate)} LBP per $1`),
  maxPlacedOrderCount: (count) => `${formatCount(count, 'unconfirmed order')} per shopper`,
  dailySmsCodeLimit: (count) => `${formatCount(count, 'SMS code')} per day`,
  businessName: () => 'Legal name',
  businessAddress: () => 'Business address',
  businessPhone: () => 'Business phone',
  businessRegistrationNumber: () => 'Registration number',
};

/** The details that say which records were requested. An entry's subject says which were written. */
const SUBJECT_DETAILS: (keyof AuditDetails)[] = ['name', 'title', 'orderIds', 'productIds'];

function formatDetail<Name extends keyof AuditDetails>(
  name: Name,
  value: AuditDetails[Name] | undefined,
): string {
  return value === undefined ? '' : FORMATTERS[name](value);
}

/** Returns the subject and, unless the entry lists its changes, a phrase for each recorded field of the request. */
export function describeAuditDetails(entry: AuditEntry): string[] {
  const details: Partial<AuditDetails> = entry.changes.length > 0 ? {} : entry.details;
  const governorate = GOVERNORATE_CHOICES.find(({ id }) => entry.path === `/operator/delivery-rates/${id}`);
  const names = (Object.keys(FORMATTERS) as (keyof AuditDetails)[]).filter(
    (name) => entry.subject === '' || !SUBJECT_DETAILS.includes(name),
  );
  return [
    governorate?.name ?? truncateText(entry.subject),
    ...names.map((name) => formatDetail(name, details[name])),
  ];
}
