import { Check, Close, EditOutlined, Undo } from '@mui/icons-material';
import { Avatar, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { formatUsd } from 'wislet-client/money';
import { formatDateTime } from 'wislet-client/time';
import type { Order, TimelineEntry } from 'wislet-client/types';
import { ItemLabel } from '../../components/ItemLabel';
import { Section } from '../../components/Section';
import { formatArrivalWindow } from '../../domain/dates';
import { getPreferredText } from '../../domain/formats';
import { getOrderStatus, ORDER_STATUSES, type Tone } from '../../domain/statuses';

function getEntryTitle({ kind, status, linkedOrder }: TimelineEntry, isLocal: boolean): string {
  const { label } = getOrderStatus(status, isLocal);
  return {
    status_changed: label,
    status_reverted: `Back to “${label}”`,
    delivery_attempted: 'Not delivered this time',
    lines_cancelled: 'Items cancelled',
    lines_moved_out: `Items moved to ${linkedOrder?.number ?? ''}`,
    lines_moved_in: `Split from ${linkedOrder?.number ?? ''}`,
    arrival_revised: 'Date changed',
  }[kind];
}

function getEntryIcon({ kind, status, isReverted }: TimelineEntry): { Icon: typeof Check; tone: Tone } {
  if (isReverted || kind === 'status_reverted') {
    return { Icon: Undo, tone: 'info' };
  }
  if (kind !== 'status_changed') {
    return { Icon: EditOutlined, tone: 'warning' };
  }
  return ORDER_STATUSES[status].tone === 'error'
    ? { Icon: Close, tone: 'error' }
    : { Icon: Check, tone: 'primary' };
}

function listEntryFacts(entry: TimelineEntry): string[] {
  const { lines = [], reason, note, previousTotalUsd, totalUsd = 0, arrivalWindow } = entry;
  return [
    ...lines.map((line) =>
      [`${line.quantity} × ${getPreferredText(line.title)}`, ...Object.values(line.options)].join(', '),
    ),
    reason?.en ?? '',
    note ?? '',
    previousTotalUsd === undefined ? '' : `Total ${formatUsd(previousTotalUsd)} → ${formatUsd(totalUsd)}`,
    arrivalWindow ? `Arrives ${formatArrivalWindow(arrivalWindow)}` : '',
  ].filter((fact) => fact !== '');
}

function TimelineRow({ entry, isLocal }: { entry: TimelineEntry; isLocal: boolean }): ReactElement {
  const { Icon, tone } = getEntryIcon(entry);

  return (
    <Stack direction="row" spacing={1.5}>
      <Avatar sx={{ width: 28, height: 28, color: `${tone}.main`, backgroundColor: `${tone}.light` }}>
        <Icon sx={{ fontSize: 16 }} />
      </Avatar>
      <div>
        <ItemLabel
          title={getEntryTitle(entry, isLocal)}
          details={[formatDateTime(entry.at), entry.isReverted ? 'Undone' : null]}
        />
        {listEntryFacts(entry).map((fact, index) => (
          <Typography key={index} variant="body2" sx={{ overflowWrap: 'anywhere' }}>
            <bdi>{fact}</bdi>
          </Typography>
        ))}
      </div>
    </Stack>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  return (
    <Section title="Timeline" hint="The shopper sees it too">
      {order.timeline.map((entry, index) => (
        <TimelineRow key={index} entry={entry} isLocal={order.isLocal} />
      ))}
    </Section>
  );
}
