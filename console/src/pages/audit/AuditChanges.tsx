import { Box, Button, Typography } from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import { formatUsd } from 'wislet-client/money';
import type { AuditChange, PriceRounding } from 'wislet-client/types';
import { CategoryName } from '../../components/CategoryName';
import { getCountryName } from '../../domain/countries';
import { capitalizeText, formatCount } from '../../domain/formats';
import { PRICE_ROUNDING_NAMES } from '../../domain/supplierFields';

const COLLAPSED_CHANGE_COUNT = 4;

/** The fields whose name does not read as its label. */
const LABELS_BY_FIELD: Partial<Record<string, string>> = {
  androidFingerprints: 'Android signing certificates',
  appleTeamId: 'Apple team ID',
  appStoreUrl: 'App Store link',
  available: 'Delivery',
  baseUsd: 'Base charge',
  businessName: 'Legal name',
  categoryId: 'Category',
  compareAtPriceUsd: '“Was” price',
  dailySmsCodeLimit: 'SMS codes per day',
  isBlocked: 'Block',
  isLocal: 'Local business',
  isPaused: 'Pause',
  lbpPerUsd: 'LBP per $1',
  logoUrl: 'Logo',
  maxLeadTimeDays: 'Longest lead time',
  maxOpenOrderValueUsd: 'Limit on open orders',
  maxPlacedOrderCount: 'Unconfirmed orders per shopper',
  maxUnverifiedOrderCount: 'Unverified orders waiting',
  maxUnverifiedOrderValueUsd: 'Verify the phone above',
  minAppVersion: 'Minimum app version',
  minLeadTimeDays: 'Shortest lead time',
  playStoreUrl: 'Google Play link',
  sizeSupported: 'Find my size',
  sku: 'SKU',
  unverifiedOrderExpiryDays: 'Days until an unverified order is cancelled',
  vatNumber: 'VAT number',
  vatRatePercent: 'VAT rate (%)',
  weightGrams: 'Weight (g)',
};

function getFieldLabel(field: string): string {
  const words = field
    .replace(/^options\.|(Usd|Cm)$/g, '')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/\.en$/, ' in English')
    .replace(/\.ar$/, ' in Arabic');
  return LABELS_BY_FIELD[field] ?? capitalizeText(words);
}

function renderValue(field: string, value: unknown): ReactNode {
  if (typeof value === 'boolean') {
    return value ? 'on' : 'off';
  }
  if (typeof value === 'number') {
    return field.endsWith('Usd') && field !== 'lbpPerUsd'
      ? formatUsd(value)
      : value.toLocaleString('en-US', { maximumFractionDigits: 10 });
  }
  if (typeof value !== 'string' || value === '') {
    return 'empty';
  }
  if (field === 'categoryId') {
    return <CategoryName categoryId={value} />;
  }
  if (field === 'priceRounding') {
    return PRICE_ROUNDING_NAMES[value as PriceRounding];
  }
  return field === 'country' ? getCountryName(value) : value;
}

function ChangeLine({ part, field, from, to }: AuditChange): ReactElement {
  return (
    <Typography variant="body2" color="textSecondary">
      {part !== null && (
        <>
          <bdi>{part}</bdi> ·{' '}
        </>
      )}
      <bdi>{getFieldLabel(field)}</bdi>
      {to === undefined || field === 'logoUrl' ? (
        ' changed'
      ) : (
        <>
          : <bdi>{renderValue(field, from)}</bdi> →{' '}
          <Box component="bdi" sx={{ color: 'text.primary' }}>
            {renderValue(field, to)}
          </Box>
        </>
      )}
    </Typography>
  );
}

export function AuditChanges({ changes }: { changes: AuditChange[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_CHANGE_COUNT);

  return (
    // An Arabic value that wrapped in the middle of a line would be read out of order.
    <Box sx={{ maxWidth: 480, overflowWrap: 'anywhere', '& bdi': { display: 'inline-block' } }}>
      {shownChanges.map((change, index) => (
        <ChangeLine key={index} {...change} />
      ))}
      {shownChanges.length < changes.length && (
        <Button size="small" onClick={() => setIsExpanded(true)} sx={{ marginInline: '-5px' }}>
          Show {formatCount(changes.length - shownChanges.length, 'more change')}
        </Button>
      )}
    </Box>
  );
}
