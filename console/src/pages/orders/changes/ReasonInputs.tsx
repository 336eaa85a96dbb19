import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { required, SelectInput } from 'react-admin';
import { getOrderReasons } from 'wislet-client/api';
import { LineCancellationSchema } from 'wislet-client/schemas';
import type { OrderReasons } from 'wislet-client/types';
import { ContentInput } from '../../../components/inputs/ContentInput';
import { QueryBoundary } from '../../../components/QueryBoundary';

export interface ReasonValues<Code = string> {
  reason: Code | '';
  note: string;
}

export const NO_REASON = { reason: '', note: '' } as const;

export function ReasonInputs({
  kind,
  isRequired,
}: {
  kind: keyof OrderReasons;
  isRequired?: boolean;
}): ReactElement {
  const reasonsQuery = useQuery({
    queryKey: ['order-reasons'],
    queryFn: async () => (await getOrderReasons()).data,
    staleTime: 'static',
  });

  return (
    <QueryBoundary query={reasonsQuery}>
      {(reasons) => (
        <>
          <SelectInput
            source="reason"
            label="Reason"
            choices={reasons[kind].map(({ code, text }) => ({ id: code, name: text.en }))}
            translateChoice={false}
            parse={(code: string) => code}
            validate={isRequired ? required() : undefined}
            helperText="The shopper reads it in their own language."
          />
          <ContentInput
            source="note"
            label="Message to the shopper"
            helperText="Optional. It is not translated."
            maxLength={LineCancellationSchema.properties.note.maxLength}
          />
        </>
      )}
    </QueryBoundary>
  );
}
