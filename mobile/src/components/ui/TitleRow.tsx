import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './layout';

/** A card's title with a badge at the end. The badge moves to its own line when both do not fit. */
export function TitleRow({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      <AppText variant="bodyStrong">{title}</AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
