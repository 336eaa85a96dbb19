import { FileDownloadOutlined } from '@mui/icons-material';
import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { getCreditNotePdf, getInvoicePdf } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import { formatDate } from 'wislet-client/time';
import type { CreditNote, Order } from 'wislet-client/types';
import { saveAttachment } from '../../api/saveAttachment';
import type { Action } from '../../api/useActionRunner';
import { ActionButton } from '../../components/ActionButton';
import { ItemLabel } from '../../components/ItemLabel';
import { Section } from '../../components/Section';

interface DocumentRowProps {
  title: string;
  issuedAt: string;
  amount: string;
  onDownload: Action;
}

function DocumentRow({ title, issuedAt, amount, onDownload }: DocumentRowProps): ReactElement {
  return (
    <Stack
      role="group"
      aria-label={title}
      direction="row"
      sx={{ justifyContent: 'space-between', alignItems: 'center' }}
    >
      <ItemLabel title={title} details={[formatDate(issuedAt), amount]} />
      <ActionButton
        label="PDF"
        variant="text"
        size="small"
        startIcon={<FileDownloadOutlined />}
        onClick={onDownload}
      />
    </Stack>
  );
}

export function CreditNoteRow({
  creditNote,
  isVoid,
}: {
  creditNote: CreditNote;
  isVoid?: boolean;
}): ReactElement {
  const path = { id: creditNote.orderId, creditNoteId: creditNote.id };

  return (
    <DocumentRow
      title={`Credit note ${creditNote.number}`}
      issuedAt={creditNote.issuedAt}
      amount={isVoid ? 'Void' : formatUsd(-creditNote.amountUsd)}
      onDownload={() => getCreditNotePdf({ path }).then(saveAttachment)}
    />
  );
}

export function OrderDocuments({ order: { id, invoice, creditNotes } }: { order: Order }): ReactElement {
  return (
    <Section title="Documents">
      <DocumentRow
        title={`Invoice ${invoice.number}`}
        issuedAt={invoice.issuedAt}
        amount={invoice.isVoid ? 'Void' : formatUsd(invoice.totalUsd)}
        onDownload={() => getInvoicePdf({ path: { id } }).then(saveAttachment)}
      />
      {creditNotes.map((creditNote) => (
        <CreditNoteRow key={creditNote.id} creditNote={creditNote} isVoid={invoice.isVoid} />
      ))}
    </Section>
  );
}
