import type { ReactElement } from 'react';
import { RadioButtonGroupInput, required } from 'react-admin';
import { recordPayout } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import { PayoutInputSchema } from 'wislet-client/schemas';
import type { PayoutInput, SellerAccount } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { PAYMENT_METHOD_CHOICES } from '../../domain/returns';

const FIELD_SCHEMAS = PayoutInputSchema.properties;

export function PayoutButton({ id, storeName, earnings }: SellerAccount): ReactElement {
  async function savePayout(values: PayoutInput): Promise<string> {
    await recordPayout({ path: { id }, body: { ...values, expectedPaidUsd: earnings.paidUsd } });
    return 'Payout recorded. The seller has been told.';
  }

  return (
    <DialogButton<PayoutInput>
      label="Record payout"
      variant="contained"
      title={`Payout to ${storeName}`}
      message={`${formatUsd(earnings.payableUsd)} is payable. Record a payout after you have made it.`}
      initialValues={{ amountUsd: earnings.payableUsd, method: 'cash', reference: '' }}
      onSubmit={savePayout}
    >
      <DecimalInput
        source="amountUsd"
        label="Amount"
        unit="USD"
        min={FIELD_SCHEMAS.amountUsd.minimum}
        max={earnings.payableUsd}
        decimalCount={2}
        isMoney
        isRequired
      />
      <RadioButtonGroupInput
        source="method"
        label="Paid by"
        choices={PAYMENT_METHOD_CHOICES}
        validate={required()}
        helperText={false}
      />
      <ContentInput
        source="reference"
        label="Reference"
        helperText="A receipt's or a transfer's number. The seller sees it."
        maxLength={FIELD_SCHEMAS.reference.maxLength}
      />
    </DialogButton>
  );
}
