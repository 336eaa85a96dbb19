import { Divider, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { formatCashAmount, formatUsd } from 'wislet-client/money';
import type { Order } from 'wislet-client/types';
import { FactList } from '../../components/FactList';
import { Notice } from '../../components/Notice';
import { OrderLineLabel } from './OrderLineLabel';

/** An order's lines by store, its totals and the cash to collect. */
export function OrderItems({ order }: { order: Order }): ReactElement {
  const storeNames = [...new Set(order.lines.map(({ storeName }) => storeName))];

  return (
    <>
      {storeNames.map((storeName) => (
        <Stack key={storeName} spacing={1.5}>
          <Typography variant="subtitle2" component="h3" color="textSecondary">
            <bdi>{storeName}</bdi>
          </Typography>
          {order.lines
            .filter((line) => line.storeName === storeName)
            .map((line) => (
              <Stack
                key={line.variantId}
                direction="row"
                spacing={2}
                sx={{ justifyContent: 'space-between', alignItems: 'center' }}
              >
                <OrderLineLabel line={line} />
                <Typography sx={{ whiteSpace: 'nowrap' }}>
                  <strong>{line.qty}</strong> × {formatUsd(line.unitPriceUsd)}
                </Typography>
              </Stack>
            ))}
        </Stack>
      ))}
      <Divider />
      <FactList
        align="right"
        facts={{
          Subtotal: formatUsd(order.subtotalUsd),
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
