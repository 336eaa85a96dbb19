import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SupportTicket } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Card } from '../../components/ui/layout';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TitleRow } from '../../components/ui/TitleRow';
import { Touchable } from '../../components/ui/Touchable';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import type { ScreenProps } from '../../navigation/types';
import { useTicketListQuery } from '../../queries/tickets';
import { TicketStatusBadge } from './TicketStatusBadge';
import { useTicketSubject } from './useTicketSubject';

function TicketCard({ ticket }: { ticket: SupportTicket }): ReactElement {
  const navigation = useNavigation();
  const { formatAge } = useDateFormatters();
  const subject = useTicketSubject(ticket);
  const lastMessage = ticket.replies.at(-1)?.text ?? ticket.message;

  return (
    <Touchable
      label={subject}
      accessibilityHint={lastMessage}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    >
      <Card gap="xs">
        <TitleRow title={subject}>
          <TicketStatusBadge status={ticket.status} />
        </TitleRow>
        <AppText numberOfLines={2}>{lastMessage}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatAge(ticket.updatedAt)}
        </AppText>
      </Card>
    </Touchable>
  );
}

function renderTicket(ticket: SupportTicket): ReactElement {
  return <TicketCard ticket={ticket} />;
}

export function TicketsScreen({ navigation }: ScreenProps<'Tickets'>): ReactElement {
  const { t } = useTranslation();
  const ticketsQuery = useTicketListQuery();
  const newTicketAction = {
    label: t('support.newTicket'),
    onPress: (): void => navigation.navigate('NewTicket', {}),
  };

  return (
    <Screen
      header={<ScreenHeader title={t('support.title')} />}
      footer={Boolean(ticketsQuery.data?.length) && <Button icon="plus" {...newTicketAction} />}
    >
      <PagedList
        query={ticketsQuery}
        renderItem={renderTicket}
        emptyState={
          <EmptyState
            icon="lifebuoy"
            title={t('support.emptyTitle')}
            message={t('support.emptyMessage')}
            action={newTicketAction}
          />
        }
      />
    </Screen>
  );
}
