import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CreditNote } from 'wislet-client/types';
import { useServices } from '../../context/ServicesContext';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useCreditNotePdfMutation } from '../../queries/orders';
import { Button } from '../ui/Button';
import { Card } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

function CreditNoteRow({ creditNote }: { creditNote: CreditNote }): ReactElement {
  const { t } = useTranslation();
  const { sharer } = useServices();
  const { isolateText, joinFacts, formatPrice } = useFormatters();
  const { formatDate } = useDateFormatters();
  const shareMutation = useCreditNotePdfMutation(creditNote, (document) => sharer.sharePdf(document));

  return (
    <ListRow
      title={t('invoice.creditNote', { amount: formatPrice(creditNote.amountUsd) })}
      subtitle={joinFacts([isolateText(creditNote.number), formatDate(creditNote.issuedAt)])}
      end={
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('invoice.pdf')}
          isCompact
          isLoading={shareMutation.isPending}
          requiresConnection
          onPress={() => shareMutation.mutate()}
        />
      }
    />
  );
}

export function CreditNotes({ creditNotes }: { creditNotes: CreditNote[] }): ReactElement | null {
  return creditNotes.length === 0 ? null : (
    <Card>
      {creditNotes.map((creditNote) => (
        <CreditNoteRow key={creditNote.id} creditNote={creditNote} />
      ))}
    </Card>
  );
}
