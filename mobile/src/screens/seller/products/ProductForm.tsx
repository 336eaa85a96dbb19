import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_WEIGHT_GRAMS } from 'wislet-client/money';
import { VariantInputSchema } from 'wislet-client/schemas';
import type { Category, SellerProduct } from 'wislet-client/types';
import { FormNumberField } from '../../../components/forms/FormNumberField';
import { FormPhotosField } from '../../../components/forms/FormPhotosField';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import { useFieldErrors } from '../../../components/forms/useFieldErrors';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { TextLink } from '../../../components/ui/TextLink';
import { useFeedback } from '../../../context/FeedbackContext';
import { useSaveProductMutation } from '../../../queries/sellerProducts';
import { OptionFields } from './OptionFields';
import { CategoryField, DescriptionFields, TitleFields } from './productTextFields';
import { SubmissionNotice } from './SubmissionNotice';
import { useProductForm } from './useProductForm';
import { PriceField, VariantFields } from './VariantFields';

const MAX_PHOTO_COUNT = 8;

export interface ProductFormProps {
  header: ReactElement;
  /** Absent for a new product. */
  product?: SellerProduct;
  recoveredPhotoUri: string | undefined;
}

export function ProductForm(props: ProductFormProps & { categories: Category[] }): ReactElement {
  const { header, product, recoveredPhotoUri, categories } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { form, edit, isRestored, confirmRestart, discardEdit } = useProductForm(product, recoveredPhotoUri);
  const { control } = form;
  const mutation = useFieldErrors(form, useSaveProductMutation(discardEdit));
  const hasOwnPrices = edit.initialDraft.price === '' && edit.initialDraft.variants.length > 1;

  function closeForm({ submission }: SellerProduct): void {
    const isSubmitted = submission !== undefined && submission.id !== product?.submission?.id;
    showToast({ message: t(isSubmitted ? 'seller.form.submitted' : 'seller.saved') });
    navigation.dispatch(StackActions.popTo('SellerProducts'));
  }

  const submitForm = form.handleSubmit((draft) =>
    mutation.mutate({ ...edit, draft, product }, { onSuccess: closeForm }),
  );

  return (
    <Screen
      header={header}
      footer={
        <SubmitFooter
          label={t(product && !product.submission?.isNew ? 'common.save' : 'seller.form.submit')}
          mutation={mutation}
          onSubmit={submitForm}
        />
      }
    >
      <ScrollContent>
        {isRestored && (
          <Notice icon="content-save-outline" message={t('seller.form.restored')}>
            <TextLink label={t('seller.form.restart')} onPress={confirmRestart} />
          </Notice>
        )}
        {product && (
          <SubmissionNotice
            product={product}
            onWithdrawn={() => void discardEdit().then(navigation.goBack)}
          />
        )}
        <FormPhotosField
          control={control}
          name="photoUris"
          label={t('seller.form.photos')}
          maxCount={MAX_PHOTO_COUNT}
          rejectedUri={mutation.rejectedPhotoUri}
          destination={{ name: 'ProductForm', params: { productId: product?.id } }}
          isRequired
        />
        <TitleFields control={control} />
        <CategoryField control={control} categories={categories} />
        {!hasOwnPrices && <PriceField control={control} name="price" />}
        <OptionFields form={form} />
        <VariantFields
          control={control}
          product={product}
          initialDraft={edit.initialDraft}
          hasOwnPrices={hasOwnPrices}
        />
        <FormNumberField
          control={control}
          name="weightGrams"
          label={t('seller.form.weight')}
          hint={t('seller.form.weightHint', { grams: DEFAULT_WEIGHT_GRAMS })}
          limits={VariantInputSchema.properties.weightGrams}
          isOptional
        />
        <DescriptionFields control={control} />
      </ScrollContent>
    </Screen>
  );
}
