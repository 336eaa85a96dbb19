import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TicketStatus } from 'wislet-client/types';
import { Badge } from '../../components/ui/Badge';
import type { Tone } from '../../theme/tokens';

const TONES: Record<TicketStatus, Tone> = { open: 'warning', answered: 'primary', closed: 'neutral' };

export function TicketStatusBadge({ status }: { status: TicketStatus }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`support.statuses.${status}`)} tone={TONES[status]} />;
}
