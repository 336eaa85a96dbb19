import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SellerProductSummary } from 'wislet-client/types';
import { ListSearchField } from '../../../components/ListSearchField';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../../navigation/types';
import { useSellerProductsQuery } from '../../../queries/sellerProducts';
import { SellerProductCard } from './SellerProductCard';

function renderProduct(product: SellerProductSummary): ReactElement {
  return <SellerProductCard product={product} />;
}

export function SellerProductsScreen({ navigation }: ScreenProps<'SellerProducts'>): ReactElement {
  const { t } = useTranslation();
  const [submittedText, setSubmittedText] = useState('');
  const productsQuery = useSellerProductsQuery(submittedText);
  const isStoreEmpty = submittedText === '' && productsQuery.data?.length === 0;
  const addAction = { label: t('seller.products.add'), onPress: () => navigation.navigate('ProductForm') };

  return (
    <Screen
      header={<ScreenHeader title={t('seller.products.title')} />}
      footer={!isStoreEmpty && <Button icon="camera-plus-outline" {...addAction} />}
    >
      <PagedList
        query={productsQuery}
        header={
          isStoreEmpty ? undefined : (
            <ListSearchField
              label={t('seller.products.search')}
              submittedText={submittedText}
              onSubmit={setSubmittedText}
            />
          )
        }
        renderItem={renderProduct}
        emptyState={
          isStoreEmpty ? (
            <EmptyState
              icon="camera-plus-outline"
              title={t('seller.products.emptyTitle')}
              message={t('seller.products.emptyMessage')}
              action={addAction}
            />
          ) : (
            <EmptyState
              icon="magnify-close"
              title={t('search.noMatches')}
              message={t('seller.products.noMatchMessage')}
              action={{ label: t('search.clearText'), onPress: () => setSubmittedText('') }}
            />
          )
        }
      />
    </Screen>
  );
}
