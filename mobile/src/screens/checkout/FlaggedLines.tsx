import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CartLine } from 'wislet-client/types';
import { LineItemRow } from '../../components/order/LineItemRow';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { ScrollContent } from '../../components/ui/ScrollContent';

/** Names the lines that changed after checkout opened. The shopper resolves them in the cart. */
export function FlaggedLines({ lines }: { lines: CartLine[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <Notice tone="accent" icon="alert-circle-outline" message={t('checkout.linesChanged')} />
      <Card>
        {lines.map((line) => (
          <LineItemRow key={line.id} line={line} quantity={line.quantity} />
        ))}
      </Card>
      <Button label={t('cart.view')} onPress={() => navigation.goBack()} />
    </ScrollContent>
  );
}
