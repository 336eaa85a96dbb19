import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Row } from './layout';

/** children are actions, shown at the end, or under a title that leaves them no room. */
export function SectionHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', columnGap: spacing.md },
});
