import { Fragment, type ReactElement } from 'react';
import type { CartLine } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Card, Divider, Row } from '../../components/ui/layout';
import { CartLineItem } from './CartLineItem';

/** lines all belong to one store. */
export function CartStoreGroup({ lines }: { lines: CartLine[] }): ReactElement {
  return (
    <Card>
      <Row gap="sm">
        <Icon name="storefront-outline" size={18} color="primary" />
        <AppText variant="bodyStrong" role="heading">
          {lines[0]?.storeName}
        </AppText>
      </Row>
      {lines.map((line) => (
        <Fragment key={line.id}>
          <Divider />
          <CartLineItem line={line} />
        </Fragment>
      ))}
    </Card>
  );
}
