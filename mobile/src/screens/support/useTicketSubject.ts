import { useTranslation } from 'react-i18next';
import type { SupportTicket } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';

export function useTicketSubject(ticket: SupportTicket | undefined): string {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();

  if (ticket === undefined) {
    return t('support.title');
  }
  return ticket.orderNumber === null
    ? t(ticket.product ? 'support.productQuestion' : 'support.generalQuestion')
    : t('orders.number', { number: isolateText(ticket.orderNumber) });
}
