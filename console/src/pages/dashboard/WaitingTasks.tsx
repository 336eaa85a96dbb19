import { Card, ListItemButton, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { LinkBase } from 'react-admin';
import { formatNumber } from 'wislet-client/numbers';
import type { Dashboard } from 'wislet-client/types';
import { getListPath } from '../../domain/paths';

type Task = [countName: Extract<keyof Dashboard, `${string}Count`>, label: string, path: string];

// The most urgent first.
const TASKS: Task[] = [
  ['lateOrderCount', 'Late orders', getListPath('orders', { attention: 'late' })],
  ['rebookOrderCount', 'Attempts to rebook', getListPath('orders', { attention: 'rebook' })],
  ['restockOrderCount', 'Failed deliveries to restock', getListPath('orders', { attention: 'restock' })],
  ['readyPickupCount', 'Items ready for pickup', '/pickup-list'],
  ['requestedReturnCount', 'Returns to review', getListPath('returns', { status: 'requested' })],
  ['approvedReturnCount', 'Returns to collect', getListPath('returns', { status: 'approved' })],
  ['receivedReturnCount', 'Returns to complete', getListPath('returns', { status: 'received' })],
  ['openTicketCount', 'Support tickets to answer', getListPath('tickets', { status: 'open' })],
  ['failedJobCount', 'Failed jobs to retry', '/failed-jobs'],
  ['moderationCaseCount', 'Content to moderate', '/moderation'],
  ['openProductRequestCount', 'Product requests to answer', '/product-requests'],
  [
    'activeApplicationCount',
    'Applications to review',
    getListPath('seller-applications', { status: 'undecided' }),
  ],
  ['productSubmissionCount', 'Seller products to approve', '/product-submissions'],
  ['pendingDeletionCount', 'Accounts being deleted', '/pending-deletions'],
  [
    'missingTranslationCount',
    'Products without a translation',
    getListPath('products', { issue: 'missing_translation' }),
  ],
  ['missingImageCount', 'Products without an image', getListPath('products', { issue: 'missing_image' })],
  ['failedImageCount', 'Products with a failed download', getListPath('products', { issue: 'failed_image' })],
];

/** Lists only the queues that hold something. */
export function WaitingTasks({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const tasks = TASKS.filter(([countName]) => dashboard[countName] > 0);

  return (
    <>
      <Typography variant="h2">Also waiting</Typography>
      {tasks.length === 0 ? (
        <Typography color="textSecondary">Nothing else needs you.</Typography>
      ) : (
        <Card
          sx={{
            columnWidth: 280,
            columnRule: '1px solid',
            columnRuleColor: ({ palette }) => palette.divider,
            padding: 1,
          }}
        >
          {tasks.map(([countName, label, path]) => (
            <ListItemButton
              key={countName}
              component={LinkBase}
              to={path}
              dense
              sx={{ gap: 1.5, justifyContent: 'space-between', borderRadius: 1, breakInside: 'avoid' }}
            >
              <Typography variant="body2" component="span">
                {label}
              </Typography>{' '}
              <Typography variant="h2" component="span">
                {formatNumber(dashboard[countName])}
              </Typography>
            </ListItemButton>
          ))}
        </Card>
      )}
    </>
  );
}
