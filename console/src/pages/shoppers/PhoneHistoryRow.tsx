import { Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getPhoneHistory, setPhoneBlocked } from 'wislet-client/api';
import { formatInternationalPhone } from 'wislet-client/phoneNumbers';
import type { PhoneHistory } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { StatusChip } from '../../components/StatusChip';

const BLOCK_MESSAGE =
  'Nobody can order to this number, or from an account that has it, even after the account is deleted. Open orders stay as they are.';

/** How the orders to a phone ended, across accounts, with the button that blocks it. */
export function PhoneHistoryRow({ phone, history }: { phone: string; history: PhoneHistory }): ReactElement {
  const { deliveredCount, refusedCount, cancelledCount, isBlocked } = history;
  const verb = isBlocked ? 'Unblock' : 'Block';

  async function toggleBlock(): Promise<string> {
    await setPhoneBlocked({ body: { phone, isBlocked: !isBlocked } });
    return isBlocked ? 'Phone unblocked.' : 'Phone blocked.';
  }

  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center' }}>
      {isBlocked && <StatusChip label="Blocked" tone="error" />}
      <Typography variant="body2" color="textSecondary" sx={{ flex: 1 }}>
        Orders to this phone:
        <br />
        {deliveredCount} delivered, {refusedCount} refused, {cancelledCount} cancelled
      </Typography>
      <DialogButton
        label={`${verb} phone`}
        variant="text"
        color={isBlocked ? 'primary' : 'error'}
        size="small"
        title={`${verb} ${formatInternationalPhone(phone)}?`}
        message={isBlocked ? 'It can be used for orders again.' : BLOCK_MESSAGE}
        initialValues={{}}
        onSubmit={toggleBlock}
      />
    </Stack>
  );
}

export function LoadedPhoneHistoryRow({ phone }: { phone: string }): ReactElement {
  const historyQuery = useQuery({
    queryKey: ['phone-history', phone],
    queryFn: async () => (await getPhoneHistory({ query: { phone } })).data,
  });
  return (
    <QueryBoundary query={historyQuery}>
      {(history) => <PhoneHistoryRow phone={phone} history={history} />}
    </QueryBoundary>
  );
}
