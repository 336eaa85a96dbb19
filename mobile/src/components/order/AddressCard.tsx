import type { PropsWithChildren, ReactElement } from 'react';
import type { AddressFields } from 'wislet-client/types';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';
import { Card, Column, Row } from '../ui/layout';
import { AddressLines } from './AddressLines';

/** children are shown at the end of the title's row. */
export function AddressCard({
  title,
  address,
  children,
}: PropsWithChildren<{ title: string; address: AddressFields }>): ReactElement {
  return (
    <Card>
      <Row align="flex-start">
        <IconCircle icon="map-marker-outline" />
        <Column gap="none" isFlexible>
          <Row gap="sm">
            <AppText variant="bodyStrong" isFlexible>
              {title}
            </AppText>
            {children}
          </Row>
          <AddressLines address={address} />
        </Column>
      </Row>
    </Card>
  );
}
