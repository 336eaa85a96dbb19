import { Link } from '@mui/material';
import type { ReactElement } from 'react';
import { answerProductRequest, declineProductRequest } from 'wislet-client/api';
import { formatUsd } from 'wislet-client/money';
import { RequestDeclineSchema } from 'wislet-client/schemas';
import { formatDateTime } from 'wislet-client/time';
import type { ProductRequest } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { DialogButton } from '../../components/DialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';
import { ProductInput } from '../../components/inputs/ProductInput';
import { ItemLabel } from '../../components/ItemLabel';
import { Page } from '../../components/Page';
import { PrivatePhoto } from '../../components/PrivatePhoto';
import { RecordBoundary } from '../../components/RecordBoundary';
import { Section } from '../../components/Section';
import { UserText } from '../../components/UserText';
import { formatShopperName, getPreferredText, truncateText } from '../../domain/formats';
import { REQUEST_STATUSES } from '../../domain/statuses';
import { explainDecidedRequest } from './explainDecidedRequest';
import { RequestedProductForm } from './RequestedProductForm';

function RequestActions({ id }: ProductRequest): ReactElement {
  return (
    <>
      <DialogButton
        label="Decline"
        color="error"
        title="Decline this request?"
        initialValues={{ reason: '' }}
        onSubmit={(body) =>
          declineProductRequest({ path: { id }, body }).then(
            () => 'Declined. The shopper has been told.',
            explainDecidedRequest,
          )
        }
      >
        <ContentInput
          source="reason"
          label="Reason"
          helperText="The shopper reads it. It is not translated."
          maxLength={RequestDeclineSchema.properties.reason.maxLength}
          isRequired
          multiline
          autoFocus
        />
      </DialogButton>
      <DialogButton
        label="We already sell it"
        title="Answer with a product"
        submitLabel="Send"
        initialValues={{ productId: '' }}
        onSubmit={(body) =>
          answerProductRequest({ path: { id }, body }).then(
            () => 'The shopper has been told.',
            explainDecidedRequest,
          )
        }
      >
        <ProductInput source="productId" />
      </DialogButton>
    </>
  );
}

function RequestDetails(request: ProductRequest): ReactElement {
  const { id, shopper, status, link, photoUrl, note, product, declineReason } = request;

  return (
    <Page
      title={`Request ${id}`}
      status={REQUEST_STATUSES[status]}
      actions={status === 'open' && <RequestActions {...request} />}
      hasBackLink
    >
      <Columns weights={[1, 2]}>
        <Section title="Asked for">
          <ItemLabel
            title={formatShopperName(shopper)}
            to={`/shoppers/${shopper.id}`}
            details={[formatDateTime(request.createdAt)]}
          />
          {link && (
            <Link href={link} target="_blank" rel="noreferrer" sx={{ overflowWrap: 'anywhere' }}>
              {truncateText(new URL(link).href)}
            </Link>
          )}
          {photoUrl && (
            <div>
              <PrivatePhoto url={photoUrl} />
            </div>
          )}
          {note && <UserText text={note} />}
        </Section>
        {status === 'open' ? (
          <RequestedProductForm key={id} requestId={id} />
        ) : (
          <Section title="Answer">
            {declineReason && <UserText text={declineReason} />}
            {product && (
              <ItemLabel
                imageUrl={product.imageUrl}
                title={getPreferredText(product.title)}
                to={`/products/${product.id}`}
                details={[product.store.name, formatUsd(product.priceUsd)]}
              />
            )}
          </Section>
        )}
      </Columns>
    </Page>
  );
}

export function RequestPage(): ReactElement {
  return <RecordBoundary<ProductRequest>>{(request) => <RequestDetails {...request} />}</RecordBoundary>;
}
