import { Link, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { formatDate } from 'wislet-client/time';
import type { OperatorShopper } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { RecordTable } from '../../components/lists/RecordTable';
import { ResourceList } from '../../components/lists/ResourceList';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RecordBoundary } from '../../components/RecordBoundary';
import { Section } from '../../components/Section';
import { formatCount, formatShopperName } from '../../domain/formats';
import { getShopperStatus } from '../../domain/statuses';
import { NotesSection } from '../notes/NotesSection';
import { ORDER_COLUMNS } from '../orders/orderColumns';
import { OrderLimitSection } from './OrderLimitSection';
import { LoadedPhoneHistoryRow } from './PhoneHistoryRow';
import { ShopperActions } from './ShopperActions';
import { ShopperContact } from './ShopperContact';

function AccountHistory({
  createdAt,
  acceptedTermsVersion: version,
  termsAcceptedAt,
}: OperatorShopper): ReactElement {
  return (
    <>
      Joined {formatDate(createdAt)}
      {version !== null && termsAcceptedAt !== null && (
        <>
          {' · Accepted '}
          <Link href={`/terms?version=${version}`} target="_blank">
            version {version} of the terms
          </Link>
          {` on ${formatDate(termsAcceptedAt)}`}
        </>
      )}
    </>
  );
}

export function ShopperPage(): ReactElement {
  return (
    <RecordBoundary<OperatorShopper>>
      {(shopper) => (
        <Page
          title={formatShopperName(shopper)}
          subtitle={<AccountHistory {...shopper} />}
          status={getShopperStatus(shopper)}
          actions={shopper.deletionRequestedAt === null && <ShopperActions shopper={shopper} />}
          hasBackLink
        >
          {shopper.failedDeliveryCount > 0 && (
            <Notice>
              Delivery failed for {shopper.failedDeliveryCount} of {formatCount(shopper.orderCount, 'order')}.
            </Notice>
          )}
          <Columns>
            <Stack spacing={2}>
              <Section title="Contact">
                <ShopperContact {...shopper} />
                {shopper.phone !== null && <LoadedPhoneHistoryRow phone={shopper.phone} />}
              </Section>
              <OrderLimitSection shopper={shopper} />
            </Stack>
            <NotesSection subject="shopper" id={shopper.id} />
          </Columns>
          <ResourceList
            resource="orders"
            filter={{ userId: shopper.id }}
            emptyMessage="This shopper has not ordered yet."
          >
            <RecordTable columns={ORDER_COLUMNS} hasRecordPage />
          </ResourceList>
        </Page>
      )}
    </RecordBoundary>
  );
}
