import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { createCourier, updateCourier } from 'wislet-client/api';
import { CourierInputSchema } from 'wislet-client/schemas';
import type { Courier } from 'wislet-client/types';
import { EditDialogButton } from '../../components/EditDialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';

const FIELD_SCHEMAS = CourierInputSchema.properties;

interface CourierValues {
  name: string;
  phone: string;
  active: boolean;
}

function parseValues(values: CourierValues): Omit<Courier, 'id'> {
  return { ...values, phone: values.phone.trim() || null };
}

/** Edits courier, or creates one if it is absent. */
export function CourierDialogButton({ courier }: { courier?: Courier }): ReactElement {
  async function saveCourier(values: CourierValues, base: CourierValues): Promise<string> {
    const body = parseValues(values);
    await (courier
      ? updateCourier({ path: { id: courier.id }, body: { ...body, base: parseValues(base) } })
      : createCourier({ body }));
    return 'Courier saved.';
  }

  return (
    <EditDialogButton
      noun="courier"
      isNew={!courier}
      initialValues={{
        name: courier?.name ?? '',
        phone: courier?.phone ?? '',
        active: courier?.active ?? true,
      }}
      onSubmit={saveCourier}
    >
      <ContentInput
        source="name"
        label="Name"
        maxLength={FIELD_SCHEMAS.name.maxLength}
        isRequired
        autoFocus
      />
      <ContentInput source="phone" label="Phone" maxLength={FIELD_SCHEMAS.phone.maxLength} />
      {courier && <BooleanInput source="active" label="Takes orders" helperText={false} />}
    </EditDialogButton>
  );
}
