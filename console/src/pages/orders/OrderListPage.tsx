import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { DateInput, SelectInput, useListFilterContext } from 'react-admin';
import type { OperatorOrder, OrderAttention } from 'wislet-client/types';
import { useCouriersQuery, useDashboardQuery } from '../../api/queries';
import { FilterTabs } from '../../components/lists/FilterTabs';
import { RecordTable } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { SearchFilter } from '../../components/lists/SearchFilter';
import { SelectionBar } from '../../components/lists/SelectionBar';
import { Page } from '../../components/Page';
import { formatCount } from '../../domain/formats';
import { GOVERNORATE_CHOICES } from '../../domain/governorates';
import { ORDER_STATUSES } from '../../domain/statuses';
import { changeManyStatuses } from './changeManyStatuses';
import { CourierSheetButton } from './CourierSheetButton';
import { ORDER_COLUMNS } from './orderColumns';
import { StatusButtons } from './StatusButtons';

const ATTENTION_CHOICES: { id: OrderAttention; name: string }[] = [
  { id: 'late', name: 'Late' },
  { id: 'rebook', name: 'To rebook' },
  { id: 'restock', name: 'To restock' },
];

/** The dashboard opens on_the_way. Its tab shows only then, because with it the tabs overflow a laptop's screen. */
function OrderTabs(): ReactElement {
  const filterValues = useListFilterContext().filterValues as { status?: string };
  const openOrders = useDashboardQuery().data?.openOrders ?? [];
  const counts = Object.fromEntries(openOrders.map(({ status, orderCount }) => [status, orderCount]));
  const choices = {
    ...(filterValues.status === 'on_the_way' && { on_the_way: { label: 'On their way' } }),
    ...ORDER_STATUSES,
  };

  return <FilterTabs source="status" choices={choices} counts={counts} />;
}

function OrderFilters(): ReactElement {
  const filterValues = useListFilterContext().filterValues as object;
  const { data: couriers = [] } = useCouriersQuery();

  return (
    <>
      <SearchFilter label="Number, name or phone" />
      <SelectInput
        source="governorate"
        label="Governorate"
        choices={GOVERNORATE_CHOICES}
        emptyText="All"
        helperText={false}
      />
      <SelectInput
        source="attention"
        label="Needs action"
        choices={ATTENTION_CHOICES}
        emptyText="All"
        helperText={false}
      />
      <SelectInput
        source="courierId"
        label="Courier"
        choices={couriers}
        translateChoice={false}
        emptyText="All"
        helperText={false}
      />
      <DateInput source="fromDate" label="From" helperText={false} />
      <DateInput source="toDate" label="To" helperText={false} />
      <div>
        <CourierSheetButton query={filterValues} />
      </div>
    </>
  );
}

function renderSelectionActions(orders: OperatorOrder[], clearSelection: () => void): ReactElement {
  const orderIds = orders.map(({ id }) => id);
  const [firstOrder] = orders;

  return (
    <>
      <CourierSheetButton query={{ orderIds: orderIds.join(',') }} />
      {firstOrder && orders.every(({ status }) => status === firstOrder.status) ? (
        <StatusButtons
          subject={formatCount(orders.length, 'order')}
          nextStatuses={firstOrder.nextStatuses.filter((status) =>
            orders.every(({ nextStatuses }) => nextStatuses.includes(status)),
          )}
          isLocal={orders.every(({ isLocal }) => isLocal)}
          onChange={async (change) => {
            const message = await changeManyStatuses({
              orderIds,
              expectedStatus: firstOrder.status,
              ...change,
            });
            clearSelection();
            return message;
          }}
        />
      ) : (
        <Typography color="textSecondary">To change status, select orders that have the same one.</Typography>
      )}
    </>
  );
}

export function OrderListPage(): ReactElement {
  return (
    <Page title="Orders">
      <ResourceList
        tabs={<OrderTabs />}
        filterInputs={<OrderFilters />}
        emptyMessage="Orders appear here as shoppers place them."
      >
        <RecordTable
          columns={ORDER_COLUMNS}
          hasRecordPage
          selectionBar={<SelectionBar>{renderSelectionActions}</SelectionBar>}
        />
      </ResourceList>
    </Page>
  );
}
