import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TicketInputSchema } from 'wislet-client/schemas';
import type { SupportTicket } from 'wislet-client/types';
import { FormPhotosField } from '../../components/forms/FormPhotosField';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { AttachedProduct } from '../../components/product/AttachedProduct';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { ScreenProps } from '../../navigation/types';
import { useCreateTicketMutation, type TicketDraft } from '../../queries/tickets';
import { LinkedOrderField, OrderField } from './OrderField';

export function NewTicketScreen({ navigation, route }: ScreenProps<'NewTicket'>): ReactElement {
  const { t } = useTranslation();
  const { orderId = '', productId, question = '', photoUri, draft: unsentReply } = route.params;
  const form = useForm<TicketDraft>({
    defaultValues: { orderId, message: question, photoUris: photoUri ? [photoUri] : [], ...unsentReply },
  });
  const { control, handleSubmit, formState } = form;
  const { allowLeaving } = useDiscardGuard(
    formState.isDirty || photoUri !== undefined || unsentReply !== undefined,
  );
  const mutation = useFieldErrors(form, useCreateTicketMutation(productId));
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
        {productId !== undefined && <AttachedProduct productId={productId} />}
        {orderId !== '' && <LinkedOrderField control={control} orderId={orderId} />}
        {orderId === '' && productId === undefined && <OrderField control={control} />}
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
          rejectedUri={mutation.rejectedPhotoUri}
          destination={{ name: 'NewTicket', params: { orderId, productId, question } }}
        />
        <Notice tone="primary" icon="lock-outline" message={t('support.privacy')} />
      </ScrollContent>
    </Screen>
  );
}
