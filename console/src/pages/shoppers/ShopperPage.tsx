import type { ReactElement } from 'react';
import { formatDate } from 'wislet-client/time';
import type { OperatorShopper } from 'wislet-client/types';
import { useRecordQuery } from '../../api/queries';
import { RecordTable } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { formatCount, formatShopperName } from '../../domain/formats';
import { getShopperStatus } from '../../domain/statuses';
import { ORDER_COLUMNS } from '../orders/orderColumns';
import { ShopperActions } from './ShopperActions';
import { ShopperContact } from './ShopperContact';

export function ShopperPage(): ReactElement {
  const shopperQuery = useRecordQuery<OperatorShopper>();

  return (
    <QueryBoundary query={shopperQuery}>
      {(shopper) => (
        <Page
          title={formatShopperName(shopper)}
          subtitle={`Joined ${formatDate(shopper.createdAt)}`}
          status={getShopperStatus(shopper)}
          actions={shopper.deletionRequestedAt === null && <ShopperActions shopper={shopper} />}
          hasBackLink
        >
          {shopper.failedDeliveryCount > 0 && (
            <Notice>
              Delivery failed for {shopper.failedDeliveryCount} of {formatCount(shopper.orderCount, 'order')}.
            </Notice>
          )}
          <Section title="Contact">
            <ShopperContact {...shopper} />
          </Section>
          <ResourceList
            resource="orders"
            filter={{ userId: shopper.id }}
            emptyMessage="This shopper has not ordered yet."
          >
            <RecordTable columns={ORDER_COLUMNS} hasRecordPage />
          </ResourceList>
        </Page>
      )}
    </QueryBoundary>
  );
}
