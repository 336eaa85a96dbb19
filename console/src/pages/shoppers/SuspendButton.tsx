import type { ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { suspendShopper } from 'wislet-client/api';
import type { ShopperSummary } from 'wislet-client/types';
import { DialogButton } from '../../components/DialogButton';

export function SuspendButton({
  shopper,
  ...buttonProps
}: { shopper: ShopperSummary } & Pick<ButtonProps, 'size' | 'variant'>): ReactElement {
  return (
    <DialogButton
      {...buttonProps}
      label="Suspend"
      color="error"
      title="Suspend this shopper?"
      message="They are signed out and cannot sign in. Their posts, comments and profile are hidden, their unconfirmed orders are cancelled, and their reports are discarded."
      initialValues={{}}
      onSubmit={() => suspendShopper({ path: { id: shopper.id } }).then(() => 'Shopper suspended.')}
    />
  );
}
