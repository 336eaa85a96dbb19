import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { TextField } from '../../components/ui/TextField';
import { describeError } from '../../i18n/describeError';
import { useCouponTexts } from '../../i18n/useCouponTexts';
import type { CheckoutCoupon } from './useCheckoutCoupon';

const MAX_CODE_LENGTH = 60;

/** The footer's button checks what is typed. */
export function CouponField({ coupon }: { coupon: CheckoutCoupon }): ReactElement {
  const { t } = useTranslation();
  const { describeBenefit, describeRefusal } = useCouponTexts();
  const { draft, preview, error } = coupon;
  const { value: text, onChange } = useController({ control: draft.control, name: 'text' }).field;
  const removeButton = (
    <IconButton icon="close" shape="small" label={t('coupons.remove')} onPress={coupon.removeCoupon} />
  );
  const refusalMessage = preview?.refusal ? describeRefusal(preview.refusal, preview.coupon) : undefined;

  if (preview?.coupon && preview.refusal === null) {
    return (
      <ListRow
        start={<IconCircle icon="ticket-percent-outline" />}
        title={preview.coupon.code}
        subtitle={describeBenefit(preview.coupon)}
        end={removeButton}
      />
    );
  }
  return (
    <TextField
      label={t('coupons.field')}
      value={text}
      onChangeText={onChange}
      onSubmitEditing={coupon.checkText}
      errorMessage={error === null ? refusalMessage : describeError(error)}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_CODE_LENGTH}
      end={text !== '' && removeButton}
    />
  );
}
