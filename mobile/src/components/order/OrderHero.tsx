import type { ReactElement } from 'react';
import type { Order } from 'wislet-client/types';
import { HeroCard } from '../ui/HeroCard';
import { useOrderProgress } from './useOrderProgress';

/** Shows when an open order arrives, and what to hand over. */
export function OrderHero({ order }: { order: Order }): ReactElement {
  const { icon, headline, arrival, delay, payment } = useOrderProgress()(order);

  return (
    <HeroCard icon={icon} title={arrival ?? headline} subtitle={delay ? `${delay}\n${payment}` : payment} />
  );
}
