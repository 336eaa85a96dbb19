import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column, Row } from './layout';
import { useIsCramped } from './useIsCramped';

export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  if (useIsCramped()) {
    return (
      <Column gap="none" accessible>
        <AppText color="textMuted">{label}</AppText>
        <AppText variant="label">{value}</AppText>
      </Column>
    );
  }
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
