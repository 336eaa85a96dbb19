import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SellerProduct } from 'wislet-client/types';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import { AppText } from '../../../components/ui/AppText';
import { SwitchRow } from '../../../components/ui/ListRow';
import { QueryBoundary } from '../../../components/ui/QueryBoundary';
import { SheetBody } from '../../../components/ui/SheetBody';
import { TextLink } from '../../../components/ui/TextLink';
import { useSheetDiscardGuard } from '../../../components/ui/useSheetDiscardGuard';
import { useFormatters } from '../../../i18n/useFormatters';
import { startProductEdit } from '../../../queries/productDrafts';
import { useSaveProductMutation, useSellerProductQuery } from '../../../queries/sellerProducts';
import { PriceField, VariantFields } from './VariantFields';

interface EditorProps {
  onSaved: () => void;
}

function PriceAndStockForm({ product, onSaved }: EditorProps & { product: SellerProduct }): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const [edit] = useState(() => startProductEdit(product));
  const [hasOwnPrices, setHasOwnPrices] = useState(edit.draft.price === '');
  const { control, formState, handleSubmit, resetField } = useForm({ defaultValues: edit.draft });
  useSheetDiscardGuard(formState.isDirty);
  const mutation = useSaveProductMutation();
  const submitForm = handleSubmit((draft) =>
    mutation.mutate({ ...edit, draft, product }, { onSuccess: onSaved }),
  );

  function showOwnPrices(): void {
    resetField('price');
    setHasOwnPrices(true);
  }

  return (
    <SheetBody footer={<SubmitFooter label={t('common.save')} mutation={mutation} onSubmit={submitForm} />}>
      <AppText color="textMuted" numberOfLines={2}>
        {localizeText(product.title)}
      </AppText>
      {!hasOwnPrices && <PriceField control={control} name="price" />}
      {!hasOwnPrices && edit.draft.variants.length > 1 && (
        <TextLink label={t('seller.form.ownPrices')} color="primary" onPress={showOwnPrices} />
      )}
      <VariantFields
        control={control}
        product={product}
        initialDraft={edit.initialDraft}
        hasOwnPrices={hasOwnPrices}
      />
      <Controller
        control={control}
        name="active"
        render={({ field: { value, onChange } }) => (
          <SwitchRow
            title={t('seller.products.listed')}
            subtitle={t('seller.form.activeHint')}
            value={value}
            onChange={onChange}
          />
        )}
      />
    </SheetBody>
  );
}

export function PriceAndStockEditor({
  productId,
  onSaved,
}: EditorProps & { productId: string }): ReactElement {
  return (
    <QueryBoundary query={useSellerProductQuery(productId)}>
      {(product) => <PriceAndStockForm product={product} onSaved={onSaved} />}
    </QueryBoundary>
  );
}
