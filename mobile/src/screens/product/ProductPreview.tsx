import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ProductSummary } from '../../api/generated/types.gen';
import { Column } from '../../components/ui/layout';
import { Skeleton } from '../../components/ui/Skeleton';
import { spacing } from '../../theme/tokens';
import { ProductGallery } from './ProductGallery';
import { ProductHeading } from './ProductHeading';

/** What the card already knew. children stand in for the rest of the product. */
export function ProductPreview({
  preview,
  children,
}: PropsWithChildren<{ preview: ProductSummary | undefined }>): ReactElement {
  return (
    <ScrollView>
      <ProductGallery imageUrls={preview?.imageUrl ? [preview.imageUrl] : []} />
      <Column gap="lg" style={styles.content}>
        {preview ? (
          <ProductHeading title={preview.title} offer={preview} />
        ) : (
          <Skeleton width="70%" height={56} />
        )}
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
});
