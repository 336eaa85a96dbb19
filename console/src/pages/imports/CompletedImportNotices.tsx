import type { ReactElement } from 'react';
import { useStoreByName } from '../../api/queries';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { getListPath } from '../../domain/paths';
import { LeadTimeNotice } from '../stores/LeadTimeNotice';

export function CompletedImportNotices({ storeName }: { storeName: string }): ReactElement {
  const store = useStoreByName(storeName);

  return (
    <>
      <Notice
        tone="primary"
        action={
          store && <LinkButton label="View products" to={getListPath('products', { storeId: store.id })} />
        }
      >
        The import is complete. Images appear as they are downloaded.
      </Notice>
      {store && <LeadTimeNotice store={store} />}
    </>
  );
}
