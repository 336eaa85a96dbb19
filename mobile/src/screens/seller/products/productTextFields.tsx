import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SellerProductInputSchema } from 'wislet-client/schemas';
import type { Category, Locale } from 'wislet-client/types';
import { FormPickerField } from '../../../components/forms/FormPickerField';
import { FormTextField } from '../../../components/forms/FormTextField';
import type { ProductDraft } from '../../../domain/productDraft';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLocale } from '../../../i18n/useLocale';

const FIELD_SCHEMAS = SellerProductInputSchema.properties;

interface FieldProps {
  control: Control<ProductDraft>;
}

/** The interface's language comes first. */
function useLanguages(): [Locale, Locale] {
  return useLocale() === 'ar' ? ['ar', 'en'] : ['en', 'ar'];
}

export function TitleFields({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const [language, otherLanguage] = useLanguages();
  const hasOtherTitle = useWatch({
    control,
    name: `title.${otherLanguage}`,
    compute: (title) => title.trim() !== '',
  });
  const { maxLength } = FIELD_SCHEMAS.title.properties.en;

  return (
    <>
      <FormTextField
        control={control}
        name={`title.${language}`}
        label={t(`seller.form.title.${language}`)}
        maxLength={maxLength}
        isOptional={hasOtherTitle}
      />
      <FormTextField
        control={control}
        name={`title.${otherLanguage}`}
        label={t(`seller.form.title.${otherLanguage}`)}
        hint={t('seller.form.titleHint')}
        maxLength={maxLength}
        isOptional
      />
    </>
  );
}

export function DescriptionFields({ control }: FieldProps): ReactElement[] {
  const { t } = useTranslation();

  return useLanguages().map((language) => (
    <FormTextField
      key={language}
      control={control}
      name={`description.${language}`}
      label={t(`seller.form.description.${language}`)}
      maxLength={FIELD_SCHEMAS.description.properties[language].maxLength}
      multiline
      isOptional
    />
  ));
}

export function CategoryField({
  control,
  categories,
}: FieldProps & { categories: Category[] }): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const listChildren = (id: string | null): Category[] =>
    categories.filter(({ parentId }) => parentId === id);
  const options = listChildren(null).flatMap((root) => [
    { value: root.id, label: localizeText(root.name) },
    ...listChildren(root.id).map(({ id, name }) => ({
      value: id,
      label: `${localizeText(root.name)} · ${localizeText(name)}`,
    })),
  ]);

  return (
    <FormPickerField control={control} name="categoryId" label={t('search.category')} options={options} />
  );
}
