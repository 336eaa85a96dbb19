import { Box, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { formatUsd } from 'wislet-client/money';
import { formatNumber } from 'wislet-client/numbers';
import type { CatalogImport, ImportReport } from 'wislet-client/types';
import { CategoryName } from '../../components/CategoryName';
import { Columns } from '../../components/Columns';
import { FactList } from '../../components/FactList';
import { PlainTable } from '../../components/lists/PlainTable';
import type { Column } from '../../components/lists/RecordTable';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/formats';
import { PRICE_ROUNDING_NAMES } from '../../domain/supplierFields';
import { ImportChangeSections } from './ImportChangeSections';

const FORMAT_NAMES: Record<ImportReport['format'], string> = {
  shopify: 'Shopify',
  woocommerce: 'WooCommerce',
  feed: 'Product feed',
  sheet: 'Plain sheet',
  wislet: 'Wislet export',
};

/** Returns `2–4, 9` for rows 2, 3, 4 and 9. */
function formatRowRanges(rowNumbers: number[]): string {
  const starts = rowNumbers.filter((rowNumber, index) => rowNumbers[index - 1] !== rowNumber - 1);
  const ends = rowNumbers.filter((rowNumber, index) => rowNumbers[index + 1] !== rowNumber + 1);
  return starts.map((start, index) => [...new Set([start, ends[index]])].join('–')).join(', ');
}

const SAMPLE_COLUMNS: Column<ImportReport['sampleProducts'][number]>[] = [
  { label: 'Product', render: ({ title }) => <bdi>{title}</bdi> },
  { label: 'Category', render: ({ categoryId }) => <CategoryName categoryId={categoryId} /> },
  { label: 'Variants', align: 'right', render: ({ variantCount }) => variantCount },
  { label: 'Price', align: 'right', render: ({ priceUsd }) => <strong>{formatUsd(priceUsd)}</strong> },
];

const SKIPPED_COLUMNS: Column<ImportReport['skippedRows'][number]>[] = [
  {
    label: 'Cause',
    render: ({ cause, rowNumbers }) => `${cause} (${formatCount(rowNumbers.length, 'row')})`,
  },
  {
    label: 'Row numbers',
    render: ({ rowNumbers }) => (
      <Box sx={{ maxHeight: 160, overflowY: 'auto' }}>{formatRowRanges(rowNumbers)}</Box>
    ),
  },
];

export function ImportReportSections({
  report,
  options,
}: Pick<CatalogImport, 'report' | 'options'>): ReactElement {
  return (
    <Columns weights={[2, 1]}>
      <Stack spacing={2}>
        <ImportChangeSections {...report} />
        {report.sampleProducts.length > 0 && (
          <Section title="First products" hint="With the prices that shoppers pay">
            <PlainTable items={report.sampleProducts} columns={SAMPLE_COLUMNS} />
          </Section>
        )}
        {report.skippedRows.length > 0 && (
          <Section title="Skipped rows" hint="These are not offered for sale">
            <PlainTable items={report.skippedRows} columns={SKIPPED_COLUMNS} />
          </Section>
        )}
      </Stack>
      <Stack spacing={2}>
        <Section title="File">
          <FactList
            align="right"
            facts={{
              Format: FORMAT_NAMES[report.format],
              Rows: formatNumber(report.rowCount),
              'Products for sale': `${formatNumber(report.sellableProductCount)} of ${formatNumber(report.productCount)}`,
              'Variants for sale': formatNumber(report.sellableVariantCount),
              'Price multiplier': `× ${options.priceMultiplier}`,
              Rounding: PRICE_ROUNDING_NAMES[options.priceRounding],
              'Default stock': formatNumber(options.defaultStock),
            }}
          />
        </Section>
        {report.missingProductCount > 0 && (
          <Section
            title="Not in this file"
            hint={`${formatCount(report.missingProductCount, 'product')} of the store`}
          >
            <Box
              component="ul"
              sx={{ margin: 0, paddingInlineStart: 2.5, maxHeight: 240, overflowY: 'auto' }}
            >
              {report.missingProductTitles.map((title, index) => (
                <li key={index}>
                  <bdi>{title}</bdi>
                </li>
              ))}
            </Box>
          </Section>
        )}
      </Stack>
    </Columns>
  );
}
