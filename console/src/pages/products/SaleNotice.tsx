import { useState, type ReactElement } from 'react';
import { setProductsSale } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import { formatDate } from 'wislet-client/time';
import type { OperatorProduct, OperatorVariant } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';

type Sale = OperatorVariant['sale'];

/** Returns undefined if every sale has ended by now. */
function describeSales(variantSales: Sale[], now: string): string | undefined {
  const sales = variantSales.flatMap((sale) =>
    sale !== null && (sale.endsAt === null || sale.endsAt > now) ? sale : [],
  );
  const [sale] = sales.toSorted((first, second) => first.priceUsd - second.priceUsd);
  return (
    sale &&
    [
      formatUsd(sale.priceUsd),
      sales.some(({ priceUsd }) => priceUsd !== sale.priceUsd) && 'and up',
      sale.startsAt !== null && `from ${formatDate(sale.startsAt)}`,
      // endsAt is the first instant after the sale.
      sale.endsAt !== null && `through ${formatDate(new Date(Date.parse(sale.endsAt) - 1).toISOString())}`,
    ]
      .filter(Boolean)
      .join(' ')
  );
}

/** Explains why shoppers see another price than the form does. */
export function SaleNotice({ id, variants }: OperatorProduct): ReactElement {
  const [now] = useState(() => new Date().toISOString());
  const ownSale = describeSales(
    variants.map(({ sale }) => sale),
    now,
  );
  const supplierSale = describeSales(
    variants.map((variant) => variant.supplierSale),
    now,
  );
  const removeSale = (): Promise<string> =>
    setProductsSale({ body: { productIds: [id], sale: null } }).then(() => 'Sale removed.');

  return (
    <>
      {ownSale && (
        <Notice
          tone="primary"
          action={<ActionButton label="Remove the sale" size="small" onClick={removeSale} />}
        >
          On sale at {ownSale}. The prices below are the regular ones.
        </Notice>
      )}
      {supplierSale && (
        <Notice tone="primary">
          The supplier has it on sale at {supplierSale}. Setting your own price below ends that.
        </Notice>
      )}
    </>
  );
}
