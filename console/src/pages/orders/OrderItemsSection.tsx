import type { ReactElement, ReactNode } from 'react';
import type { OperatorOrder, OperatorOrderLine, PurchaseLine } from 'wislet-client/types';
import { Section } from '../../components/Section';
import { LinePurchase } from './LinePurchase';
import { OrderItems } from './OrderItems';
import { PickupButton } from './PickupButton';
import { PurchaseButton } from './PurchaseButton';

function createPurchaseLine({ id, number }: OperatorOrder, line: OperatorOrderLine): PurchaseLine {
  return { ...line, quantity: line.qty, orders: [{ id, number, lineId: line.id, quantity: line.qty }] };
}

export function OrderItemsSection({ order }: { order: OperatorOrder }): ReactElement {
  function renderPurchaseButton(storeName: string, storeLines: OperatorOrderLine[]): ReactNode {
    const lines = storeLines.filter(({ purchase }) => purchase === null);
    if (!order.actions.includes('purchase_lines') || lines.length === 0) {
      return null;
    }
    if (lines.some(({ sellerEarningsUsd }) => sellerEarningsUsd !== null)) {
      const pickupFields = { orderNumber: order.number, status: 'ready' } as const;
      return (
        <PickupButton
          variant="text"
          storeName={storeName}
          lines={lines.map((line) => ({ ...line, ...pickupFields, quantity: line.qty }))}
        />
      );
    }
    return (
      <PurchaseButton
        variant="text"
        storeName={storeName}
        lines={lines.map((line) => createPurchaseLine(order, line))}
      />
    );
  }

  return (
    <Section title="Items">
      <OrderItems
        order={order}
        renderStoreAction={renderPurchaseButton}
        renderLineDetails={(line) => <LinePurchase order={order} line={line} />}
      />
    </Section>
  );
}
