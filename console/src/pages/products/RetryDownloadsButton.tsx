import type { ReactElement } from 'react';
import { retryImageDownloads } from 'wislet-client/api';
import { ActionButton } from '../../components/ActionButton';
import { formatCount } from '../../domain/formats';

interface RetryDownloadsButtonProps {
  productIds: string[];
  onSuccess?: () => void;
}

export function RetryDownloadsButton({ productIds, onSuccess }: RetryDownloadsButtonProps): ReactElement {
  async function retryDownloads(): Promise<string> {
    const { changedCount } = (await retryImageDownloads({ body: { productIds } })).data;
    onSuccess?.();
    return `${formatCount(changedCount, 'download')} queued.`;
  }

  return <ActionButton label="Retry downloads" onClick={retryDownloads} />;
}
