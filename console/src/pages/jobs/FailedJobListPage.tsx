import { Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-admin';
import { dismissFailedJob, retryFailedJob } from 'wislet-client/api';
import { formatDateTime } from 'wislet-client/time';
import type { FailedJob } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { ItemLabel } from '../../components/ItemLabel';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { capitalizeText, truncateText } from '../../domain/formats';

const JOB_NAMES: Partial<Record<string, string>> = {
  send_delivery_sms: 'Delivery SMS',
  send_broadcast: 'Sending an offer or update',
  index_product_image: 'Adding an image to photo search',
  erase_account: 'Erasing a deleted account',
  vacuum_database: 'Compacting the database',
  apply_due_prices: 'Starting or ending a sale',
  reprice_store_products: 'Repricing a store',
  republish_store_products: "Updating a store's products",
};

function JobSubject({ order, store }: FailedJob): ReactNode {
  if (order !== null) {
    return <Link to={`/orders/${order.id}`}>{order.number}</Link>;
  }
  return store === null ? '–' : <Link to={`/stores/${store.id}`}>{store.name}</Link>;
}

function JobActions({ id }: FailedJob): ReactElement {
  return (
    <Stack direction="row" spacing={1} sx={{ justifyContent: 'end' }}>
      <DialogButton
        label="Dismiss"
        title="Dismiss this job?"
        message="It will not be tried again."
        variant="text"
        size="small"
        initialValues={{}}
        onSubmit={() => dismissFailedJob({ path: { id } }).then(() => 'Job dismissed.')}
      />
      <ActionButton
        label="Retry"
        size="small"
        onClick={() =>
          retryFailedJob({ path: { id } }).then(() => 'Queued again. It returns here if it keeps failing.')
        }
      />
    </Stack>
  );
}

const COLUMNS: Column<FailedJob>[] = [
  {
    label: 'Job',
    render: ({ type, failedAt }) => (
      <ItemLabel
        title={JOB_NAMES[type] ?? capitalizeText(type.replaceAll('_', ' '))}
        details={[formatDateTime(failedAt)]}
      />
    ),
  },
  {
    label: 'About',
    render: (job) => <JobSubject {...job} />,
  },
  { label: 'Last error', render: ({ error }) => capitalizeText(truncateText(error)) },
  { label: '', align: 'right', render: (job) => <JobActions {...job} /> },
];

export function FailedJobListPage(): ReactElement {
  return (
    <Page title="Failed jobs" subtitle="Background work that the server gave up on">
      <ResourceList emptyMessage="Nothing has failed.">
        <RecordTable columns={COLUMNS} />
      </ResourceList>
    </Page>
  );
}
