import type { ReactElement } from 'react';
import type { ArrivalRevision, Order } from 'wislet-client/types';
import { Columns } from '../../../components/Columns';
import { FutureDateInput } from '../../../components/inputs/FutureDateInput';
import { getDateAfter } from '../../../domain/dates';

export type ArrivalValues = Pick<ArrivalRevision, 'arrival'>;

function getDateFromToday(timestamp: string | undefined): string {
  const [date, today] = [getDateAfter(0, timestamp), getDateAfter(0)];
  return date > today ? date : today;
}

/** The order's window, without the days that have passed. */
export function getArrivalValues({ arrivalWindow }: Order): ArrivalValues {
  return {
    arrival: {
      earliestDate: getDateFromToday(arrivalWindow?.earliestAt),
      latestDate: getDateFromToday(arrivalWindow?.latestAt),
    },
  };
}

export function ArrivalInputs({ subject }: { subject: string }): ReactElement {
  return (
    <Columns>
      <FutureDateInput source="arrival.earliestDate" label={`${subject} from`} isRequired />
      <FutureDateInput source="arrival.latestDate" label="At the latest" isRequired />
    </Columns>
  );
}
