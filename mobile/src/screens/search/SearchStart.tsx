import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCategoryIcon } from '../../components/product/categoryIcons';
import { GridSkeleton, useGridItemWidth } from '../../components/product/ProductGrid';
import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card, Row } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextLink } from '../../components/ui/TextLink';
import { Touchable } from '../../components/ui/Touchable';
import { useIsCramped } from '../../components/ui/useIsCramped';
import { useFormatters } from '../../i18n/useFormatters';
import { useBrowsableCategories, useCategoriesQuery } from '../../queries/products';
import { useRecentSearches } from '../../queries/search';
import { spacing, type Tone } from '../../theme/tokens';
import { EmptyShop } from '../home/EmptyShop';

const TILE_TONES: Tone[] = ['primary', 'accent', 'warning'];

interface SearchStartProps {
  onSearch: (text: string) => void;
  onSelectCategory: (categoryId: string) => void;
}

export function SearchStart({ onSearch, onSelectCategory }: SearchStartProps): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const { recentSearches, clearRecentSearches } = useRecentSearches();
  const categoriesQuery = useCategoriesQuery();
  const categories = useBrowsableCategories(null);
  const gridItemWidth = useGridItemWidth();
  const isCramped = useIsCramped();
  const width = isCramped ? '100%' : gridItemWidth;

  if (categoriesQuery.data !== undefined && categories.length === 0) {
    return (
      <ScrollContent onRefresh={categoriesQuery.refetch}>
        <EmptyShop />
      </ScrollContent>
    );
  }

  return (
    <ScrollContent>
      {recentSearches.length === 0 ? (
        <Notice tone="primary" icon="translate" message={t('search.languageTip')} />
      ) : (
        <>
          <SectionHeader title={t('search.recent')}>
            <TextLink label={t('common.clear')} onPress={clearRecentSearches} />
          </SectionHeader>
          <Row gap="sm" isWrapping>
            {recentSearches.map((text) => (
              <Chip key={text} icon="history" label={text} onPress={() => onSearch(text)} />
            ))}
          </Row>
        </>
      )}
      <SectionHeader title={t('search.categories')} />
      <QueryBoundary query={categoriesQuery} skeleton={<GridSkeleton />}>
        {() => (
          <Row isWrapping align="stretch">
            {categories.map(({ id, name }, index) => (
              <Touchable
                key={id}
                label={localizeText(name)}
                onPress={() => onSelectCategory(id)}
                style={{ width }}
              >
                <Card gap="sm" style={isCramped && styles.wideTile}>
                  <IconCircle
                    icon={getCategoryIcon(id)}
                    tone={TILE_TONES[index % TILE_TONES.length]}
                    size={48}
                  />
                  <AppText variant="bodyStrong">{localizeText(name)}</AppText>
                </Card>
              </Touchable>
            ))}
          </Row>
        )}
      </QueryBoundary>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  wideTile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
