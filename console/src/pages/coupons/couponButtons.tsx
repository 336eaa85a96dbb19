import type { ReactElement } from 'react';
import { BooleanInput, DateInput, required, SelectInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { createCoupon, updateCoupon } from 'wislet-client/api';
import { CouponInputSchema } from 'wislet-client/schemas';
import type { Coupon, CouponInput } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { EditDialogButton } from '../../components/EditDialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { FutureDateInput } from '../../components/inputs/FutureDateInput';
import { StoreInput } from '../../components/inputs/StoreInput';
import { pickChangedFields } from '../../domain/changes';
import { getDateAfter } from '../../domain/dates';

const FIELD_SCHEMAS = CouponInputSchema.properties;
const DEFAULT_DURATION_DAYS = 14;
const MIN_CONFIRMED_PERCENT = 50;
const KIND_CHOICES = [
  { id: 'percent', name: 'A percentage' },
  { id: 'amount', name: 'An amount' },
  { id: 'free_delivery', name: 'The delivery charge' },
];

type CouponValues = CouponInput & { isConfirmed: boolean };

function UseCountInput(): ReactElement {
  return (
    <DecimalInput
      source="maxUseCount"
      label="Total uses"
      min={1}
      max={FIELD_SCHEMAS.maxUseCount.maximum}
      helperText="Leave it empty for no limit. A shopper can use it once."
    />
  );
}

function ValueInput(): ReactElement | null {
  const kind = useWatch<CouponInput, 'kind'>({ name: 'kind' });
  const limits =
    kind === 'percent' ? { unit: '%', max: 100 } : { unit: 'USD', max: FIELD_SCHEMAS.value.maximum };

  return kind === 'free_delivery' ? null : (
    <DecimalInput source="value" label="Discount" min={0.01} decimalCount={2} isRequired {...limits} />
  );
}

function LargeDiscountInput(): ReactElement | null {
  const [kind, value] = useWatch<CouponInput, ['kind', 'value']>({ name: ['kind', 'value'] });

  return kind === 'percent' && Number(value) >= MIN_CONFIRMED_PERCENT ? (
    <BooleanInput
      source="isConfirmed"
      label={`I mean ${value}% off, not $${value}`}
      validate={(isConfirmed: boolean) => (isConfirmed ? undefined : 'Confirm this large discount')}
    />
  ) : null;
}

async function submitCoupon({ isConfirmed, ...body }: CouponValues): Promise<string> {
  await createCoupon({ body });
  return 'Coupon created.';
}

export function NewCouponButton(): ReactElement {
  const initialValues: CouponValues = {
    code: '',
    kind: 'percent',
    value: null,
    minSubtotalUsd: null,
    storeId: null,
    maxUseCount: null,
    startsAt: getDateAfter(0),
    endsAt: getDateAfter(DEFAULT_DURATION_DAYS),
    isConfirmed: false,
  };

  return (
    <EditDialogButton noun="coupon" isNew initialValues={initialValues} onSubmit={submitCoupon}>
      <ContentInput
        source="code"
        label="Code"
        helperText="Letters, digits and hyphens, such as EID10."
        maxLength={FIELD_SCHEMAS.code.maxLength}
        isRequired
        autoFocus
      />
      <Columns>
        <SelectInput
          source="kind"
          label="Takes off"
          choices={KIND_CHOICES}
          validate={required()}
          helperText={false}
        />
        <ValueInput />
      </Columns>
      <LargeDiscountInput />
      <Columns>
        <FutureDateInput source="startsAt" label="First day" isRequired />
        <FutureDateInput source="endsAt" label="Last day" />
        <DecimalInput
          source="minSubtotalUsd"
          label="Minimum subtotal"
          unit="USD"
          max={FIELD_SCHEMAS.minSubtotalUsd.maximum}
          decimalCount={2}
          isMoney
        />
        <StoreInput label="Only for the store" />
      </Columns>
      <UseCountInput />
    </EditDialogButton>
  );
}

export function EditCouponButton({ id, active, maxUseCount, endsAt }: Coupon): ReactElement {
  return (
    <EditDialogButton
      noun="coupon"
      isNew={false}
      initialValues={{ active, maxUseCount, endsAt: endsAt && getDateAfter(0, endsAt) }}
      onSubmit={(values, base) =>
        updateCoupon({
          path: { id },
          body: { ...pickChangedFields(base, values), base: { maxUseCount: base.maxUseCount } },
        }).then(() => 'Coupon saved.')
      }
    >
      <BooleanInput
        source="active"
        label="Shoppers can use it"
        helperText="Orders already placed keep their discount."
      />
      <DateInput source="endsAt" label="Last day" helperText={false} />
      <UseCountInput />
    </EditDialogButton>
  );
}
