import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import type { Order } from 'wislet-client/types';

export function OrderLinks({ orders }: { orders: Pick<Order, 'id' | 'number'>[] }): ReactElement {
  return (
    <Stack direction="row" sx={{ flexWrap: 'wrap', columnGap: 1.5, maxWidth: 400 }}>
      {orders.map(({ id, number }) => (
        <Link key={id} to={`/orders/${id}`}>
          {number}
        </Link>
      ))}
    </Stack>
  );
}
