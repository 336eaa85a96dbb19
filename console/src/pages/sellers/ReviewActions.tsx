import type { ReactElement } from 'react';
import {
  approveSellerApplication,
  rejectSellerApplication,
  reviewSellerApplication,
} from 'wislet-client/api';
import { ApprovalSchema } from 'wislet-client/schemas';
import type { SellerApplication } from 'wislet-client/types';
import { explainInvalidState } from '../../api/RequestError';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';

const explainClosedApplication = explainInvalidState(
  'Someone else has just decided this application, or its account was deleted. Nothing was done.',
);

const NOTE_INPUT = {
  source: 'reviewerNote',
  label: 'Note to the applicant',
  maxLength: ApprovalSchema.properties.reviewerNote.maxLength,
  multiline: true,
};

export function ReviewActions({ application }: { application: SellerApplication }): ReactElement {
  const path = { id: application.id };

  return (
    <>
      {application.status === 'submitted' && (
        <ActionButton
          label="Start review"
          onClick={() => reviewSellerApplication({ path }).then(() => undefined, explainClosedApplication)}
        />
      )}
      <DialogButton
        label="Reject"
        color="error"
        title="Reject this application?"
        message="The applicant is notified and may apply again in 30 days."
        initialValues={{ reviewerNote: '' }}
        onSubmit={(body) =>
          rejectSellerApplication({ path, body }).then(
            () => 'Application rejected.',
            explainClosedApplication,
          )
        }
      >
        <ContentInput {...NOTE_INPUT} isRequired autoFocus />
      </DialogButton>
      <DialogButton
        label="Approve"
        variant="contained"
        title="Approve this application?"
        message="This creates a local store, which the applicant runs from the app. They are notified."
        initialValues={{ storeName: application.businessName, reviewerNote: '' }}
        onSubmit={(body) =>
          approveSellerApplication({ path, body }).then(() => 'Store created.', explainClosedApplication)
        }
      >
        <ContentInput
          source="storeName"
          label="Store name"
          maxLength={ApprovalSchema.properties.storeName.maxLength}
          isRequired
        />
        <ContentInput {...NOTE_INPUT} />
      </DialogButton>
    </>
  );
}
