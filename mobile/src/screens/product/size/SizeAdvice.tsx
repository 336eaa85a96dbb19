import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Product, VariantOptions } from 'wislet-client/types';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { QueryBoundary } from '../../../components/ui/QueryBoundary';
import { SheetBody } from '../../../components/ui/SheetBody';
import { CardListSkeleton } from '../../../components/ui/Skeleton';
import { listChartSizes, recommendSize } from '../../../domain/sizeRecommendation';
import { LENGTH_UNITS } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { useBodyProfileQuery } from '../../../queries/bodyProfile';
import { useReviewsQuery } from '../../../queries/reviews';
import { FitVotes } from '../../reviews/RatingSummary';
import { RecommendedSize } from './RecommendedSize';
import { SizeChartComparison } from './SizeChartComparison';

interface SizeAdviceProps {
  product: Product;
  /** The colour that the shopper has chosen. */
  colour: string | undefined;
  onSelect: (options: VariantOptions) => void;
  onEditProfile: () => void;
}

export function SizeAdvice({ product, colour, onSelect, onEditProfile }: SizeAdviceProps): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const fitCounts = useReviewsQuery(product.id).firstPage?.fitCounts;
  const profileQuery = useBodyProfileQuery();
  const chartSizes = listChartSizes(product, colour);
  const recommendation = profileQuery.data ? recommendSize(profileQuery.data, chartSizes) : undefined;
  const unit = LENGTH_UNITS[profileQuery.data?.unitPref ?? 'metric'];

  return (
    <SheetBody
      footer={
        recommendation?.size.isInStock && (
          <Button
            label={t('size.choose', { size: recommendation.size.label })}
            onPress={() => onSelect(recommendation.size.options)}
          />
        )
      }
    >
      <Notice message={t('size.disclaimer')} />
      <QueryBoundary query={profileQuery} skeleton={<CardListSkeleton cardCount={2} />}>
        {(profile) =>
          recommendation ? (
            <RecommendedSize
              recommendation={recommendation}
              productTitle={localizeText(product.title)}
              unit={unit}
            />
          ) : (
            profile && (
              <SizeChartComparison chartSizes={chartSizes} body={profile} unit={unit} onSelect={onSelect} />
            )
          )
        }
      </QueryBoundary>
      {fitCounts && <FitVotes fitCounts={fitCounts} />}

      <Button variant="text" label={t('size.editMeasurements')} onPress={onEditProfile} />
    </SheetBody>
  );
}
