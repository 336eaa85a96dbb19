import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { cancelOrderLines, previewLineCancellation } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import type { LineCancellation, OperatorOrder } from 'wislet-client/types';
import { RequestError } from '../../../api/RequestError';
import { usePreviewQuery } from '../../../api/usePreviewQuery';
import { DialogButton } from '../../../components/DialogButton';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { Notice } from '../../../components/Notice';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { type NumberFieldValue, validateNumber } from '../../../domain/numberRules';
import { AmountsTable } from './AmountsTable';
import { KeptArrivalNotice } from './KeptArrivalNotice';
import { getFieldName, LineInputRow } from './LineInputRow';
import { NO_REASON, ReasonInputs, type ReasonValues } from './ReasonInputs';
import { StockEffectNotice } from './StockEffectNotice';

interface CancellationValues extends ReasonValues<LineCancellation['reason']> {
  quantities: Record<string, NumberFieldValue>;
}

type CancelledUnits = LineCancellation['lines'];

const SHIPPED_MESSAGE = 'An order that has shipped cannot be cancelled whole. Use “Delivery failed” instead.';

function listCancelledUnits(
  order: OperatorOrder,
  quantities: CancellationValues['quantities'],
): CancelledUnits {
  return order.lines.flatMap(({ id, qty }) => {
    const quantity = quantities[getFieldName(id)];
    const isValid = typeof quantity === 'number' && !validateNumber(quantity, { min: 1, max: qty });
    return isValid ? { lineId: id, quantity } : [];
  });
}

function isForbiddenCancellation(order: OperatorOrder, lines: CancelledUnits): boolean {
  const cancelsOrder = order.lines.every(({ qty }, index) => lines[index]?.quantity === qty);
  return cancelsOrder && !order.nextStatuses.includes('cancelled');
}

function NewAmounts({ order, lines }: { order: OperatorOrder; lines: CancelledUnits }): ReactElement {
  const previewQuery = usePreviewQuery(
    'cancellation-preview',
    { path: { id: order.id }, body: { lines } },
    (request) => previewLineCancellation(request),
  );

  return (
    <QueryBoundary query={previewQuery}>
      {({ amounts, cancelsOrder, earlierWindow }) =>
        cancelsOrder ? (
          <Notice tone="error">
            That is every item, so the order is cancelled and its invoice becomes void.
          </Notice>
        ) : (
          <>
            <AmountsTable amountsByLabel={{ Now: order, After: amounts }} />
            {earlierWindow && <KeptArrivalNotice order={order} earlierWindow={earlierWindow} />}
          </>
        )
      }
    </QueryBoundary>
  );
}

function CancellationPreview({ order }: { order: OperatorOrder }): ReactElement | null {
  const lines = listCancelledUnits(order, useWatch<CancellationValues, 'quantities'>({ name: 'quantities' }));
  const reason = useWatch<CancellationValues, 'reason'>({ name: 'reason' });
  if (lines.length === 0) {
    return null;
  }
  if (isForbiddenCancellation(order, lines)) {
    return <Notice tone="error">{SHIPPED_MESSAGE}</Notice>;
  }
  return (
    <>
      <NewAmounts order={order} lines={lines} />
      {reason !== '' && <StockEffectNotice />}
    </>
  );
}

export function CancelItemsButton({ order }: { order: OperatorOrder }): ReactElement {
  async function cancelItems({ quantities, reason, note }: CancellationValues): Promise<string> {
    const lines = listCancelledUnits(order, quantities);
    if (lines.length === 0 || reason === '') {
      throw new RequestError('Enter how many of an item to cancel.');
    }
    if (isForbiddenCancellation(order, lines)) {
      throw new RequestError(SHIPPED_MESSAGE);
    }
    await cancelOrderLines({
      path: { id: order.id },
      body: { lines, reason, note, expectedRevision: order.revision },
    });
    return 'Cancelled. The shopper has been told.';
  }

  return (
    <DialogButton<CancellationValues>
      label="Cancel items"
      size="small"
      title={`Cancel items of ${order.number}`}
      message="The rest of the order goes ahead. This cannot be undone."
      initialValues={{
        ...NO_REASON,
        quantities: Object.fromEntries(order.lines.map(({ id }) => [getFieldName(id), null])),
      }}
      onSubmit={cancelItems}
    >
      {order.lines.map((line) => (
        <LineInputRow key={line.id} line={line} detail={formatUsd(line.unitPriceUsd)}>
          <DecimalInput
            source={`quantities.${getFieldName(line.id)}`}
            label="Cancel"
            unit={`of ${line.qty}`}
            max={line.qty}
          />
        </LineInputRow>
      ))}
      <ReasonInputs kind="lineCancellation" isRequired />
      <CancellationPreview order={order} />
    </DialogButton>
  );
}
