import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Order } from 'wislet-client/types';
import { ORDER_STATUS_ICONS } from '../../components/order/orderStatusIcons';
import { AppText } from '../../components/ui/AppText';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card, Row } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { listTimelineSteps, type TimelineStep } from '../../domain/orders';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { colors, radii, spacing } from '../../theme/tokens';

const MARKER_SIZE = 26;

function StepMarker({ step, isCurrent }: { step: TimelineStep; isCurrent: boolean }): ReactElement {
  if (step.at === null) {
    return <View style={styles.upcomingMarker} />;
  }
  const isFailure = step.status === 'cancelled' || step.status === 'delivery_failed';
  return (
    <IconCircle
      icon={isCurrent ? ORDER_STATUS_ICONS[step.status] : 'check'}
      tone={isFailure ? 'solidAccent' : 'solidPrimary'}
      size={MARKER_SIZE}
    />
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatters();
  const steps = listTimelineSteps(order);
  const reason = order.statusHistory.at(-1)?.reason;

  return (
    <Card gap="none">
      {steps.map((step, index) => {
        const isCurrent = step.status === order.status;
        const nextStep = steps[index + 1];
        return (
          <Row key={step.status} align="stretch" accessible aria-selected={isCurrent}>
            <View style={styles.rail}>
              <StepMarker step={step} isCurrent={isCurrent} />
              {nextStep && (
                <View style={[styles.connector, nextStep.at !== null && styles.passedConnector]} />
              )}
            </View>
            <Row
              gap="none"
              align="baseline"
              isFlexible
              isWrapping
              style={[styles.labels, nextStep && styles.spacedLabels]}
            >
              <AppText
                variant={isCurrent ? 'bodyStrong' : 'body'}
                color={step.at === null ? 'textMuted' : 'text'}
              >
                {t(`orderStatus.${step.status}`)}
              </AppText>
              {step.at !== null && (
                <AppText variant="caption" color="textMuted">
                  {formatDayAndTime(step.at)}
                </AppText>
              )}
            </Row>
          </Row>
        );
      })}
      {typeof reason === 'string' && (
        <View style={styles.reason}>
          <Notice message={reason} />
        </View>
      )}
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
  labels: { justifyContent: 'space-between', columnGap: spacing.sm, paddingTop: 2 },
  spacedLabels: { paddingBottom: spacing.lg },
  reason: { paddingTop: spacing.md },
});
