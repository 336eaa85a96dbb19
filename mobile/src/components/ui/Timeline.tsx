import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { colors, radii, spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Card, Column, Row } from './layout';

const MARKER_SIZE = 26;

export interface TimelineStep {
  title: string;
  /** null for a step that is still to come. */
  at: string | null;
  /** One line each, under the title. Empty ones are left out. */
  details?: (string | null | undefined)[];
  icon?: IconName;
  tone?: Tone;
  isCurrent?: boolean;
  isUndone?: boolean;
}

function TimelineRow({ step, nextStep }: { step: TimelineStep; nextStep?: TimelineStep }): ReactElement {
  const { formatDayAndTime } = useDateFormatters();
  const { title, at, details = [], icon = 'check', tone = 'solidPrimary', isCurrent, isUndone } = step;

  return (
    <Row align="stretch" accessible aria-selected={isCurrent}>
      <View style={styles.rail}>
        {at === null ? (
          <View style={styles.upcomingMarker} />
        ) : (
          <IconCircle icon={icon} tone={tone} size={MARKER_SIZE} />
        )}
        {nextStep && <View style={[styles.connector, nextStep.at !== null && styles.passedConnector]} />}
      </View>
      <Column gap="none" isFlexible style={nextStep && styles.spaced}>
        <Row gap="none" align="baseline" isWrapping style={styles.heading}>
          <AppText
            variant={isCurrent ? 'bodyStrong' : 'body'}
            color={at === null || isUndone ? 'textMuted' : 'text'}
            isStruckThrough={isUndone}
          >
            {title}
          </AppText>
          {at !== null && (
            <AppText variant="caption" color="textMuted">
              {formatDayAndTime(at)}
            </AppText>
          )}
        </Row>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} variant="caption" color="textMuted">
            {detail}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  return (
    <Card gap="none">
      {steps.map((step, index) => (
        <TimelineRow key={index} step={step} nextStep={steps[index + 1]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  upcomingMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  passedConnector: { backgroundColor: colors.primary },
  heading: { justifyContent: 'space-between', columnGap: spacing.lg, paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
});
