import type { ReactElement } from 'react';
import { retryImageDownloads } from 'wislet-client/api';
import { ActionButton } from '../../components/ActionButton';
import { formatCount } from '../../domain/formats';

export function RetryDownloadsButton({ productIds }: { productIds: string[] }): ReactElement {
  async function retryDownloads(): Promise<string> {
    const { changedCount } = (await retryImageDownloads({ body: { productIds } })).data;
    return `${formatCount(changedCount, 'download')} queued.`;
  }

  return <ActionButton label="Retry downloads" onClick={retryDownloads} />;
}
