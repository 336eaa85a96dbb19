import type { ReactElement } from 'react';
import { Link } from 'react-admin';
import { correctOrderAddress } from 'wislet-client/api';
import { AddressCorrectionSchema } from 'wislet-client/schemas';
import type { AddressFields, OperatorOrder } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { DialogButton } from '../../components/DialogButton';
import { FactList } from '../../components/FactList';
import { ContentInput } from '../../components/inputs/ContentInput';
import { PhoneLink } from '../../components/PhoneLink';
import { Section } from '../../components/Section';
import { GOVERNORATE_NAMES } from '../../domain/governorates';
import { PhoneHistoryRow } from '../shoppers/PhoneHistoryRow';

const FIELD_SCHEMAS = AddressCorrectionSchema.properties;

function CorrectAddressButton({ order }: { order: OperatorOrder }): ReactElement {
  async function saveAddress(address: AddressFields, base: AddressFields): Promise<string> {
    await correctOrderAddress({ path: { id: order.id }, body: { ...address, base } });
    return 'Address corrected.';
  }

  return (
    <DialogButton
      label="Edit address"
      variant="text"
      size="small"
      title="Correct the address"
      message={`The address stays in ${GOVERNORATE_NAMES[order.addressSnapshot.governorate]}, which set the delivery charge.`}
      submitLabel="Save"
      initialValues={order.addressSnapshot}
      onSubmit={saveAddress}
    >
      <Columns>
        <ContentInput
          source="recipientName"
          label="Recipient"
          maxLength={FIELD_SCHEMAS.recipientName.maxLength}
          isRequired
        />
        <ContentInput source="phone" label="Phone" maxLength={FIELD_SCHEMAS.phone.maxLength} isRequired />
        <ContentInput source="city" label="City" maxLength={FIELD_SCHEMAS.city.maxLength} isRequired />
        <ContentInput source="street" label="Street" maxLength={FIELD_SCHEMAS.street.maxLength} isRequired />
        <ContentInput
          source="building"
          label="Building"
          maxLength={FIELD_SCHEMAS.building.maxLength}
          isRequired
        />
        <ContentInput source="floor" label="Floor" maxLength={FIELD_SCHEMAS.floor.maxLength} />
      </Columns>
      <ContentInput source="landmark" label="Landmark" maxLength={FIELD_SCHEMAS.landmark.maxLength} />
    </DialogButton>
  );
}

export function AddressFacts({
  addressSnapshot: address,
  userId,
}: Pick<OperatorOrder, 'addressSnapshot' | 'userId'>): ReactElement {
  return (
    <FactList
      facts={{
        Recipient: address.recipientName || 'Deleted account',
        Phone: address.phone && (
          <strong>
            <PhoneLink phone={address.phone} />
          </strong>
        ),
        Governorate: GOVERNORATE_NAMES[address.governorate],
        City: address.city,
        Street: address.street,
        Building: address.building,
        Floor: address.floor,
        Landmark: address.landmark,
        Shopper: userId && <Link to={`/shoppers/${userId}`}>Account and other orders</Link>,
      }}
    />
  );
}

export function OrderAddress({ order }: { order: OperatorOrder }): ReactElement {
  const address = order.addressSnapshot;
  const isCorrectable = order.actions.includes('correct_address');

  return (
    <Section title="Deliver to" action={isCorrectable && <CorrectAddressButton order={order} />}>
      <AddressFacts {...order} />
      {order.phoneHistory && <PhoneHistoryRow phone={address.phone} history={order.phoneHistory} />}
    </Section>
  );
}
