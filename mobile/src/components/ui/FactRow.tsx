import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './layout';

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row align="flex-start" accessible>
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" isFlexible>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: '36%' },
});
