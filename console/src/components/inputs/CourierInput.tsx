import type { ReactElement } from 'react';
import { required, SelectInput } from 'react-admin';
import { useCouriersQuery } from '../../api/queries';
import { QueryBoundary } from '../QueryBoundary';

export function CourierInput(): ReactElement {
  return (
    <QueryBoundary query={useCouriersQuery()}>
      {(couriers) => (
        <SelectInput
          source="courierId"
          label="Courier"
          choices={couriers.filter(({ active }) => active)}
          translateChoice={false}
          validate={required()}
          helperText={false}
        />
      )}
    </QueryBoundary>
  );
}
