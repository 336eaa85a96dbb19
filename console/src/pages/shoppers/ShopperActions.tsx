import type { ReactElement } from 'react';
import { useRedirect } from 'react-admin';
import { deleteShopperAccount, reinstateShopper } from 'wislet-client/api';
import type { OperatorShopper } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { SuspendButton } from './SuspendButton';

export function ShopperActions({ shopper }: { shopper: OperatorShopper }): ReactElement {
  const redirect = useRedirect();
  const path = { id: shopper.id };

  async function deleteAccount(): Promise<string> {
    await deleteShopperAccount({ path });
    redirect('list', 'shoppers');
    return 'Account deleted.';
  }

  return (
    <>
      <DialogButton
        label="Delete account"
        color="error"
        variant="text"
        title="Delete this account?"
        message="Do this only at the shopper's request. Unconfirmed orders are cancelled and personal data is erased. Orders and invoices are kept without it. This cannot be undone."
        initialValues={{}}
        onSubmit={deleteAccount}
      />
      {shopper.suspendedAt === null ? (
        <SuspendButton shopper={shopper} />
      ) : (
        <ActionButton
          label="Reinstate"
          onClick={() => reinstateShopper({ path }).then(() => 'Shopper reinstated.')}
        />
      )}
    </>
  );
}
