import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductRequest, ProductRequestStatus } from 'wislet-client/types';
import { useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/IconButton';
import { Card, Column, Divider, Row, Spacer } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { useFeedback } from '../../context/FeedbackContext';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useOpenProduct } from '../../navigation/actions';
import { useDeleteRequestMutation } from '../../queries/productRequests';
import type { Tone } from '../../theme/tokens';

const TONES_BY_STATUS: Record<ProductRequestStatus, Tone> = {
  open: 'warning',
  answered: 'primary',
  declined: 'neutral',
};

export function RequestCard({ request }: { request: ProductRequest }): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { formatPrice, isolateText } = useFormatters();
  const { formatDate } = useDateFormatters();
  const getProductNames = useProductNames();
  const openProduct = useOpenProduct();
  const deleteMutation = useDeleteRequestMutation(request.id);
  const { status, link, photoUrl, note, product, declineReason } = request;

  function confirmDeletion(): void {
    showDialog({
      title: t('requests.deleteTitle'),
      message: t(status === 'open' ? 'requests.deleteOpenMessage' : 'requests.deleteMessage'),
      actions: [{ label: t('common.delete'), isDestructive: true, onPress: () => deleteMutation.mutate() }],
    });
  }

  return (
    <Card gap="sm">
      <Row>
        <Badge tone={TONES_BY_STATUS[status]} label={t(`requests.statuses.${status}`)} />
        <Spacer />
        <IconButton
          icon="trash-can-outline"
          shape="small"
          label={t('requests.delete')}
          requiresConnection
          onPress={confirmDeletion}
        />
      </Row>
      <Row align="flex-start">
        {photoUrl !== null && <Thumbnail url={photoUrl} />}
        <Column gap="none" isFlexible>
          {note !== '' && <AppText numberOfLines={3}>{note}</AppText>}
          {link !== null && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {isolateText(link.replace(/^https?:\/\/(www\.)?/, ''))}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted">
            {formatDate(request.createdAt)}
          </AppText>
        </Column>
      </Row>
      {status !== 'open' && <Divider />}
      {declineReason !== null && <AppText selectable>{declineReason}</AppText>}
      {product && (
        <LinkRow
          start={<Thumbnail url={product.imageUrl} />}
          title={getProductNames(product).fullName}
          subtitle={product.active ? formatPrice(product.priceUsd) : t('product.unavailable')}
          onPress={() => openProduct(product)}
        />
      )}
    </Card>
  );
}
