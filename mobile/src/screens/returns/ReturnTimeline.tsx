import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderReturn } from 'wislet-client/types';
import { Timeline, type TimelineStep } from '../../components/ui/Timeline';
import { isReturnDropped, listUpcomingReturnStatuses } from '../../domain/returns';
import { useFormatters } from '../../i18n/useFormatters';

export function ReturnTimeline({
  orderReturn: { status, timeline },
}: {
  orderReturn: OrderReturn;
}): ReactElement {
  const { t } = useTranslation();
  const { localizeText, joinFacts } = useFormatters();
  const pastSteps = timeline.map((step, index): TimelineStep => ({
    title:
      step.status === timeline[index - 1]?.status
        ? t('returns.changedToRefund')
        : t(`returnStatus.${step.status}`),
    at: step.at,
    details: [step.reason && localizeText(step.reason), step.note && joinFacts([step.note])],
    isCurrent: step === timeline.at(-1),
    ...(isReturnDropped(step.status) && { icon: 'close', tone: 'solidAccent' }),
  }));
  const upcomingSteps = listUpcomingReturnStatuses(status).map((upcomingStatus) => ({
    title: t(`returnStatus.${upcomingStatus}`),
    at: null,
  }));

  return <Timeline steps={[...pastSteps, ...upcomingSteps]} />;
}
