import { FileDownloadOutlined } from '@mui/icons-material';
import { Stack } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { exportStoreProducts, getSellerAccount, setStorePaused } from 'wislet-client/api';
import type { OperatorStore } from 'wislet-client/types';
import { saveAttachment } from '../../api/saveAttachment';
import { ActionButton } from '../../components/ActionButton';
import { Columns } from '../../components/Columns';
import { DialogButton } from '../../components/DialogButton';
import { LinkButton } from '../../components/LinkButton';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { RecordBoundary } from '../../components/RecordBoundary';
import { getCountryName } from '../../domain/countries';
import { getListPath } from '../../domain/paths';
import { getStoreStatus } from '../../domain/statuses';
import { LeadTimeNotice } from './LeadTimeNotice';
import { MembersSection } from './MembersSection';
import { SellerSection } from './SellerSection';
import { SizeGuidesSection } from './SizeGuidesSection';
import { StoreDialogButton } from './StoreDialogButton';
import { StorePricingSection } from './StorePricingSection';

function PauseButton({ id, name, isPaused }: OperatorStore): ReactElement {
  async function togglePause(): Promise<string> {
    await setStorePaused({ path: { id }, body: { isPaused: !isPaused } });
    return isPaused
      ? 'Store resumed. Its products are going back on sale.'
      : 'Store paused. Its products are coming off sale.';
  }

  return (
    <DialogButton
      label={isPaused ? 'Resume' : 'Pause'}
      title={`${isPaused ? 'Resume' : 'Pause'} ${name}?`}
      message={
        isPaused
          ? 'Shoppers can buy its products again, except those that you switched off.'
          : 'Shoppers cannot see or buy its products until you resume it. Orders already placed go on.'
      }
      initialValues={{}}
      onSubmit={togglePause}
    />
  );
}

function describeStore({ country, minLeadTimeDays, maxLeadTimeDays }: OperatorStore): string {
  const leadTime = maxLeadTimeDays === null ? '' : `Arrives in ${minLeadTimeDays}–${maxLeadTimeDays} days`;
  return [getCountryName(country), leadTime].filter(Boolean).join(' · ');
}

function StoreDetails(store: OperatorStore): ReactElement {
  const { id, name, isPaused } = store;
  const accountQuery = useQuery({
    queryKey: ['seller-account', id],
    queryFn: async () => (await getSellerAccount({ path: { id } })).data,
  });

  async function exportProducts(): Promise<string> {
    saveAttachment(await exportStoreProducts({ path: { id }, responseType: 'blob' }));
    return 'Edit or translate the file, then import it into this store. Only the cells that you change are applied.';
  }

  const actions = (
    <>
      <StoreDialogButton store={store} />
      <PauseButton {...store} />
      <ActionButton label="Export products" startIcon={<FileDownloadOutlined />} onClick={exportProducts} />
      <LinkButton label="View products" to={getListPath('products', { storeId: id })} />
    </>
  );
  return (
    <Page
      title={name}
      subtitle={describeStore(store)}
      status={getStoreStatus(isPaused)}
      actions={actions}
      hasBackLink
    >
      <LeadTimeNotice store={store} />
      <Columns>
        <Stack spacing={2}>
          <StorePricingSection {...store} />
          <QueryBoundary query={accountQuery}>
            {(account) => (
              <>
                <MembersSection {...account} />
                {account.members.length > 0 && <SellerSection {...account} />}
              </>
            )}
          </QueryBoundary>
        </Stack>
        <SizeGuidesSection storeId={id} />
      </Columns>
    </Page>
  );
}

export function StorePage(): ReactElement {
  return <RecordBoundary<OperatorStore>>{(store) => <StoreDetails {...store} />}</RecordBoundary>;
}
