import { PrintOutlined } from '@mui/icons-material';
import { Button, Card } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getPurchaseList } from 'wislet-client/api';
import type { PurchaseLine, StorePurchases } from 'wislet-client/types';
import { FORM_QUERY_OPTIONS } from '../../api/queries';
import { DialogButton } from '../../components/DialogButton';
import { EmptyState } from '../../components/EmptyState';
import { PlainTable } from '../../components/lists/PlainTable';
import type { Column } from '../../components/lists/RecordTable';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/formats';
import { changeManyStatuses } from './changeManyStatuses';
import { OrderLineLabel } from './OrderLineLabel';
import { OrderLinks } from './OrderLinks';
import { PurchaseButton } from './PurchaseButton';

const COLUMNS: Column<PurchaseLine>[] = [
  { label: 'Item', render: (line) => <OrderLineLabel line={line} /> },
  { label: 'For orders', render: (line) => <OrderLinks orders={line.orders} /> },
  { label: 'Quantity', align: 'right', render: (line) => <strong>{line.quantity}</strong> },
];

function PurchaseActions({ stores }: { stores: StorePurchases[] }): ReactElement {
  const orders = stores.flatMap(({ lines }) => lines.flatMap((line) => line.orders));
  const orderIds = [...new Set(orders.filter(({ awaitsPickup }) => !awaitsPickup).map(({ id }) => id))];
  const pickupNote = orders.some(({ awaitsPickup }) => awaitsPickup)
    ? ' Orders that also wait for a pickup from a seller stay: use “Record purchase” for them.'
    : '';

  return (
    <>
      <Button variant="outlined" startIcon={<PrintOutlined />} onClick={() => window.print()}>
        Print
      </Button>
      {orderIds.length > 0 && (
        <DialogButton
          label={`Mark ${formatCount(orderIds.length, 'order')} as purchased`}
          title="Have you bought everything on this list?"
          message={`Each shopper is notified, and their order leaves the list. Costs are taken from the suppliers' prices, where known.${pickupNote}`}
          initialValues={{}}
          onSubmit={() =>
            changeManyStatuses({ orderIds, expectedStatus: 'confirmed', status: 'purchased_from_supplier' })
          }
        />
      )}
    </>
  );
}

export function PurchaseListPage(): ReactElement {
  // A refetch on window focus would add orders whose lines the operator has not purchased.
  const purchasesQuery = useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: ['purchase-list'],
    queryFn: async () => (await getPurchaseList()).data.items,
  });
  const { data: loadedStores = [] } = purchasesQuery;

  return (
    <Page
      title="Purchase list"
      subtitle="What to buy from each store for the confirmed orders"
      actions={loadedStores.length > 0 && <PurchaseActions stores={loadedStores} />}
    >
      <QueryBoundary query={purchasesQuery}>
        {(stores) =>
          stores.length === 0 ? (
            <Card>
              <EmptyState message="Nothing to buy. Items appear here when you confirm an order." />
            </Card>
          ) : (
            stores.map(({ storeId, storeName, lines }) => (
              <Section
                key={storeId}
                title={storeName}
                action={<PurchaseButton variant="contained" storeName={storeName} lines={lines} />}
              >
                <PlainTable items={lines} columns={COLUMNS} />
              </Section>
            ))
          )
        }
      </QueryBoundary>
    </Page>
  );
}
