import { Divider, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { formatCashAmount, formatUsd } from 'wislet-client/money';
import type { Order, OrderLine } from 'wislet-client/types';
import { FactList } from '../../components/FactList';
import { Notice } from '../../components/Notice';
import { OrderLineLabel } from './OrderLineLabel';

const ROW_STYLES = { justifyContent: 'space-between', alignItems: 'center' };

interface OrderItemsProps<Line> {
  order: Omit<Order, 'lines'> & { lines: Line[] };
  renderStoreAction?: (storeName: string, lines: Line[]) => ReactNode;
  renderLineDetails?: (line: Line) => ReactNode;
}

/** An order's lines by store, its totals and the cash to collect. */
export function OrderItems<Line extends OrderLine>(props: OrderItemsProps<Line>): ReactElement {
  const { order, renderStoreAction, renderLineDetails } = props;
  const stores = [...new Set(order.lines.map(({ storeName }) => storeName))].map((name) => ({
    name,
    lines: order.lines.filter(({ storeName }) => storeName === name),
  }));

  return (
    <>
      {stores.map(({ name, lines }) => (
        <Stack key={name} role="group" aria-label={name} spacing={1.5}>
          <Stack direction="row" sx={ROW_STYLES}>
            <Typography variant="subtitle2" component="h3" color="textSecondary">
              <bdi>{name}</bdi>
            </Typography>
            {renderStoreAction?.(name, lines)}
          </Stack>
          {lines.map((line) => (
            <div key={line.id}>
              <Stack direction="row" spacing={2} sx={ROW_STYLES}>
                <OrderLineLabel line={line} />
                <Typography sx={{ whiteSpace: 'nowrap' }}>
                  <strong>{line.qty}</strong> × {formatUsd(line.unitPriceUsd)}
                </Typography>
              </Stack>
              {renderLineDetails?.(line)}
            </div>
          ))}
        </Stack>
      ))}
      <Divider />
      <FactList
        align="right"
        facts={{
          Subtotal: formatUsd(order.subtotalUsd),
          [order.exchangedReturnId === null ? `Coupon ${order.couponCode ?? ''}` : 'Exchange, already paid']:
            order.discountUsd > 0 ? formatUsd(-order.discountUsd) : null,
          Delivery: formatUsd(order.deliveryUsd),
          Total: <strong>{formatUsd(order.totalUsd)}</strong>,
        }}
      />
      {order.invoice.isVoid ? (
        <Notice tone="info">The invoice is void. There is no cash to collect.</Notice>
      ) : (
        <Notice tone="primary">
          Cash at the door: <strong>{formatCashAmount(order.cashDue)}</strong>
        </Notice>
      )}
    </>
  );
}
