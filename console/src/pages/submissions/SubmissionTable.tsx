import { Avatar, Link, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { formatUsd } from 'wislet-client/money';
import type { LocalizedText, OperatorProduct, OperatorVariant, ProductSubmission } from 'wislet-client/types';
import { CategoryName } from '../../components/CategoryName';
import { PlainTable } from '../../components/lists/PlainTable';
import type { Column } from '../../components/lists/RecordTable';
import { UserText } from '../../components/UserText';

interface ReviewedField {
  label: string;
  /** Two products have the same value if they have the same lines. */
  listLines: (product: OperatorProduct) => string[];
  renderLines?: (lines: string[]) => ReactNode;
}

function joinTranslations({ en, ar }: LocalizedText): string {
  return [en, ar].filter(Boolean).join(' / ');
}

function describeVariant({ options, sku, priceUsd, stock, weightGrams }: OperatorVariant): string {
  const facts = [
    formatUsd(priceUsd),
    `${stock} in stock`,
    weightGrams && `${weightGrams} g`,
    sku,
    ...Object.values(options),
  ];
  return facts.filter(Boolean).join(' · ');
}

function renderImages(urls: string[]): ReactElement {
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
      {urls.map((url, index) => (
        <Link key={url} href={url} target="_blank">
          <Avatar
            variant="rounded"
            src={`${url}?size=medium`}
            alt={`Photo ${index + 1}`}
            sx={{ width: 140, height: 140, '& img': { objectFit: 'contain' } }}
          />
        </Link>
      ))}
    </Stack>
  );
}

function renderText(lines: string[]): ReactElement {
  return (
    <Stack sx={{ alignItems: 'start' }}>
      <UserText text={lines.join('\n') || '—'} />
    </Stack>
  );
}

const FIELDS: ReviewedField[] = [
  { label: 'Photos', listLines: ({ images }) => images, renderLines: renderImages },
  { label: 'Title (English)', listLines: ({ title }) => [title.en] },
  { label: 'Title (Arabic)', listLines: ({ title }) => [title.ar] },
  {
    label: 'Category',
    listLines: ({ categoryId }) => [categoryId],
    renderLines: ([categoryId = '']) => <CategoryName categoryId={categoryId} />,
  },
  { label: 'Description (English)', listLines: ({ description }) => [description.en] },
  { label: 'Description (Arabic)', listLines: ({ description }) => [description.ar] },
  {
    label: 'Details',
    listLines: ({ attributes }) =>
      attributes.map(({ name, value }) => `${joinTranslations(name)}: ${joinTranslations(value)}`),
  },
  {
    label: 'Variants',
    listLines: ({ variants }) => variants.filter(({ active }) => active).map(describeVariant),
  },
  { label: 'For sale', listLines: ({ active }) => [active ? 'Yes' : 'No'] },
];

/** A new product's fields, or the changed ones with the old value beside the new. */
export function SubmissionTable({
  submission: { published, proposed },
}: {
  submission: ProductSubmission;
}): ReactElement {
  const fields = FIELDS.filter(
    ({ listLines }) => listLines(proposed).join('\n') !== (published ? listLines(published).join('\n') : ''),
  );
  const productsByLabel: Record<string, OperatorProduct> = published
    ? { Now: published, Proposed: proposed }
    : { Proposed: proposed };
  const columns: Column<ReviewedField>[] = [
    { label: 'Field', render: ({ label }) => label },
    ...Object.entries(productsByLabel).map(([label, product]) => ({
      label,
      render: ({ listLines, renderLines = renderText }: ReviewedField) => renderLines(listLines(product)),
    })),
  ];

  return <PlainTable items={fields} columns={columns} firstColumnWidth="170px" />;
}
