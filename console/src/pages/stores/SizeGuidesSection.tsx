import { Stack } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { deleteSizeGuide, getSizeCoverage, listSizeGuides } from 'wislet-client/api';
import { formatNumber } from 'wislet-client/numbers';
import type { SizeCoverage, SizeGuide } from 'wislet-client/types';
import { CategoryName } from '../../components/CategoryName';
import { DialogButton } from '../../components/DialogButton';
import { PlainTable } from '../../components/lists/PlainTable';
import type { Column } from '../../components/lists/RecordTable';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/formats';
import { AUDIENCE_NAMES, SizeGuideDialogButton } from './SizeGuideDialogButton';
import { StandardGuidesButton } from './StandardGuidesButton';

const MAX_GUIDE_COUNT = 100;

const COLUMNS: Column<SizeGuide>[] = [
  { label: 'Category', render: ({ categoryId }) => <CategoryName categoryId={categoryId} /> },
  { label: 'For', render: ({ audience }) => AUDIENCE_NAMES[audience] },
  {
    label: '',
    align: 'right',
    render: (guide) => (
      <>
        <SizeGuideDialogButton storeId={guide.storeId} guide={guide} />
        <DialogButton
          label="Delete"
          title="Delete this size guide?"
          message="Products that have their chart from it lose Find my size."
          variant="text"
          color="error"
          size="small"
          initialValues={{}}
          onSubmit={() => deleteSizeGuide({ path: { id: guide.id } }).then(() => 'Size guide deleted.')}
        />
      </>
    ),
  },
];

function CoverageNotice({ sizedProductCount, chartedProductCount, missingSizes }: SizeCoverage): ReactNode {
  return (
    sizedProductCount > 0 && (
      <Notice tone={chartedProductCount === 0 ? 'warning' : 'info'}>
        Find my size is on {formatNumber(chartedProductCount)} of{' '}
        {formatCount(sizedProductCount, 'sized product')}.
        {missingSizes.length > 0 && ` The others need a guide with sizes such as ${missingSizes.join(', ')}.`}
      </Notice>
    )
  );
}

export function SizeGuidesSection({ storeId }: { storeId: string }): ReactElement {
  const path = { id: storeId };
  const guidesQuery = useQuery({
    queryKey: ['size-guides', storeId],
    queryFn: async () => (await listSizeGuides({ query: { storeId, limit: MAX_GUIDE_COUNT } })).data.items,
  });
  const { data: coverage } = useQuery({
    queryKey: ['size-coverage', storeId],
    queryFn: async () => (await getSizeCoverage({ path })).data,
  });

  return (
    <Section
      title="Size guides"
      hint="Each gives a chart to the matching products that have none of their own"
    >
      {coverage && <CoverageNotice {...coverage} />}
      <QueryBoundary query={guidesQuery}>
        {(guides) =>
          guides.length > 0 && <PlainTable items={guides} columns={COLUMNS} firstColumnWidth="30%" />
        }
      </QueryBoundary>
      <Stack direction="row" spacing={1.5} sx={{ flexWrap: 'wrap' }}>
        <SizeGuideDialogButton storeId={storeId} />
        <StandardGuidesButton storeId={storeId} />
      </Stack>
    </Section>
  );
}
