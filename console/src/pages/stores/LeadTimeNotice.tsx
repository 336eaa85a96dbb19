import type { ReactElement } from 'react';
import type { Store } from 'wislet-client/types';
import { Notice } from '../../components/Notice';
import { StoreDialogButton } from './StoreDialogButton';

export function LeadTimeNotice({ store }: { store: Store }): ReactElement | null {
  return store.maxLeadTimeDays === null ? (
    <Notice action={<StoreDialogButton store={store} />}>
      This store has no lead time, so shoppers see no arrival date.
    </Notice>
  ) : null;
}
