import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductSummary } from 'wislet-client/types';
import { ListSearchField } from '../../components/ListSearchField';
import { useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { EmptyState } from '../../components/ui/EmptyState';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { useFeedQuery, useProductListQuery } from '../../queries/products';

function ProductChoice({ product }: { product: ProductSummary }): ReactElement {
  const navigation = useNavigation<ScreenProps<'ChooseProduct'>['navigation']>();
  const getProductNames = useProductNames();

  return (
    <Card>
      <LinkRow
        start={<Thumbnail url={product.imageUrl} />}
        title={getProductNames(product).fullName}
        subtitle={product.store.name}
        onPress={() => navigation.replace('CreatePost', { productId: product.id })}
      />
    </Card>
  );
}

function renderProduct(product: ProductSummary): ReactElement {
  return <ProductChoice product={product} />;
}

export function ChooseProductScreen(): ReactElement {
  const { t } = useTranslation();
  const [submittedText, setSubmittedText] = useState('');
  const feedQuery = useFeedQuery();
  const searchQuery = useProductListQuery({ q: submittedText }, submittedText !== '');

  return (
    <Screen header={<ScreenHeader title={t('social.chooseProduct')} />}>
      <PagedList
        query={submittedText === '' ? feedQuery : searchQuery}
        header={<ListSearchField submittedText={submittedText} onSubmit={setSubmittedText} />}
        renderItem={renderProduct}
        emptyState={
          <EmptyState
            icon="magnify-close"
            title={t('search.noMatches')}
            message={t('social.noProductMessage')}
            action={{ label: t('search.clearText'), onPress: () => setSubmittedText('') }}
          />
        }
      />
    </Screen>
  );
}
