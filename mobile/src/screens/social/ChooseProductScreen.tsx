import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/ui/EmptyState';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { useFeedQuery, useProductListQuery } from '../../queries/products';

export function ChooseProductScreen({ navigation }: ScreenProps<'ChooseProduct'>): ReactElement {
  const { t } = useTranslation();
  const getProductNames = useProductNames();
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const feedQuery = useFeedQuery();
  const searchQuery = useProductListQuery({ q: submittedText }, submittedText !== '');

  function submitSearch(query: string): void {
    setText(query);
    setSubmittedText(query);
  }

  return (
    <Screen header={<ScreenHeader title={t('social.chooseProduct')} />}>
      <PagedList
        query={submittedText === '' ? feedQuery : searchQuery}
        header={<SearchField text={text} onChangeText={setText} onSubmit={submitSearch} />}
        renderItem={(product) => (
          <Card>
            <LinkRow
              start={<Thumbnail url={product.imageUrl} />}
              title={getProductNames(product).fullName}
              subtitle={product.store.name}
              onPress={() => navigation.replace('CreatePost', { productId: product.id })}
            />
          </Card>
        )}
        emptyState={
          <EmptyState
            icon="magnify-close"
            title={t('search.noMatches')}
            message={t('social.noProductMessage')}
            action={{ label: t('search.clearText'), onPress: () => submitSearch('') }}
          />
        }
      />
    </Screen>
  );
}
