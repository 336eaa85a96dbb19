import type { ReactElement } from 'react';
import { answerProductRequest } from 'wislet-client/api';
import { ProductInputSchema, VariantInputSchema } from 'wislet-client/schemas';
import type { ProductInput } from 'wislet-client/types';
import { convertToRequestError, RequestError } from '../../api/RequestError';
import { ActionForm } from '../../components/ActionForm';
import { Columns } from '../../components/Columns';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { CategoryInput } from '../../components/inputs/CategoryInput';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { ImagesInput } from '../../components/inputs/ImagesInput';
import { LocalizedInput } from '../../components/inputs/LocalizedInput';
import { StoreInput } from '../../components/inputs/StoreInput';
import { Section } from '../../components/Section';

const { priceUsd, weightGrams, stock, options } = VariantInputSchema.properties;
import { explainDecidedRequest } from './explainDecidedRequest';

interface ProductValues extends Pick<ProductInput, 'storeId' | 'categoryId' | 'title' | 'images'> {
  priceUsd: number | null;
  weightGrams: number | null;
  stock: number;
  options: { size: string; colour: string };
}

const INITIAL_VALUES: ProductValues = {
  storeId: '',
  categoryId: '',
  title: { ar: '', en: '' },
  images: [],
  priceUsd: null,
  weightGrams: null,
  stock: 1,
  options: { size: '', colour: '' },
};

function buildProduct({ storeId, categoryId, title, images, ...variant }: ProductValues): ProductInput {
  const filledOptions = Object.entries(variant.options).filter(([, value]) => value.trim() !== '');
  const variants = [
    { ...variant, priceUsd: variant.priceUsd ?? 0, options: Object.fromEntries(filledOptions) },
  ];
  return { storeId, categoryId, title, images, variants };
}

export function RequestedProductForm({ requestId }: { requestId: string }): ReactElement {
  async function answerRequest(values: ProductValues): Promise<string> {
    try {
      await answerProductRequest({
        path: { id: requestId },
        body: { newProduct: buildProduct(values) },
      }).catch(explainDecidedRequest);
    } catch (error) {
      const { message, code, fieldErrors } = convertToRequestError(error);
      throw 'newProduct.storeId' in fieldErrors
        ? new RequestError(message, code, { storeId: 'This store is paused' })
        : error;
    }
    return 'The product is for sale, and the shopper has been told.';
  }

  return (
    <ActionForm initialValues={INITIAL_VALUES} onSubmit={answerRequest} warnWhenUnsavedChanges ignoresEnter>
      <Section
        title="Make the product"
        hint="It goes on sale for everyone, and the shopper is sent its price"
      >
        <LocalizedInput
          source="title"
          label="Title"
          maxLength={ProductInputSchema.properties.title.properties.en.maxLength}
          needsOneLanguage
        />
        <Columns>
          <StoreInput isRequired helperText="Its lead time becomes the arrival window." />
          <CategoryInput isRequired />
          <ContentInput
            source="options.size"
            label="Size"
            maxLength={options.additionalProperties.maxLength}
          />
          <ContentInput
            source="options.colour"
            label="Colour"
            maxLength={options.additionalProperties.maxLength}
          />
        </Columns>
        <Columns weights={[1, 1, 1]}>
          <DecimalInput
            source="priceUsd"
            label="Price"
            unit="USD"
            min={priceUsd.minimum}
            max={priceUsd.maximum}
            decimalCount={2}
            helperText="With customs."
            isMoney
            isRequired
          />
          <DecimalInput
            source="weightGrams"
            label="Weight"
            unit="g"
            min={weightGrams.minimum}
            max={weightGrams.maximum}
          />
          <DecimalInput source="stock" label="Stock" min={1} max={stock.maximum} isRequired />
        </Columns>
        <ImagesInput purpose="product" />
      </Section>
      <SubmitBar label="Create and send" />
    </ActionForm>
  );
}
