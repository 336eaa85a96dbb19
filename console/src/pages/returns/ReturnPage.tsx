import { Divider, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { formatUsd } from 'wislet-client/money';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorReturn, ReturnLine } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { FactList } from '../../components/FactList';
import { ItemLabel } from '../../components/ItemLabel';
import { Page } from '../../components/Page';
import { PrivatePhoto } from '../../components/PrivatePhoto';
import { RecordBoundary } from '../../components/RecordBoundary';
import { Section } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { describeRemedy, RETURN_REASON_NAMES, RETURN_STATUSES } from '../../domain/returns';
import { AddressFacts } from '../orders/OrderAddress';
import { OrderLineLabel } from '../orders/OrderLineLabel';
import { RefundSection } from './RefundSection';
import { ReturnActions } from './ReturnActions';

function describeLineRemedy({ variantId, paidUsd, exchange }: ReturnLine): string {
  if (exchange === null) {
    return formatUsd(paidUsd);
  }
  return exchange.variantId === variantId
    ? 'replace'
    : `exchange for ${Object.values(exchange.options).join(', ')}`;
}

function ReturnItems({ orderReturn }: { orderReturn: OperatorReturn }): ReactElement {
  const { lines, deliveryRefundUsd, exchangeOrder, timeline, isRestocked } = orderReturn;
  const stockOutcome = isRestocked ? 'Restocked' : 'Written off';

  return (
    <Section title="Items">
      {lines.map((line) => (
        <Stack
          key={line.lineId}
          direction="row"
          spacing={2}
          sx={{ justifyContent: 'space-between', alignItems: 'center' }}
        >
          <OrderLineLabel line={line} />
          <Typography align="right">
            <strong>{line.quantity}</strong> · <bdi>{describeLineRemedy(line)}</bdi>
          </Typography>
        </Stack>
      ))}
      <Divider />
      <FactList
        align="right"
        facts={{
          Delivery: deliveryRefundUsd > 0 ? formatUsd(deliveryRefundUsd) : null,
          Outcome: <strong>{describeRemedy(orderReturn)}</strong>,
          'Replacement order': exchangeOrder ? (
            <Link to={`/orders/${exchangeOrder.id}`}>{exchangeOrder.number}</Link>
          ) : null,
          Stock: timeline.some(({ status }) => status === 'received') ? stockOutcome : null,
        }}
      />
    </Section>
  );
}

function ReturnDetails({ orderReturn }: { orderReturn: OperatorReturn }): ReactElement {
  const { note, photos, timeline } = orderReturn;

  return (
    <Page
      hasBackLink
      title={`Return ${orderReturn.number}`}
      status={RETURN_STATUSES[orderReturn.status]}
      subtitle={<Link to={`/orders/${orderReturn.orderId}`}>Order {orderReturn.orderNumber}</Link>}
      actions={<ReturnActions orderReturn={orderReturn} />}
    >
      <Columns weights={[3, 2]}>
        <Stack spacing={2}>
          <Section title={RETURN_REASON_NAMES[orderReturn.reason]} hint="The shopper's reason">
            {note !== '' && <UserText text={note} />}
            {photos.length > 0 && (
              <Stack direction="row" spacing={1}>
                {photos.map((url) => (
                  <PrivatePhoto key={url} url={url} />
                ))}
              </Stack>
            )}
          </Section>
          <ReturnItems orderReturn={orderReturn} />
          {orderReturn.payments.length > 0 && <RefundSection orderReturn={orderReturn} />}
        </Stack>
        <Stack spacing={2}>
          <Section title="Collect from">
            <AddressFacts {...orderReturn} />
          </Section>
          <Section title="Timeline" hint="The shopper sees it too">
            {timeline.map((step, index) => (
              <ItemLabel
                key={index}
                title={RETURN_STATUSES[step.status].label}
                details={[formatDateTime(step.at), step.reason?.en ?? null, step.note]}
              />
            ))}
          </Section>
        </Stack>
      </Columns>
    </Page>
  );
}

export function ReturnPage(): ReactElement {
  return (
    <RecordBoundary<OperatorReturn>>
      {(orderReturn) => <ReturnDetails orderReturn={orderReturn} />}
    </RecordBoundary>
  );
}
