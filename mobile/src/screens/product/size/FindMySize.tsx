import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product, VariantOptions } from 'wislet-client/types';
import { Sheet } from '../../../components/ui/Sheet';
import { TextLink } from '../../../components/ui/TextLink';
import { useSheet } from '../../../components/ui/useSheet';
import { useSignInPrompt } from '../../../context/SignInPromptContext';
import type { ScreenProps } from '../../../navigation/types';
import { useLoadBodyProfileMutation } from '../../../queries/bodyProfile';
import { SizeAdvice } from './SizeAdvice';

type ProductScreenProps = ScreenProps<'ProductDetail'>;

export function FindMySize({
  product,
  colour,
  onSelect,
}: {
  product: Product;
  colour: string | undefined;
  onSelect: (options: VariantOptions) => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ProductScreenProps['navigation']>();
  const { opensSizeSheet } = useRoute<ProductScreenProps['route']>().params;
  const { runSignedIn } = useSignInPrompt();
  const { mutate: loadBodyProfile } = useLoadBodyProfileMutation();
  const sheet = useSheet();
  const { openSheet } = sheet;

  useEffect(() => {
    if (opensSizeSheet) {
      navigation.setParams({ opensSizeSheet: undefined });
      openSheet();
    }
  }, [opensSizeSheet, navigation, openSheet]);

  function openBodyProfile(): void {
    navigation.navigate('BodyProfile', { productId: product.id });
  }

  function findSize(): void {
    loadBodyProfile(undefined, {
      onSuccess: (profile) => (profile === null ? openBodyProfile() : openSheet()),
    });
  }

  return (
    <>
      <TextLink
        icon="tape-measure"
        color="primary"
        label={t('size.title')}
        onPress={() => runSignedIn('size', findSize)}
      />
      <Sheet hasOwnScrollView controller={sheet} title={t('size.title')}>
        <SizeAdvice
          product={product}
          colour={colour}
          onEditProfile={() => sheet.closeSheet(openBodyProfile)}
          onSelect={(options) => {
            onSelect(options);
            sheet.closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}
