import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { correctRefund } from 'wislet-client/api';
import { formatCashAmount } from 'wislet-client/money';
import { formatDateTime } from 'wislet-client/time';
import type { OperatorReturn } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { ItemLabel } from '../../components/ItemLabel';
import { Section } from '../../components/Section';
import { REFUND_METHOD_NAMES } from '../../domain/returns';
import { CreditNoteRow } from '../orders/OrderDocuments';
import { RefundInputs, type RefundValues } from './RefundInputs';

export function RefundSection({ orderReturn }: { orderReturn: OperatorReturn }): ReactElement {
  const path = { id: orderReturn.id };

  return (
    <Section title="Refund">
      {orderReturn.payments.map(({ id: paymentId, amount, method, reference, paidAt }) => (
        <Stack key={paymentId} direction="row" sx={{ justifyContent: 'space-between', alignItems: 'center' }}>
          <ItemLabel
            title={`Paid ${formatCashAmount(amount)}`}
            details={[formatDateTime(paidAt), REFUND_METHOD_NAMES[method], reference]}
          />
          <DialogButton<RefundValues>
            label="Correct"
            variant="text"
            size="small"
            title="Correct how the refund was paid"
            message="The books keep the first entry, with one that reverses it."
            submitLabel="Save"
            initialValues={{ refundMethod: method, reference }}
            onSubmit={(values) =>
              correctRefund({ path, body: { ...values, paymentId } }).then(() => 'Refund corrected.')
            }
          >
            <RefundInputs />
          </DialogButton>
        </Stack>
      ))}
      {orderReturn.creditNotes.map((creditNote) => (
        <CreditNoteRow key={creditNote.id} creditNote={creditNote} />
      ))}
    </Section>
  );
}
