import type { ReactElement } from 'react';
import { retryImageDownloads } from 'wislet-client/api';
import { ActionButton } from '../../components/ActionButton';
import { editInBatches, type BulkButtonProps } from './bulk/editInBatches';

export function RetryDownloadsButton(props: BulkButtonProps): ReactElement {
  async function retryDownloads(): Promise<string> {
    const downloads = await editInBatches(
      props,
      (productIds) => retryImageDownloads({ body: { productIds } }),
      'download',
    );
    return `${downloads} queued.`;
  }

  return <ActionButton label="Retry downloads" onClick={retryDownloads} />;
}
