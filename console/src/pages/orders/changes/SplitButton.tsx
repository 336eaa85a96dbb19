import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { previewOrderSplit, splitOrder } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import type { OperatorOrder } from 'wislet-client/types';
import { RequestError } from '../../../api/RequestError';
import { usePreviewQuery } from '../../../api/usePreviewQuery';
import { DialogButton } from '../../../components/DialogButton';
import { Notice } from '../../../components/Notice';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { AmountsTable } from './AmountsTable';
import { ArrivalInputs, type ArrivalValues, getArrivalValues } from './ArrivalInputs';
import { KeptArrivalNotice } from './KeptArrivalNotice';
import { getFieldName, LineInputRow } from './LineInputRow';
import { NO_REASON, ReasonInputs, type ReasonValues } from './ReasonInputs';

interface SplitValues extends ReasonValues, ArrivalValues {
  isMoved: Record<string, boolean>;
}

const SELECTION_MESSAGE = 'Choose the items that come later. At least one item stays in this order.';

/** Returns undefined unless some lines move and some stay. */
function findMovedLineIds({ lines }: OperatorOrder, isMoved: SplitValues['isMoved']): string[] | undefined {
  const lineIds = lines.map(({ id }) => id).filter((id) => isMoved[getFieldName(id)]);
  return lineIds.length > 0 && lineIds.length < lines.length ? lineIds : undefined;
}

function NewAmounts({ order, lineIds }: { order: OperatorOrder; lineIds: string[] }): ReactElement {
  const previewQuery = usePreviewQuery(
    'split-preview',
    { path: { id: order.id }, body: { lineIds } },
    (request) => previewOrderSplit(request),
  );

  return (
    <QueryBoundary query={previewQuery}>
      {({ kept, moved, earlierWindow }) => (
        <>
          <AmountsTable amountsByLabel={{ Now: order, 'This order': kept, 'New order': moved }} />
          <KeptArrivalNotice order={order} earlierWindow={earlierWindow} />
        </>
      )}
    </QueryBoundary>
  );
}

function SplitPreview({ order }: { order: OperatorOrder }): ReactElement {
  const lineIds = findMovedLineIds(order, useWatch<SplitValues, 'isMoved'>({ name: 'isMoved' }));
  return lineIds ? (
    <NewAmounts order={order} lineIds={lineIds} />
  ) : (
    <Notice tone="info">{SELECTION_MESSAGE}</Notice>
  );
}

export function SplitButton({ order }: { order: OperatorOrder }): ReactElement {
  async function submitSplit({ isMoved, ...fields }: SplitValues): Promise<string> {
    const lineIds = findMovedLineIds(order, isMoved);
    if (lineIds === undefined) {
      throw new RequestError(SELECTION_MESSAGE);
    }
    const body = { ...fields, lineIds, expectedRevision: order.revision };
    const { data: newOrder } = await splitOrder({ path: { id: order.id }, body });
    return `Moved to order ${newOrder.number}. The shopper has been told.`;
  }

  return (
    <DialogButton<SplitValues>
      label="Split order"
      size="small"
      title={`Split ${order.number}`}
      message="Late items move to a new order, so the rest need not wait. The shopper pays the same in all."
      initialValues={{
        ...NO_REASON,
        ...getArrivalValues(order),
        isMoved: Object.fromEntries(order.lines.map(({ id }) => [getFieldName(id), false])),
      }}
      onSubmit={submitSplit}
    >
      {order.lines.map((line) => (
        <LineInputRow
          key={line.id}
          line={line}
          detail={`${line.qty} × ${formatUsd(line.unitPriceUsd)}`}
          inputWidth="auto"
        >
          <BooleanInput source={`isMoved.${getFieldName(line.id)}`} label="Comes later" helperText={false} />
        </LineInputRow>
      ))}
      <SplitPreview order={order} />
      <ArrivalInputs subject="New order arrives" />
      <ReasonInputs kind="split" isRequired />
    </DialogButton>
  );
}
