import { useState, type ReactNode } from 'react';
import { setProductsSale } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorProduct } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';

/** Explains why shoppers see another price than the form does. */
export function SaleNotice({ id, variants }: OperatorProduct): ReactNode {
  const [now] = useState(() => new Date().toISOString());
  const sales = variants.flatMap(({ sale }) =>
    sale !== null && (sale.endsAt === null || sale.endsAt > now) ? sale : [],
  );
  const [sale] = sales.toSorted((first, second) => first.priceUsd - second.priceUsd);
  if (sale === undefined) {
    return null;
  }

  const removeSale = (): Promise<string> =>
    setProductsSale({ body: { productIds: [id], sale: null } }).then(() => 'Sale removed.');
  return (
    <Notice
      tone="primary"
      action={<ActionButton label="Remove the sale" size="small" onClick={removeSale} />}
    >
      On sale at {formatUsd(sale.priceUsd)}
      {sales.some(({ priceUsd }) => priceUsd !== sale.priceUsd) && ' and up'}
      {sale.startsAt !== null && `, from ${formatDateTime(sale.startsAt)}`}
      {sale.endsAt !== null && ` until ${formatDateTime(sale.endsAt)}`}. The prices below are the regular
      ones.
    </Notice>
  );
}
