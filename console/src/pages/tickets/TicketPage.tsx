import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { formatUsd } from 'wislet-client/money';
import { formatDate, formatDateTime } from 'wislet-client/time';
import type { OperatorTicket } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { ItemLabel } from '../../components/ItemLabel';
import { NextRecordButton } from '../../components/NextRecordButton';
import { Page } from '../../components/Page';
import { RecordBoundary } from '../../components/RecordBoundary';
import { Section } from '../../components/Section';
import { formatShopperName, getPreferredText } from '../../domain/formats';
import { getOrderStatus, TICKET_STATUSES } from '../../domain/statuses';
import { OrderItems } from '../orders/OrderItems';
import { ShopperContact } from '../shoppers/ShopperContact';
import { TicketConversation } from './TicketConversation';
import { TicketStatusButton } from './TicketStatusButton';

function TicketDetails({ ticket }: { ticket: OperatorTicket }): ReactElement {
  const { shopper, order, product, status } = ticket;

  return (
    <Page
      hasBackLink
      title={formatShopperName(shopper)}
      subtitle={`Ticket opened ${formatDateTime(ticket.createdAt)}`}
      status={TICKET_STATUSES[status]}
      actions={
        <>
          {status !== 'open' && <NextRecordButton label="Next ticket" status="open" />}
          <TicketStatusButton ticket={ticket} />
        </>
      }
    >
      <Columns weights={[3, 2]}>
        <TicketConversation ticket={ticket} />
        <Stack spacing={2}>
          <Section title="Shopper" action={<Link to={`/shoppers/${shopper.id}`}>View account</Link>}>
            <ShopperContact {...shopper} />
          </Section>
          {product && (
            <Section title="Product" action={<Link to={`/products/${product.id}`}>View product</Link>}>
              <ItemLabel
                title={getPreferredText(product.title)}
                imageUrl={product.imageUrl}
                details={[product.store.name, product.active ? formatUsd(product.priceUsd) : 'Not for sale']}
              />
            </Section>
          )}
          {order && (
            <Section
              title={`Order ${order.number}`}
              hint={`${getOrderStatus(order.status, order.isLocal).label} · ordered ${formatDate(order.createdAt)}`}
              action={<Link to={`/orders/${order.id}`}>View order</Link>}
            >
              <OrderItems order={order} />
            </Section>
          )}
        </Stack>
      </Columns>
    </Page>
  );
}

export function TicketPage(): ReactElement {
  return <RecordBoundary<OperatorTicket>>{(ticket) => <TicketDetails ticket={ticket} />}</RecordBoundary>;
}
