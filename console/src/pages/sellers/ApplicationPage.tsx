import { Avatar, Link } from '@mui/material';
import type { ReactElement } from 'react';
import { useGetOne } from 'react-admin';
import { collapseLineBreaks } from 'wislet-client/text';
import { formatDate, formatDateTime } from 'wislet-client/time';
import type { OperatorShopper, SellerApplication } from 'wislet-client/types';
import { CategoryName } from '../../components/CategoryName';
import { Columns } from '../../components/Columns';
import { FactList } from '../../components/FactList';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PhoneLink } from '../../components/PhoneLink';
import { RecordBoundary } from '../../components/RecordBoundary';
import { Section } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { GOVERNORATE_NAMES } from '../../domain/governorates';
import { getListPath } from '../../domain/paths';
import { APPLICATION_STATUSES } from '../../domain/statuses';
import { ReviewActions } from './ReviewActions';

function ApplicationDetails({ application }: { application: SellerApplication }): ReactElement {
  const { logoUrl, socialLink, decidedAt, reapplyAt, storeId } = application;
  const { data: applicant } = useGetOne<OperatorShopper>('shoppers', { id: application.userId });
  const isApplicantDeleted = Boolean(applicant?.deletionRequestedAt);

  return (
    <Page
      hasBackLink
      title={application.businessName}
      subtitle={`Applied ${formatDateTime(application.createdAt)}`}
      status={APPLICATION_STATUSES[application.status]}
      actions={
        <>
          {decidedAt === null && !isApplicantDeleted && <ReviewActions application={application} />}
          {storeId !== null && (
            <>
              <LinkButton
                label="View the store's products"
                to={getListPath('products', { storeId })}
                variant="outlined"
              />
              <LinkButton label="Add a product" to={`/products/create?storeId=${storeId}`} />
            </>
          )}
        </>
      }
    >
      {isApplicantDeleted && (
        <Notice>This shopper's account was deleted, so the application is about to be erased.</Notice>
      )}
      <Columns weights={[3, 2]}>
        <Section title="About the business">
          {logoUrl && (
            <Avatar
              variant="rounded"
              src={`${logoUrl}?size=medium`}
              alt="Logo"
              sx={{ width: 120, height: 120 }}
            />
          )}
          <UserText
            text={collapseLineBreaks(application.description) || 'The applicant gave no description.'}
          />
        </Section>
        <Section title="Details">
          <FactList
            facts={{
              Sells: <CategoryName categoryId={application.category} />,
              Governorate: GOVERNORATE_NAMES[application.governorate],
              Phone: <PhoneLink phone={application.phone} />,
              'Social link': socialLink && (
                <Link href={socialLink} target="_blank" rel="noreferrer">
                  {socialLink}
                </Link>
              ),
              Decided: decidedAt && formatDateTime(decidedAt),
              Note: application.reviewerNote,
              'May reapply': reapplyAt && formatDate(reapplyAt),
            }}
          />
        </Section>
      </Columns>
    </Page>
  );
}

export function ApplicationPage(): ReactElement {
  return (
    <RecordBoundary<SellerApplication>>
      {(application) => <ApplicationDetails application={application} />}
    </RecordBoundary>
  );
}
