import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ProductCard } from '../../components/product/ProductCard';
import { Column } from '../../components/ui/layout';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useSimilarProductsQuery } from '../../queries/products';
import { spacing } from '../../theme/tokens';

const CARD_WIDTH = 152;

export function SimilarProducts({ productId }: { productId: string }): ReactElement | null {
  const { t } = useTranslation();
  const products = useSimilarProductsQuery(productId).data ?? [];

  return products.length === 0 ? null : (
    <Column gap="none">
      <SectionHeader title={t('product.similar')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {products.map((product) => (
          <ProductCard key={product.id} product={product} width={CARD_WIDTH} />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.screen },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
