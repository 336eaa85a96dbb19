import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
import { useFormatters } from '../../i18n/useFormatters';
import { useBrowsableCategories, useCategoriesQuery } from '../../queries/products';
import { useRecentSearches } from '../../queries/search';
import type { Tone } from '../../theme/tokens';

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
  const width = useGridItemWidth();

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
                <Card gap="sm">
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
