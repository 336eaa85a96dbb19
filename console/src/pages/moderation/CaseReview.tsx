import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { decideModerationCase } from 'wislet-client/api';
import { formatDateTime } from 'wislet-client/time';
import type { ContentKind, Hold, ModerationCase } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { ItemLabel } from '../../components/ItemLabel';
import { StatusChip } from '../../components/StatusChip';
import { UserText } from '../../components/UserText';
import { formatCount } from '../../domain/formats';
import { SuspendButton } from '../shoppers/SuspendButton';

const HOLD_NAMES: Record<Hold['reason'], string> = {
  listed_word: 'Has a listed word',
  link: 'Has a link',
  phone_number: 'Has a phone number',
  earlier_removal: 'Their previous one was removed',
};

const REMOVALS: Record<ContentKind, { noun: string; effect: string }> = {
  post: { noun: 'post', effect: 'Its photo, likes and comments are deleted, and its author is told.' },
  comment: { noun: 'comment', effect: 'Its author is told.' },
  review: { noun: 'review', effect: "It leaves the product's rating, and its author is told." },
  profile: { noun: 'name', effect: 'The shopper is told, and has no name until they choose another.' },
  answer: {
    noun: 'answer',
    effect: "It leaves the shopper's chat, and they are told. Edit the product to change future answers.",
  },
};

export function CaseReview({ moderationCase }: { moderationCase: ModerationCase }): ReactElement {
  const { id, kind, author, text, isHidden, hold, reports, reportCount } = moderationCase;
  const { noun, effect } = REMOVALS[kind];
  const visibility = isHidden ? 'Hidden' : 'Still visible';

  async function decideCase(decision: 'approve' | 'remove', successMessage: string): Promise<string> {
    await decideModerationCase({ path: { id }, body: { decision, expectedText: text } });
    return successMessage;
  }

  return (
    <Stack spacing={1.5} sx={{ alignItems: 'start' }}>
      <StatusChip
        label={reportCount === 0 ? visibility : `${visibility} · ${formatCount(reportCount, 'report')}`}
        tone={isHidden ? 'error' : 'warning'}
      />
      {hold && <ItemLabel title={HOLD_NAMES[hold.reason]} details={[hold.match]} />}
      {reports.map((report) => (
        <ItemLabel
          key={report.id}
          title={report.reason}
          details={[report.reporterName, formatDateTime(report.createdAt)]}
        />
      ))}
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
        <ActionButton
          label={isHidden ? 'Approve' : 'Dismiss reports'}
          size="small"
          onClick={() =>
            decideCase('approve', isHidden ? 'Approved. Everyone can see it.' : 'Reports dismissed.')
          }
        />
        <DialogButton
          label={`Remove ${noun}`}
          size="small"
          color="error"
          title={`Remove this ${noun}?`}
          message={`${effect} This cannot be undone.`}
          initialValues={{}}
          onSubmit={() => decideCase('remove', 'Removed.')}
        >
          <UserText text={text} />
        </DialogButton>
        {kind !== 'answer' && <SuspendButton shopper={author} size="small" variant="text" />}
      </Stack>
    </Stack>
  );
}
