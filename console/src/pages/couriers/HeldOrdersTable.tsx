import { Button, Checkbox, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { formatCashAmount } from 'wislet-client/money';
import { formatDateTime } from 'wislet-client/time';
import type { HeldOrder } from 'wislet-client/types';
import { EmptyState } from '../../components/EmptyState';
import { ItemLabel } from '../../components/ItemLabel';
import { PlainTable } from '../../components/lists/PlainTable';
import type { Column } from '../../components/lists/RecordTable';
import { Section } from '../../components/Section';

interface HeldOrdersTableProps {
  orders: HeldOrder[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function HeldOrdersTable({ orders, selectedIds, onChange }: HeldOrdersTableProps): ReactElement {
  const isAllSelected = selectedIds.length === orders.length;
  const columns: Column<HeldOrder>[] = [
    {
      label: 'Order',
      render: ({ id, number, recipientName, city }) => (
        <Stack direction="row" sx={{ alignItems: 'center' }}>
          <Checkbox
            checked={selectedIds.includes(id)}
            onChange={(_event, isChecked) =>
              onChange(isChecked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id))
            }
            slotProps={{ input: { 'aria-label': number } }}
          />
          <ItemLabel title={number} to={`/orders/${id}`} details={[recipientName, city]} />
        </Stack>
      ),
    },
    { label: 'Delivered', render: ({ deliveredAt }) => formatDateTime(deliveredAt) },
    { label: 'Cash', align: 'right', render: ({ cash }) => formatCashAmount(cash) },
  ];
  const selectAllButton = orders.length > 1 && (
    <Button size="small" onClick={() => onChange(isAllSelected ? [] : orders.map(({ id }) => id))}>
      {isAllSelected ? 'Select none' : 'Select all'}
    </Button>
  );

  return (
    <Section title="Delivered orders to settle" action={selectAllButton}>
      {orders.length === 0 ? (
        <EmptyState message="Every delivered order is settled." />
      ) : (
        <PlainTable items={orders} columns={columns} firstColumnWidth="40%" />
      )}
    </Section>
  );
}
