import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { Button } from '../../components/ui/Button';
import { PickerField } from '../../components/ui/PickerField';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useOrderListQuery, useOrderQuery } from '../../queries/orders';
import type { TicketDraft } from '../../queries/tickets';

interface OrderOption {
  value: string;
  label: string;
}

interface OrderFieldProps {
  control: Control<TicketDraft>;
}

function useOrderOptionFactory(): (order: Order) => OrderOption {
  const { joinFacts } = useFormatters();
  const { formatDate } = useDateFormatters();
  return ({ id, number, createdAt }) => ({ value: id, label: joinFacts([number, formatDate(createdAt)]) });
}

export function OrderField({
  control,
  linkedOption,
}: OrderFieldProps & { linkedOption?: OrderOption }): ReactElement | null {
  const { t } = useTranslation();
  const createOption = useOrderOptionFactory();
  const { value, onChange } = useController({ control, name: 'orderId' }).field;
  const { data: orders = [], hasNextPage, fetchStatus, loadNextPage } = useOrderListQuery();
  const options = orders.map(createOption);
  if (linkedOption && !orders.some(({ id }) => id === linkedOption.value)) {
    options.push(linkedOption);
  }

  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <PickerField
        label={t('support.whichOrder')}
        options={[{ value: '', label: t('support.noOrder') }, ...options]}
        value={value}
        onChange={onChange}
      />
      {hasNextPage && (
        <Button
          variant="text"
          label={t('support.olderOrders')}
          isLoading={fetchStatus === 'fetching'}
          requiresConnection
          onPress={loadNextPage}
        />
      )}
    </>
  );
}

/** For a form that was opened from an order, which can be older than every loaded page of orders. */
export function LinkedOrderField({ control, orderId }: OrderFieldProps & { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const createOption = useOrderOptionFactory();
  const order = useOrderQuery(orderId).data;
  const linkedOption = order ? createOption(order) : { value: orderId, label: t('support.chosenOrder') };

  return <OrderField control={control} linkedOption={linkedOption} />;
}
