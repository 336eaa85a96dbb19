import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { updateSellerTerms } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import { SellerStoreEditSchema } from 'wislet-client/schemas';
import type { SellerAccount } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { FactList } from '../../components/FactList';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { PhoneLink } from '../../components/PhoneLink';
import { Section } from '../../components/Section';
import { pickChangedFields } from '../../domain/changes';

const FIELD_SCHEMAS = SellerStoreEditSchema.properties;

export function SellerSection(account: SellerAccount): ReactElement {
  const { id, commissionPercent, defaultCommissionPercent, pickupAddress, pickupPhone, earnings } = account;
  const editButton = (
    <DialogButton
      label="Change terms"
      variant="text"
      size="small"
      title="Commission and pickup"
      message="An order keeps the commission of the day it was placed."
      submitLabel="Save"
      initialValues={{ commissionPercent, pickupAddress, pickupPhone }}
      onSubmit={(values, base) =>
        updateSellerTerms({ path: { id }, body: { ...pickChangedFields(base, values), base } }).then(
          () => 'Saved.',
        )
      }
    >
      <DecimalInput
        source="commissionPercent"
        label="Commission"
        unit="%"
        max={100}
        decimalCount={2}
        helperText={`Leave it empty for the ${defaultCommissionPercent}% in Settings.`}
      />
      <ContentInput
        source="pickupAddress"
        label="Pickup address"
        maxLength={FIELD_SCHEMAS.pickupAddress.maxLength}
      />
      <ContentInput
        source="pickupPhone"
        label="Pickup phone"
        maxLength={FIELD_SCHEMAS.pickupPhone.maxLength}
      />
    </DialogButton>
  );

  return (
    <Section title="Commission and pickup" action={editButton}>
      <FactList
        facts={{
          Commission:
            commissionPercent === null
              ? `${defaultCommissionPercent}%, as for every seller`
              : `${commissionPercent}%, for this store`,
          'Pickup address': pickupAddress,
          'Pickup phone': pickupPhone && <PhoneLink phone={pickupPhone} />,
          Payable: <Link to={`/payouts/${id}`}>{formatUsd(earnings.payableUsd)}</Link>,
        }}
      />
    </Section>
  );
}
