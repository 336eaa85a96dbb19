import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import { AppText } from './AppText';
import { Column } from './layout';

/** progress is between 0 and 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactElement {
  const percent = Math.round(progress * 100);

  return (
    <Column
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, backgroundColor: colors.primary },
});
