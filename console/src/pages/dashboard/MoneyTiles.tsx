import type { ReactElement } from 'react';
import { addUsd, formatUsd } from 'wislet-client/money';
import type { Dashboard } from 'wislet-client/types';
import { CountTileGrid, FigureTile } from '../../components/CountTile';
import { formatLbp } from '../../domain/cash';
import { getListPath } from '../../domain/paths';

export function MoneyTiles({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { dailySales, openOrders, courierCash, refundsOwedUsd } = dashboard;
  const salesUsd = dailySales.reduce((sum, { revenueUsd }) => addUsd(sum, revenueUsd), 0);
  const openUsd = openOrders.reduce((sum, { totalUsd }) => addUsd(sum, totalUsd), 0);
  const unconfirmedUsd = openOrders.find(({ status }) => status === 'placed')?.totalUsd ?? 0;

  return (
    <CountTileGrid>
      <FigureTile
        figure={formatUsd(salesUsd)}
        label="Delivered sales"
        detail="Last 30 days"
        to={`/sales-report?from=${dailySales.at(0)?.date ?? ''}&to=${dailySales.at(-1)?.date ?? ''}`}
      />
      <FigureTile
        figure={formatUsd(addUsd(openUsd, -unconfirmedUsd))}
        label="Orders on their way"
        detail={`Plus ${formatUsd(unconfirmedUsd)} unconfirmed`}
        to={getListPath('orders', { status: 'on_the_way' })}
      />
      <FigureTile
        figure={formatUsd(courierCash.usd)}
        label="Cash with couriers"
        detail={`And ${formatLbp(courierCash.lbp)}`}
        to="/couriers"
      />
      <FigureTile
        figure={formatUsd(refundsOwedUsd)}
        label="Refunds owed"
        detail="For approved returns"
        to={getListPath('returns', { status: 'refund_owed' })}
      />
    </CountTileGrid>
  );
}
