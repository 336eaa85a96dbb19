import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import type { ReturnSummary } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { Section } from '../../components/Section';
import { StatusChip } from '../../components/StatusChip';
import { describeRemedy, RETURN_STATUSES } from '../../domain/returns';

export function OrderReturnsSection({ returns }: { returns: ReturnSummary[] }): ReactElement {
  return (
    <Section title="Returns">
      {returns.map((orderReturn) => (
        <Stack
          key={orderReturn.id}
          direction="row"
          sx={{ justifyContent: 'space-between', alignItems: 'center' }}
        >
          <ItemLabel
            title={orderReturn.number}
            to={`/returns/${orderReturn.id}`}
            details={[describeRemedy(orderReturn)]}
          />
          <StatusChip {...RETURN_STATUSES[orderReturn.status]} />
        </Stack>
      ))}
    </Section>
  );
}
