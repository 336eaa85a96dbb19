import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TicketInputSchema } from 'wislet-client/schemas';
import type { SupportTicket } from 'wislet-client/types';
import { FormPhotosField } from '../../components/forms/FormPhotosField';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Notice } from '../../components/ui/Notice';
import { PickerField } from '../../components/ui/PickerField';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { useOrderListQuery } from '../../queries/orders';
import { useCreateTicketMutation, type TicketDraft } from '../../queries/tickets';

export function NewTicketScreen({ navigation, route }: ScreenProps<'NewTicket'>): ReactElement {
  const { t } = useTranslation();
  const { joinFacts } = useFormatters();
  const { formatDate } = useDateFormatters();
  const { orderId = '', photoUri } = route.params;
  const orders = useOrderListQuery().data ?? [];
  const orderOptions = [
    { value: '', label: t('support.noOrder') },
    ...orders.map(({ id, number, createdAt }) => ({
      value: id,
      label: joinFacts([number, formatDate(createdAt)]),
    })),
  ];
  const { control, handleSubmit, formState } = useForm<TicketDraft>({
    defaultValues: { orderId, message: '', photoUris: photoUri ? [photoUri] : [] },
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const mutation = useCreateTicketMutation();
  const submitForm = handleSubmit((draft) => mutation.mutate(draft, { onSuccess: showTicket }));

  function showTicket(ticket: SupportTicket): void {
    allowLeaving();
    navigation.replace('Ticket', { ticketId: ticket.id });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('support.newTicket')} />}
      footer={<SubmitFooter label={t('common.send')} mutation={mutation} onSubmit={submitForm} />}
    >
      <ScrollContent>
        {orders.length > 0 && (
          <Controller
            control={control}
            name="orderId"
            render={({ field }) => (
              <PickerField
                label={t('support.whichOrder')}
                options={orderOptions}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <FormTextField
          control={control}
          name="message"
          label={t('support.message')}
          placeholder={t('support.messagePlaceholder')}
          maxLength={TicketInputSchema.properties.message.maxLength}
          multiline
        />
        <FormPhotosField
          control={control}
          name="photoUris"
          label={t('support.photos')}
          maxCount={TicketInputSchema.properties.photos.maxItems}
          destination={{ name: 'NewTicket', params: { orderId } }}
        />
        <Notice tone="primary" icon="lock-outline" message={t('support.privacy')} />
      </ScrollContent>
    </Screen>
  );
}
