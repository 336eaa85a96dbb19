import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { PhotoSourcePrompt } from '../../components/photos/PhotoSourcePrompt';
import { usePhotoSelection } from '../../components/photos/usePhotoSelection';
import { SearchField } from '../../components/SearchField';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { HeaderBar } from '../../components/ui/ScreenHeader';
import type { TabScreenProps } from '../../navigation/types';
import type { ProductFilters } from '../../queries/products';
import { useRecentSearches } from '../../queries/search';
import { spacing } from '../../theme/tokens';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { SuggestionList } from './SuggestionList';

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const { addRecentSearch } = useRecentSearches();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<ProductFilters | null>(null);
  const photoSelection = usePhotoSelection(
    { name: 'PhotoCrop', options: { keepsFullSize: true } },
    (photoUri, fullSizeUri) => navigation.navigate('PhotoCrop', { photoUri, fullSizeUri }),
  );
  const openPhotoSheet = photoSelection.sourceSheet.openSheet;
  const intent = route.params?.intent;

  useEffect(() => {
    if (intent === undefined) {
      return;
    }
    navigation.setParams({ intent: undefined });
    if (intent === 'photo') {
      openPhotoSheet();
    } else {
      inputRef.current?.focus();
    }
  }, [intent, navigation, openPhotoSheet]);

  function submitSearch(query: string): void {
    setText(query);
    if (query === '') {
      setFilters(null);
      return;
    }
    Keyboard.dismiss();
    addRecentSearch(query);
    // The size or store that was chosen for shoes would leave no results for lamps.
    setFilters(query === filters?.q ? filters : { q: query, sort: filters?.sort });
  }

  function renderContent(): ReactElement {
    const typedText = text.trim();
    if (typedText !== '' && typedText !== filters?.q) {
      return <SuggestionList text={typedText} onSelect={submitSearch} />;
    }
    if (filters === null || typedText !== (filters.q ?? '')) {
      return (
        <SearchStart onSearch={submitSearch} onSelectCategory={(categoryId) => setFilters({ categoryId })} />
      );
    }
    return (
      <SearchResults
        filters={filters}
        onFiltersChange={setFilters}
        onBrowseCategories={() => submitSearch('')}
      />
    );
  }

  const header = (
    <HeaderBar>
      {filters !== null && filters.q === undefined && (
        <IconButton
          icon="arrow-left"
          tone="surface"
          label={t('common.back')}
          onPress={() => submitSearch('')}
        />
      )}
      <Column isFlexible>
        <SearchField ref={inputRef} text={text} onChangeText={setText} onSubmit={submitSearch} />
      </Column>
      <IconButton
        icon="camera-outline"
        tone="primary"
        shape="square"
        label={t('search.byPhoto')}
        onPress={openPhotoSheet}
      />
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <View style={photoSelection.isPermissionDenied && styles.notice}>
        <PhotoSourcePrompt title={t('search.byPhoto')} selection={photoSelection} />
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
