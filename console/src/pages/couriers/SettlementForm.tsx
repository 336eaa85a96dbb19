import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { createSettlement } from 'wislet-client/api';
import { formatCashAmount } from 'wislet-client/money';
import { SettlementInputSchema } from 'wislet-client/schemas';
import type { CashAmount, CourierAccount, HeldOrder } from 'wislet-client/types';
import { useSettingsQuery } from '../../api/queries';
import { RequestError } from '../../api/RequestError';
import { ActionForm, SubmitButton } from '../../components/ActionForm';
import { Columns } from '../../components/Columns';
import { FactList } from '../../components/FactList';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { describeNetShortfall, describeShortfall, sumCash } from '../../domain/cash';
import { formatCount } from '../../domain/formats';
import { HeldOrdersTable } from './HeldOrdersTable';

const FIELD_SCHEMAS = SettlementInputSchema.properties;
const USD_PROPS = { unit: 'USD', max: FIELD_SCHEMAS.receivedUsd.maximum, decimalCount: 2, isMoney: true };

interface CountValues {
  receivedUsd: number | null;
  receivedLbp: number | null;
  feeUsd: number | null;
  note: string;
}

function DifferenceNotice({
  expected,
  earlierShortfall,
}: {
  expected: CashAmount;
  earlierShortfall: CashAmount;
}): ReactElement {
  const { receivedUsd, receivedLbp, feeUsd } = useWatch<CountValues>();
  const lbpPerUsd = useSettingsQuery().data?.lbpPerUsd ?? null;
  const amounts = [receivedUsd, receivedLbp ?? 0, feeUsd ?? 0];
  if (!amounts.every((amount) => typeof amount === 'number')) {
    return <Notice tone="info">Count the cash to see the difference.</Notice>;
  }
  const [usd = 0, lbp = 0, fee = 0] = amounts;
  const shortfall = sumCash([expected, { usd: -usd, lbp: -lbp }, { usd: -fee, lbp: 0 }]);
  const difference = describeShortfall(shortfall);
  const balance = describeShortfall(sumCash([shortfall, earlierShortfall]));

  return (
    <Notice tone={difference === '' || balance === '' ? 'primary' : 'error'}>
      <strong>{difference === '' ? 'No difference.' : `${difference}.`}</strong>
      {lbpPerUsd !== null &&
        shortfall.usd * shortfall.lbp < 0 &&
        ` At today's rate: ${describeNetShortfall(shortfall, lbpPerUsd) || 'even'}.`}
      {balance !== difference && ` With earlier settlements: ${balance || 'even'}.`}
    </Notice>
  );
}

interface SettlementFormProps {
  courier: CourierAccount;
  heldOrders: HeldOrder[];
  onRecorded: () => void;
}

/** An order that is delivered while the cash is being counted appears unselected, so the expected amount stays. */
export function SettlementForm({ courier, heldOrders, onRecorded }: SettlementFormProps): ReactElement {
  const [chosenIds, setChosenIds] = useState(() => heldOrders.map(({ id }) => id));
  const orders = heldOrders.filter(({ id }) => chosenIds.includes(id));
  const orderIds = orders.map(({ id }) => id);
  const expected = sumCash(orders.map(({ cash }) => cash));

  async function saveSettlement({ receivedUsd, receivedLbp, feeUsd, note }: CountValues): Promise<string> {
    if (orders.length === 0 && !receivedUsd && !receivedLbp && !feeUsd) {
      throw new RequestError('Select an order, or enter the cash that pays off a shortfall.');
    }
    const amounts = { receivedUsd: receivedUsd ?? 0, receivedLbp: receivedLbp ?? 0, feeUsd: feeUsd ?? 0 };
    const { data } = await createSettlement({
      body: {
        ...amounts,
        note,
        orderIds,
        courierId: courier.id,
        expectedSettlementCount: courier.settlementCount,
      },
    });
    return `Settlement ${data.number} recorded.`;
  }

  return (
    <ActionForm<CountValues>
      initialValues={{ receivedUsd: null, receivedLbp: null, feeUsd: null, note: '' }}
      onSubmit={saveSettlement}
      onSettled={(error) => {
        if (error === undefined) {
          onRecorded();
        }
      }}
      warnWhenUnsavedChanges
      ignoresEnter
    >
      <Columns weights={[3, 2]}>
        <HeldOrdersTable orders={heldOrders} selectedIds={orderIds} onChange={setChosenIds} />
        <Section title="Count the cash">
          <FactList
            align="right"
            facts={{
              [`Expected for ${formatCount(orders.length, 'order')}`]: (
                <strong>{formatCashAmount(expected)}</strong>
              ),
              'Earlier settlements': describeShortfall(courier.shortfall),
            }}
          />
          <DecimalInput {...USD_PROPS} source="receivedUsd" label="Dollars received" isRequired />
          <DecimalInput
            source="receivedLbp"
            label="Pounds received"
            unit="LBP"
            max={FIELD_SCHEMAS.receivedLbp.maximum}
            isRequired={expected.lbp > 0}
          />
          <DecimalInput
            {...USD_PROPS}
            source="feeUsd"
            label="Courier's fee"
            helperText="What they keep out of the cash."
          />
          <ContentInput source="note" label="Note" maxLength={FIELD_SCHEMAS.note.maxLength} />
          <DifferenceNotice expected={expected} earlierShortfall={courier.shortfall} />
          <SubmitButton label="Record settlement" />
        </Section>
      </Columns>
    </ActionForm>
  );
}
