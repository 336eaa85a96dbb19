import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_WEIGHT_GRAMS } from 'wislet-client/money';
import type { Store } from 'wislet-client/types';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { getArrivalWindow } from '../../domain/orders';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useDeliveryAddress } from '../../queries/addresses';
import { useDeliveryQuote } from '../../queries/delivery';

export function DeliveryEstimate({
  store,
  weightGrams,
}: {
  store: Store;
  weightGrams: number | null | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { formatArrivalWindow } = useDateFormatters();
  const governorate = useDeliveryAddress()?.governorate ?? 'beirut';
  const { status, deliveryUsd } = useDeliveryQuote(governorate, weightGrams ?? DEFAULT_WEIGHT_GRAMS);
  const area = t(`governorates.${governorate}`);
  const arrivalWindow = getArrivalWindow(store);

  if (status === 'unavailable_area') {
    return (
      <ListRow
        start={<IconCircle icon="truck-outline" tone="warning" />}
        title={t('errors.delivery_unavailable')}
        subtitle={area}
      />
    );
  }
  const charge =
    status === 'available'
      ? t('product.deliveryCharge', { area, price: formatPrice(deliveryUsd) })
      : t('product.deliveryTo', { area });

  return (
    <ListRow
      start={<IconCircle icon="truck-outline" />}
      title={charge}
      subtitle={
        arrivalWindow === null
          ? t('brand.promise')
          : `${formatArrivalWindow(arrivalWindow)}\n${t('brand.promise')}`
      }
    />
  );
}
