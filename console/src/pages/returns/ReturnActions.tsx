import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { changeReturnStatus } from 'wislet-client/api';
import { formatCashAmount, formatUsd } from 'wislet-client/money';
import type { OperatorReturn, ReturnUpdate } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { Notice } from '../../components/Notice';
import { NO_REASON, ReasonInputs, type ReasonValues } from '../orders/changes/ReasonInputs';
import { RefundInputs, type RefundValues, useIsCashRefund } from './RefundInputs';

interface ReturnProps {
  orderReturn: OperatorReturn;
}

async function updateReturn(
  { id, status }: OperatorReturn,
  update: Omit<ReturnUpdate, 'expectedStatus'>,
): Promise<string> {
  await changeReturnStatus({ path: { id }, body: { ...update, expectedStatus: status } });
  return 'Saved. The shopper has been told.';
}

function RejectButton({ orderReturn }: ReturnProps): ReactElement {
  return (
    <DialogButton<ReasonValues>
      label="Reject"
      color="error"
      title={`Reject ${orderReturn.number}?`}
      initialValues={NO_REASON}
      onSubmit={(values) => updateReturn(orderReturn, { ...values, status: 'rejected' })}
    >
      <ReasonInputs kind="returnRejection" isRequired />
    </DialogButton>
  );
}

function ApproveButton({ orderReturn }: ReturnProps): ReactElement {
  const hasExchange = orderReturn.lines.some(({ exchange }) => exchange !== null);

  return (
    <DialogButton
      label="Approve"
      variant="contained"
      title={`Approve ${orderReturn.number}?`}
      message={`The shopper expects your call to arrange it.${hasExchange ? ' The replacement is ordered at once, with nothing to pay.' : ''}`}
      initialValues={{ refundInstead: false }}
      onSubmit={(values) => updateReturn(orderReturn, { ...values, status: 'approved' })}
    >
      {hasExchange && (
        <BooleanInput
          source="refundInstead"
          label="The replacement is not available: refund instead"
          helperText={false}
        />
      )}
    </DialogButton>
  );
}

function ReceiveButton({ orderReturn }: ReturnProps): ReactElement {
  return (
    <DialogButton
      label="Mark as received"
      variant="contained"
      title={`Is ${orderReturn.number} back with you?`}
      initialValues={{
        restock: orderReturn.reason === 'wrong_size' || orderReturn.reason === 'changed_mind',
      }}
      onSubmit={(values) => updateReturn(orderReturn, { ...values, status: 'received' })}
    >
      <BooleanInput
        source="restock"
        label="Put the items back in stock"
        helperText="Otherwise they are written off."
      />
    </DialogButton>
  );
}

function AmountNotice({ orderReturn: { owedUsd, owedCash } }: ReturnProps): ReactElement {
  const amount = useIsCashRefund() ? formatCashAmount(owedCash) : formatUsd(owedUsd);
  return (
    <Notice tone="primary">
      Pay the shopper <strong>{amount}</strong>.
    </Notice>
  );
}

function CompleteButton({ orderReturn }: ReturnProps): ReactElement {
  const { status, owedUsd } = orderReturn;
  const isKept = status === 'approved';
  const submitLabel = owedUsd > 0 ? 'Record refund' : 'Complete';
  const effect =
    owedUsd > 0
      ? 'Pay the refund first: this only records it, and issues its credit note.'
      : 'Nothing is refunded.';

  return (
    <DialogButton<RefundValues>
      label={isKept ? 'Let them keep it' : submitLabel}
      variant={isKept ? 'outlined' : 'contained'}
      title={`Complete ${orderReturn.number}`}
      message={isKept ? `The shopper keeps the items. ${effect}` : effect}
      submitLabel={submitLabel}
      initialValues={{ refundMethod: 'cash', reference: '' }}
      onSubmit={(values) =>
        updateReturn(orderReturn, { ...values, status: 'completed', expectedOwedUsd: owedUsd })
      }
    >
      {owedUsd > 0 && <RefundInputs />}
      {owedUsd > 0 && <AmountNotice orderReturn={orderReturn} />}
    </DialogButton>
  );
}

export function ReturnActions({ orderReturn }: ReturnProps): ReactElement {
  const { nextStatuses } = orderReturn;

  return (
    <>
      {nextStatuses.includes('rejected') && <RejectButton orderReturn={orderReturn} />}
      {nextStatuses.includes('approved') && <ApproveButton orderReturn={orderReturn} />}
      {nextStatuses.includes('completed') && <CompleteButton orderReturn={orderReturn} />}
      {nextStatuses.includes('received') && <ReceiveButton orderReturn={orderReturn} />}
    </>
  );
}
