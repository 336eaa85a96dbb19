import type { ReactElement } from 'react';
import { setShopperOrderLimit } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import { SettingsSchema } from 'wislet-client/schemas';
import type { OperatorShopper } from 'wislet-client/types';
import { useSettingsQuery } from '../../api/queries';
import { DialogButton } from '../../components/DialogButton';
import { FactList } from '../../components/FactList';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { Section } from '../../components/Section';

export function OrderLimitSection({ shopper }: { shopper: OperatorShopper }): ReactElement {
  const { id, maxOpenOrderValueUsd, openOrderValueUsd } = shopper;
  const { data: settings } = useSettingsQuery();
  const shopLimit = settings ? `${formatUsd(settings.maxOpenOrderValueUsd)}, as for everyone` : null;

  const editButton = (
    <DialogButton
      label="Change limit"
      variant="text"
      size="small"
      title="Limit on this shopper's open orders"
      submitLabel="Save"
      initialValues={{ maxOpenOrderValueUsd }}
      onSubmit={(values, base) =>
        setShopperOrderLimit({ path: { id }, body: { ...values, base } }).then(() => 'Limit saved.')
      }
    >
      <DecimalInput
        source="maxOpenOrderValueUsd"
        label="Limit"
        unit="USD"
        max={SettingsSchema.properties.maxOpenOrderValueUsd.maximum}
        decimalCount={2}
        isMoney
        helperText="Leave it empty for the limit in Settings."
      />
    </DialogButton>
  );

  return (
    <Section title="Open orders" action={editButton}>
      <FactList
        facts={{
          Total: formatUsd(openOrderValueUsd),
          Limit:
            maxOpenOrderValueUsd === null
              ? shopLimit
              : `${formatUsd(maxOpenOrderValueUsd)}, for this shopper`,
        }}
      />
    </Section>
  );
}
