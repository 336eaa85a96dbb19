import { Divider, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { approveProduct, rejectProduct } from 'wislet-client/api';
import type { ProductSubmission } from 'wislet-client/types';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';
import { ItemLabel } from '../../components/ItemLabel';
import { ResourceList } from '../../components/lists/ResourceList';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { formatAge } from '../../domain/dates';
import { getPreferredText } from '../../domain/formats';
import { SubmissionTable } from './SubmissionTable';

const MAX_NOTE_LENGTH = 500;

function SubmissionReview({ submission }: { submission: ProductSubmission }): ReactElement {
  const { id: expectedSubmissionId, published, proposed, submittedAt } = submission;
  const path = { id: proposed.id };
  const title = getPreferredText(proposed.title);
  // Resuming needs approval only after a takedown.
  const isResumeRequest = published?.active === false && proposed.active;

  return (
    <Stack component="article" spacing={1.5} sx={{ padding: 2.5 }}>
      <ItemLabel
        title={title}
        to={`/products/${proposed.id}`}
        details={[
          published ? 'Change' : 'New product',
          proposed.storeName,
          `Waiting for ${formatAge(submittedAt)}`,
        ]}
      />
      {isResumeRequest && <Notice>It was taken down. Approving puts it back on sale.</Notice>}
      {submission.earlierRejectionNote && (
        <Notice>
          It was rejected earlier: <bdi>{submission.earlierRejectionNote}</bdi>
        </Notice>
      )}
      <SubmissionTable submission={submission} />
      <Stack direction="row" spacing={1} sx={{ justifyContent: 'end' }}>
        <DialogButton
          label="Reject"
          color="error"
          title={`Reject ${published ? 'the change to ' : ''}${title}?`}
          message={`The seller is told, and can edit it again.${published?.active ? ' The approved version stays on sale.' : ''}`}
          initialValues={{ note: '' }}
          onSubmit={({ note }) =>
            rejectProduct({ path, body: { note, expectedSubmissionId } }).then(() => 'Rejected.')
          }
        >
          <ContentInput
            source="note"
            label="What should the seller change?"
            helperText="It is not translated."
            maxLength={MAX_NOTE_LENGTH}
            isRequired
            multiline
            autoFocus
          />
        </DialogButton>
        <ActionButton
          label="Approve"
          variant="contained"
          onClick={() =>
            approveProduct({ path, body: { expectedSubmissionId } }).then(() => `Approved: ${title}`)
          }
        />
      </Stack>
    </Stack>
  );
}

function SubmissionList(): ReactElement {
  const { data: submissions = [] } = useListContext<ProductSubmission>();

  return (
    <Stack divider={<Divider />}>
      {submissions.map((submission) => (
        <SubmissionReview key={submission.id} submission={submission} />
      ))}
    </Stack>
  );
}

export function SubmissionListPage(): ReactElement {
  return (
    <Page
      title="Seller products"
      subtitle="New products, and changes to text or photos, oldest first. Prices and stock need no approval."
    >
      <ResourceList emptyMessage="Nothing is waiting for approval.">
        <SubmissionList />
      </ResourceList>
    </Page>
  );
}
