import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SellerLine } from 'wislet-client/types';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useSellerLinesQuery, type LineStage } from '../../../queries/sellerStore';
import { SellerLineCard } from './SellerLineCard';

const STAGES: LineStage[] = ['before_pickup', 'after_pickup'];

function renderLine(line: SellerLine): ReactElement {
  return <SellerLineCard line={line} />;
}

export function SellerOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [stage, setStage] = useState<LineStage>('before_pickup');
  const linesQuery = useSellerLinesQuery(stage);
  const stageOptions = STAGES.map((value) => ({ value, label: t(`seller.orders.stages.${value}`) }));

  return (
    <Screen header={<ScreenHeader title={t('seller.orders.title')} />}>
      <PagedList
        query={linesQuery}
        header={<SegmentedControl options={stageOptions} value={stage} onChange={setStage} />}
        renderItem={renderLine}
        emptyState={
          <EmptyState
            icon="package-variant"
            title={t(stage === 'before_pickup' ? 'seller.orders.emptyTitle' : 'seller.orders.noHistory')}
            message={t('seller.orders.emptyMessage')}
            action={{ label: t('common.refresh'), onPress: () => void linesQuery.refetch() }}
          />
        }
      />
    </Screen>
  );
}
