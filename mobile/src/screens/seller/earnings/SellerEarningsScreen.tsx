import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EarningEntry, Payout } from 'wislet-client/types';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Column } from '../../../components/ui/layout';
import { PagedList } from '../../../components/ui/PagedList';
import { QueryBoundary } from '../../../components/ui/QueryBoundary';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import type { ScreenProps } from '../../../navigation/types';
import {
  useEarningEntriesQuery,
  usePayoutsQuery,
  useSellerEarningsQuery,
} from '../../../queries/sellerStore';
import { BalanceCard, EarningEntryCard, PayoutCard } from './earningCards';

const LIST_NAMES = ['sales', 'payouts'] as const;

function renderEntry(entry: EarningEntry): ReactElement {
  return <EarningEntryCard entry={entry} />;
}

function renderPayout(payout: Payout): ReactElement {
  return <PayoutCard payout={payout} />;
}

export function SellerEarningsScreen({ navigation }: ScreenProps<'SellerEarnings'>): ReactElement {
  const { t } = useTranslation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('sales');
  const earningsQuery = useSellerEarningsQuery();
  const entriesQuery = useEarningEntriesQuery();
  const payoutsQuery = usePayoutsQuery();
  const listOptions = LIST_NAMES.map((value) => ({ value, label: t(`seller.earnings.${value}.title`) }));

  const listProps = {
    onRefresh: earningsQuery.refetch,
    header: (
      <Column>
        {earningsQuery.data && <BalanceCard earnings={earningsQuery.data} />}
        <SegmentedControl options={listOptions} value={listName} onChange={setListName} />
      </Column>
    ),
    emptyState: (
      <EmptyState
        icon="cash-multiple"
        title={t(`seller.earnings.${listName}.emptyTitle`)}
        message={t(`seller.earnings.${listName}.emptyMessage`)}
        action={{ label: t('seller.orders.title'), onPress: () => navigation.navigate('SellerOrders') }}
      />
    ),
  };

  return (
    <Screen header={<ScreenHeader title={t('seller.earnings.title')} />}>
      <QueryBoundary query={earningsQuery}>
        {() =>
          listName === 'sales' ? (
            <PagedList {...listProps} query={entriesQuery} renderItem={renderEntry} />
          ) : (
            <PagedList {...listProps} query={payoutsQuery} renderItem={renderPayout} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
