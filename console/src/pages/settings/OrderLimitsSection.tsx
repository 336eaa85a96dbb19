import type { ReactElement } from 'react';
import { SettingsSchema } from 'wislet-client/schemas';
import { Columns } from '../../components/Columns';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { Section } from '../../components/Section';

const FIELD_SCHEMAS = SettingsSchema.properties;

export function OrderLimitsSection(): ReactElement {
  return (
    <Section title="Order limits" hint="They keep prank orders small">
      <Columns>
        <DecimalInput
          source="maxPlacedOrderCount"
          label="Unconfirmed orders"
          unit="per shopper"
          min={FIELD_SCHEMAS.maxPlacedOrderCount.minimum}
          max={FIELD_SCHEMAS.maxPlacedOrderCount.maximum}
          isRequired
          helperText="A shopper at this limit waits for your call before ordering again."
        />
        <DecimalInput
          source="maxOpenOrderValueUsd"
          label="Open orders"
          unit="USD per shopper"
          max={FIELD_SCHEMAS.maxOpenOrderValueUsd.maximum}
          decimalCount={2}
          isRequired
          helperText="A shopper's page can set another limit for them."
        />
      </Columns>
      <Columns weights={[1, 1, 1]}>
        <DecimalInput
          source="maxUnverifiedOrderValueUsd"
          label="Verify the phone above"
          unit="USD"
          max={FIELD_SCHEMAS.maxUnverifiedOrderValueUsd.maximum}
          decimalCount={2}
          isRequired
          helperText="Checkout asks for an SMS code once open orders pass this."
        />
        <DecimalInput
          source="maxUnverifiedOrderCount"
          label="Unverified orders waiting"
          unit="in all"
          max={FIELD_SCHEMAS.maxUnverifiedOrderCount.maximum}
          isRequired
          helperText="With this many to confirm, any new order needs a verified phone."
        />
        <DecimalInput
          source="unverifiedOrderExpiryDays"
          label="Cancel unverified orders after"
          unit="days"
          min={FIELD_SCHEMAS.unverifiedOrderExpiryDays.minimum}
          max={FIELD_SCHEMAS.unverifiedOrderExpiryDays.maximum}
          isRequired
          helperText="Unless you have confirmed them. Applies to new orders."
        />
      </Columns>
    </Section>
  );
}
