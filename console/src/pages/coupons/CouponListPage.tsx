import type { ReactElement } from 'react';
import { formatUsd } from 'wislet-client/money';
import { formatNumber } from 'wislet-client/numbers';
import { formatDate } from 'wislet-client/time';
import type { Coupon } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { RecordTable, type Column } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { SearchFilter } from '../../components/lists/SearchFilter';
import { Page } from '../../components/Page';
import { StatusChip } from '../../components/StatusChip';
import { EditCouponButton, NewCouponButton } from './couponButtons';
import { COUPON_STATUSES, describeBenefit } from './couponTexts';

const COLUMNS: Column<Coupon>[] = [
  { label: 'Code', render: ({ code }) => <ItemLabel title={code} /> },
  {
    label: 'Discount',
    render: (coupon) => (
      <ItemLabel
        title={describeBenefit(coupon)}
        details={[
          coupon.storeName,
          coupon.minSubtotalUsd ? `From ${formatUsd(coupon.minSubtotalUsd)}` : null,
        ]}
      />
    ),
  },
  {
    label: 'Dates',
    render: ({ startsAt, endsAt }) =>
      endsAt ? `${formatDate(startsAt)} to ${formatDate(endsAt)}` : `From ${formatDate(startsAt)}`,
  },
  {
    label: 'Uses',
    align: 'right',
    render: ({ useCount, maxUseCount }) =>
      formatNumber(useCount) + (maxUseCount ? ` of ${formatNumber(maxUseCount)}` : ''),
  },
  {
    label: 'Status',
    render: ({ status, active }) => (
      <StatusChip {...COUPON_STATUSES[status]} {...(!active && { label: 'Off' })} />
    ),
  },
  { label: '', align: 'right', render: (coupon) => <EditCouponButton {...coupon} /> },
];

export function CouponListPage(): ReactElement {
  return (
    <Page
      title="Coupons"
      subtitle="The shop pays for every discount, also on a seller's products."
      actions={<NewCouponButton />}
    >
      <ResourceList
        filterInputs={<SearchFilter label="Code" />}
        emptyMessage="Create a coupon, then send it in an offer."
      >
        <RecordTable columns={COLUMNS} />
      </ResourceList>
    </Page>
  );
}
