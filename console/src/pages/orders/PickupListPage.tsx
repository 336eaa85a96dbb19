import { PrintOutlined } from '@mui/icons-material';
import { Button, Divider, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';
import type { SellerLine, StorePickup } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { PlainTable } from '../../components/lists/PlainTable';
import type { Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { OrderLineLabel } from './OrderLineLabel';
import { OrderLinks } from './OrderLinks';
import { PickupButton } from './PickupButton';

const COLUMNS: Column<SellerLine>[] = [
  { label: 'Item', render: (line) => <OrderLineLabel line={line} /> },
  {
    label: 'For order',
    render: ({ orderId, orderNumber }) => <OrderLinks orders={[{ id: orderId, number: orderNumber }]} />,
  },
  {
    label: 'Status',
    render: ({ status }) =>
      status === 'ready' ? (
        <StatusChip label="Ready" tone="primary" />
      ) : (
        <StatusChip label="Not ready yet" tone="warning" />
      ),
  },
  { label: 'Quantity', align: 'right', render: ({ quantity }) => <strong>{quantity}</strong> },
];

function PickupList(): ReactElement {
  const { data: pickups = [] } = useListContext<StorePickup>();

  return (
    <Stack divider={<Divider />}>
      {pickups.map((pickup) => (
        <Stack key={pickup.id} component="section" spacing={1.5} sx={{ padding: 2.5 }}>
          <Stack direction="row" spacing={2} sx={{ justifyContent: 'space-between', alignItems: 'center' }}>
            <ItemLabel
              title={pickup.storeName}
              to={`/stores/${pickup.id}`}
              details={[
                pickup.pickupPhone && formatInternationalPhone(pickup.pickupPhone),
                pickup.pickupAddress || 'No pickup address yet',
              ]}
            />
            <PickupButton variant="contained" storeName={pickup.storeName} lines={pickup.lines} />
          </Stack>
          <PlainTable items={pickup.lines} columns={COLUMNS} />
        </Stack>
      ))}
    </Stack>
  );
}

export function PickupListPage(): ReactElement {
  const printButton = (
    <Button variant="outlined" startIcon={<PrintOutlined />} onClick={() => window.print()}>
      Print
    </Button>
  );

  return (
    <Page
      title="Pickup list"
      subtitle="What to collect from each seller for the confirmed orders"
      actions={printButton}
    >
      <ResourceList emptyMessage="Nothing to collect. Sellers' items appear here when you confirm an order.">
        <PickupList />
      </ResourceList>
    </Page>
  );
}
