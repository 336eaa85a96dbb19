import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { useFormatters } from '../../i18n/useFormatters';
import { useReturnQuery } from '../../queries/returns';

/** Links a replacement to its return, and lists the units that its courier takes back. */
export function ExchangedReturn({
  returnId,
  isOrderOpen,
}: {
  returnId: string;
  isOrderOpen: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localizeText, joinFacts, listOptionValues } = useFormatters();
  const orderReturn = useReturnQuery(returnId).data;
  const pickupLines = isOrderOpen && orderReturn?.status === 'approved' ? orderReturn.lines : [];
  const descriptions = pickupLines.map(({ title, options, quantity }) =>
    joinFacts([localizeText(title), ...listOptionValues(options), t('cart.shortQuantity', { quantity })]),
  );

  return (
    <Card>
      <LinkRow
        start={<IconCircle icon="swap-horizontal" />}
        title={t(pickupLines.length > 0 ? 'returns.giveCourier' : 'returns.replacesReturn')}
        subtitle={descriptions.join('\n')}
        onPress={() => navigation.navigate('Return', { returnId })}
      />
    </Card>
  );
}
