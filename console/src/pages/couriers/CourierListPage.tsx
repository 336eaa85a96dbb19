import type { ReactElement } from 'react';
import { formatCashAmount } from 'wislet-client/money';
import { formatNumber } from 'wislet-client/numbers';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';
import type { CourierAccount } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { describeShortfall } from '../../domain/cash';
import { CourierDialogButton } from './CourierDialogButton';

const COLUMNS: Column<CourierAccount>[] = [
  {
    label: 'Courier',
    render: ({ id, name, phone, active, isUnnamed }) => (
      <ItemLabel
        title={name}
        to={`/couriers/${id}`}
        details={[
          phone && formatInternationalPhone(phone),
          isUnnamed ? 'Orders sent out without a courier' : null,
          active ? null : 'Takes no orders',
        ]}
      />
    ),
  },
  { label: 'Out for delivery', align: 'right', render: ({ outOrderCount }) => formatNumber(outOrderCount) },
  { label: 'Orders to settle', align: 'right', render: ({ heldOrderCount }) => formatNumber(heldOrderCount) },
  {
    label: 'Cash held',
    align: 'right',
    render: ({ heldCash }) => <strong>{formatCashAmount(heldCash)}</strong>,
  },
  {
    label: 'From earlier settlements',
    align: 'right',
    render: ({ shortfall }) => describeShortfall(shortfall) || 'Even',
  },
];

export function CourierListPage(): ReactElement {
  return (
    <Page title="Couriers" actions={<CourierDialogButton />}>
      <ResourceList emptyMessage="Add the people and companies who deliver for you.">
        <RecordTable columns={COLUMNS} hasRecordPage />
      </ResourceList>
    </Page>
  );
}
