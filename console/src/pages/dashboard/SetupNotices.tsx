import type { ReactElement } from 'react';
import { useGetList } from 'react-admin';
import { useDeliveryRatesQuery, useSettingsQuery } from '../../api/queries';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';

/** What a new shop still lacks. */
export function SetupNotices(): ReactElement {
  const { data: rates } = useDeliveryRatesQuery();
  const { data: settings } = useSettingsQuery();
  const { data: products } = useGetList('products', { pagination: { page: 1, perPage: 1 } });

  return (
    <>
      {rates?.every(({ available }) => !available) && (
        <Notice action={<LinkButton label="Set delivery rates" to="/delivery-rates" />}>
          Nobody can order yet, because no governorate has delivery.
        </Notice>
      )}
      {settings?.lbpPerUsd === null && (
        <Notice action={<LinkButton label="Set the exchange rate" to="/settings" />}>
          Without an exchange rate, shoppers are asked for cents instead of Lebanese pounds.
        </Notice>
      )}
      {settings?.businessPhone === '' && settings.businessEmail === '' && (
        <Notice action={<LinkButton label="Add contact details" to="/settings" />}>
          The public Contact page has no phone or email.
        </Notice>
      )}
      {products?.length === 0 && (
        <Notice action={<LinkButton label="Import products" to="/catalog-imports/create" />}>
          The shop has no products yet.
        </Notice>
      )}
    </>
  );
}
