import { Box } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { ProductInputSchema } from 'wislet-client/schemas';
import type { OperatorProduct } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { CategoryInput } from '../../components/inputs/CategoryInput';
import { ImagesInput } from '../../components/inputs/ImagesInput';
import { LocalizedInput } from '../../components/inputs/LocalizedInput';
import { StoreInput } from '../../components/inputs/StoreInput';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/formats';
import { AttributesSection } from './AttributesSection';
import { DraftTranslation } from './DraftTranslation';
import { RetryDownloadsButton } from './RetryDownloadsButton';
import { SizeChartSection } from './SizeChartSection';
import { VariantsSection } from './VariantsSection';

function PendingImageNotices({ product }: { product: OperatorProduct }): ReactElement {
  const failedImages = product.pendingImages.filter(({ downloadError }) => downloadError !== null);
  const queuedCount = product.pendingImages.length - failedImages.length;

  return (
    <>
      {queuedCount > 0 && (
        <Notice tone="info">Waiting to download {formatCount(queuedCount, 'image')} from the store.</Notice>
      )}
      {failedImages.length > 0 && (
        <Notice action={<RetryDownloadsButton productIds={[product.id]} />}>
          <strong>{formatCount(failedImages.length, 'image')} could not be downloaded.</strong> Retry, or add
          your own.
          {failedImages.map(({ sourceUrl, downloadError }) => (
            <Box key={sourceUrl} component="small" title={downloadError ?? ''} sx={{ display: 'block' }}>
              {sourceUrl}
            </Box>
          ))}
        </Notice>
      )}
    </>
  );
}

/** The inputs of ProductValues. product is absent until it is first saved. */
export function ProductFields({ product }: { product?: OperatorProduct }): ReactElement {
  return (
    <>
      <Section title="Details">
        <LocalizedInput
          source="title"
          label="Title"
          maxLength={ProductInputSchema.properties.title.properties.en.maxLength}
          needsOneLanguage
        />
        <LocalizedInput
          source="description"
          label="Description"
          maxLength={ProductInputSchema.properties.description.properties.en.maxLength}
          multiline
        />
        <DraftTranslation />
        <Columns>
          {product === undefined && <StoreInput isRequired />}
          <CategoryInput isRequired />
          <BooleanInput source="active" label="Show to shoppers" helperText={false} />
        </Columns>
      </Section>
      <Section title="Images" hint="The first is the cover. Each can be up to 10 MB.">
        {product && <PendingImageNotices product={product} />}
        <ImagesInput purpose="product" />
      </Section>
      <VariantsSection />
      <AttributesSection />
      <SizeChartSection />
    </>
  );
}
