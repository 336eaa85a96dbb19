import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDecimal } from 'wislet-client/numbers';
import type { SellerLine } from 'wislet-client/types';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import { LineItemRow } from '../../../components/order/LineItemRow';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Sheet } from '../../../components/ui/Sheet';
import { SheetBody } from '../../../components/ui/SheetBody';
import { useSheet } from '../../../components/ui/useSheet';
import { useSheetDiscardGuard } from '../../../components/ui/useSheetDiscardGuard';

interface ShortageProps {
  line: SellerLine;
  onSubmit: (missingQuantity: number) => void;
}

function ShortageForm({ line, onSubmit }: ShortageProps): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({ values: { quantity: String(line.quantity) } });
  useSheetDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(({ quantity }) => onSubmit(parseDecimal(quantity) ?? line.quantity));

  return (
    <SheetBody
      footer={
        <Button
          variant="destructive"
          label={t('seller.orders.confirmShortage')}
          requiresConnection
          onPress={() => void submitForm()}
        />
      }
    >
      <LineItemRow line={line} quantity={line.quantity} />
      {line.quantity > 1 && (
        <FormNumberField
          control={control}
          name="quantity"
          label={t('seller.orders.missingQuantity')}
          limits={{ minimum: 1, maximum: line.quantity }}
        />
      )}
      <AppText color="textMuted">{t('seller.orders.shortageMessage')}</AppText>
    </SheetBody>
  );
}

export function ShortageButton({
  line,
  disabled,
  onSubmit,
}: ShortageProps & { disabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();

  return (
    <>
      <Button
        variant="destructiveText"
        label={t('seller.orders.shortage')}
        disabled={disabled}
        isCompact
        requiresConnection
        onPress={sheet.openSheet}
      />
      <Sheet hasOwnScrollView controller={sheet} title={t('seller.orders.shortage')}>
        <ShortageForm line={line} onSubmit={(quantity) => sheet.closeSheet(() => onSubmit(quantity))} />
      </Sheet>
    </>
  );
}
