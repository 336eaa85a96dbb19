import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type CellRendererProps } from 'react-native';
import { TextLink } from '../../components/ui/TextLink';
import { useDealsQuery, useRecentlyViewedQuery } from '../../queries/home';
import { ProductStrip } from './ProductStrip';

// The strips come between the feed's rows, so that the feed starts on the first screen.
const DEALS_ROW_INDEX = 1;
const RECENTLY_VIEWED_ROW_INDEX = 2;

const DealsStrip = memo(function DealsStrip(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ProductStrip title={t('offers.deals')} products={useDealsQuery().data}>
      <TextLink label={t('offers.allDeals')} onPress={() => navigation.navigate('Deals')} />
    </ProductStrip>
  );
});

const RecentlyViewedStrip = memo(function RecentlyViewedStrip(): ReactElement {
  const { t } = useTranslation();
  return <ProductStrip title={t('home.recentlyViewed')} products={useRecentlyViewedQuery().data} />;
});

export function FeedRow({ index, onLayout, style, children }: CellRendererProps<unknown>): ReactElement {
  return (
    <View onLayout={onLayout} style={style}>
      {children}
      {index === DEALS_ROW_INDEX && <DealsStrip />}
      {index === RECENTLY_VIEWED_ROW_INDEX && <RecentlyViewedStrip />}
    </View>
  );
}
