import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ProductSummary } from '../../api/generated/types.gen';
import { Column } from '../../components/ui/layout';
import { Skeleton } from '../../components/ui/Skeleton';
import { spacing } from '../../theme/tokens';
import { ProductGallery } from './ProductGallery';
import { ProductHeading } from './ProductHeading';

/** The loading state: what the card already knew, with skeletons for the rest. */
export function ProductPreview({ preview }: { preview: ProductSummary | undefined }): ReactElement {
  return (
    <>
      <ProductGallery imageUrls={preview?.imageUrl ? [preview.imageUrl] : []} />
      <Column gap="lg" style={styles.content}>
        {preview ? (
          <ProductHeading title={preview.title} offer={preview} />
        ) : (
          <Skeleton width="70%" height={56} />
        )}
        <Skeleton width="60%" height={44} />
        <Skeleton height={120} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.lg },
});
