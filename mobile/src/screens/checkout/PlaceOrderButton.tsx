import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Address, Order, PlaceOrderData } from 'wislet-client/types';
import { hasErrorCode } from '../../api/problem';
import { PhoneVerification } from '../../components/codes/PhoneVerification';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import type { SheetController } from '../../components/ui/useSheet';
import { useFormatters } from '../../i18n/useFormatters';
import type { Mutation } from '../../queries/core/useOptimisticMutation';
import type { CheckoutQuote } from './useCheckoutQuote';

export interface PlaceOrderButtonProps {
  quote: CheckoutQuote;
  orderMutation: Mutation<PlaceOrderData['body'], Order>;
  verificationSheet: SheetController;
}

/** If the order needs a verified phone, a sheet asks for the code and then sends the order again. */
export function PlaceOrderButton(props: PlaceOrderButtonProps & { address: Address }): ReactElement {
  const { quote, address, orderMutation, verificationSheet } = props;
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const lbpPerUsd = quote.exchangeRateQuery.data?.lbpPerUsd;
  const couponPreview = quote.coupon.preview;
  const isAvailable = quote.delivery.status === 'available';

  function placeOrder(): void {
    const request = {
      addressId: address.id,
      deliverLocalItemsFirst: quote.isLocalFirst,
      couponCode: couponPreview?.refusal === null ? couponPreview.coupon?.code : undefined,
      expectedAddress: address,
      expectedTotalUsd: quote.totalUsd,
      expectedLbpPerUsd: lbpPerUsd,
    };
    orderMutation.mutate(request, {
      onError: (error) => {
        if (hasErrorCode(error, 'phone_verification_required')) {
          verificationSheet.openSheet();
        }
      },
    });
  }

  return (
    <>
      <Button
        label={
          isAvailable
            ? t('checkout.placeOrderFor', { total: formatPrice(quote.totalUsd) })
            : t('checkout.placeOrder')
        }
        disabled={!isAvailable || lbpPerUsd === undefined}
        isLoading={orderMutation.isPending}
        requiresConnection
        onPress={placeOrder}
      />
      <Sheet controller={verificationSheet} title={t('phoneVerification.title')}>
        <PhoneVerification
          message={t('phoneVerification.message')}
          submitLabel={t('phoneVerification.verifyAndOrder')}
          suggestedPhone={address.phone}
          onVerified={() => verificationSheet.closeSheet(placeOrder)}
        />
      </Sheet>
    </>
  );
}
