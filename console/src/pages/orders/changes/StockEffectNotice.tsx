import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/Notice';
import type { ReasonValues } from './ReasonInputs';

const EFFECTS_BY_REASON: Partial<Record<string, string>> = {
  supplier_unavailable: 'The stock of every cancelled item becomes 0, so nobody else can order it.',
  lost_or_damaged: 'The cancelled items do not go back in stock.',
};

/** Says what the chosen reason for a cancellation does to the stock. */
export function StockEffectNotice(): ReactElement {
  const effect = EFFECTS_BY_REASON[useWatch<ReasonValues, 'reason'>({ name: 'reason' })];
  return (
    <Notice tone={effect ? 'warning' : 'info'}>{effect ?? 'The cancelled items go back in stock.'}</Notice>
  );
}
