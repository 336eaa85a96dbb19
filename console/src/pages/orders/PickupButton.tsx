import type { ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { recordPurchase } from 'wislet-client/api';
import type { SellerLine } from 'wislet-client/types';
import { RequestError } from '../../api/RequestError';
import { DialogButton } from '../../components/DialogButton';
import { formatCount } from '../../domain/formats';
import { getFieldName, LineInputRow } from './changes/LineInputRow';

interface PickupValues {
  isCollected: Record<string, boolean>;
}

interface PickupButtonProps extends Pick<ButtonProps, 'variant'> {
  storeName: string;
  /** Those with status ready start as picked up. */
  lines: Pick<SellerLine, 'id' | 'title' | 'options' | 'imageUrl' | 'quantity' | 'orderNumber' | 'status'>[];
}

export function PickupButton({ storeName, lines, variant }: PickupButtonProps): ReactElement {
  async function savePickup({ isCollected }: PickupValues): Promise<string> {
    const collectedLines = lines.filter(({ id }) => isCollected[getFieldName(id)]);
    if (collectedLines.length === 0) {
      throw new RequestError('Choose the items that were picked up.');
    }
    await recordPurchase({
      body: { lines: collectedLines.map(({ id, quantity }) => ({ lineId: id, expectedQuantity: quantity })) },
    });
    return 'Pickup recorded.';
  }

  return (
    <DialogButton<PickupValues>
      label="Record pickup"
      variant={variant}
      size="small"
      title={`Pickup from ${storeName}`}
      message="An order moves on once all of its items are purchased or picked up."
      initialValues={{
        isCollected: Object.fromEntries(
          lines.map(({ id, status }) => [getFieldName(id), status === 'ready']),
        ),
      }}
      onSubmit={savePickup}
    >
      {lines.map((line) => (
        <LineInputRow
          key={line.id}
          line={line}
          detail={`${formatCount(line.quantity, 'unit')} for ${line.orderNumber}`}
        >
          <BooleanInput
            source={`isCollected.${getFieldName(line.id)}`}
            label="Picked up"
            helperText={false}
          />
        </LineInputRow>
      ))}
    </DialogButton>
  );
}
