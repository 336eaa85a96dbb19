import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ProductSummary } from 'wislet-client/types';
import { Column } from '../../components/ui/layout';
import { Skeleton } from '../../components/ui/Skeleton';
import { spacing } from '../../theme/tokens';
import { ProductGallery } from './ProductGallery';
import { ProductHeading } from './ProductHeading';

/** Renders a ProductSummary while the product loads. children are the placeholder for its other fields. */
export function ProductPreview({
  preview,
  children,
}: PropsWithChildren<{ preview: ProductSummary | undefined }>): ReactElement {
  return (
    <ScrollView>
      <ProductGallery imageUrls={preview?.imageUrl ? [preview.imageUrl] : []} />
      <Column gap="lg" style={styles.content}>
        {preview ? (
          <ProductHeading product={preview} offer={preview} />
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
