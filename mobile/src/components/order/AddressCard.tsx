import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AddressFields } from 'wislet-client/types';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';
import { Card, Column, Row } from '../ui/layout';
import { useIsCramped } from '../ui/useIsCramped';
import { AddressLines } from './AddressLines';

/** children are shown at the end of the title's row. */
export function AddressCard({
  title,
  address,
  badge,
  children,
}: PropsWithChildren<{ title: string; address: AddressFields; badge?: ReactNode }>): ReactElement {
  const isCramped = useIsCramped();

  return (
    <Card>
      <Row align="flex-start">
        {!isCramped && <IconCircle icon="map-marker-outline" />}
        <Column gap="none" isFlexible>
          <Row gap="sm">
            <AppText variant="bodyStrong" isFlexible>
              {title}
            </AppText>
            {children}
          </Row>
          <AddressLines address={address} />
          {badge && <Row style={styles.badge}>{badge}</Row>}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { paddingTop: spacing.sm },
});
