import { LinearProgress } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput, type UseGetOneOptions } from 'react-admin';
import { startCatalogImport } from 'wislet-client/api';
import { formatNumber } from 'wislet-client/numbers';
import { formatDateTime } from 'wislet-client/time';
import type { CatalogImport } from 'wislet-client/types';
import { getRefetchInterval } from '../../api/createQueryClient';
import { explainInvalidState } from '../../api/RequestError';
import { ActionButton } from '../../components/ActionButton';
import { CountTile, CountTileGrid } from '../../components/CountTile';
import { DialogButton } from '../../components/DialogButton';
import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RecordBoundary } from '../../components/RecordBoundary';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/formats';
import { IMPORT_STATUSES } from '../../domain/statuses';
import { CompletedImportNotices } from './CompletedImportNotices';
import { ImportReportSections } from './ImportReportSections';

const PROGRESS_POLL_INTERVAL_MS = 500;

const QUERY_OPTIONS: UseGetOneOptions<CatalogImport> = {
  refetchInterval: ({ state }) =>
    state.data?.status === 'running' ? PROGRESS_POLL_INTERVAL_MS : getRefetchInterval({ state }),
};

function StartButton({ id, report: { missingProductCount } }: CatalogImport): ReactElement {
  async function startImport(body?: { deactivateMissingProducts: boolean }): Promise<undefined> {
    await startCatalogImport({ path: { id }, body }).catch(
      explainInvalidState(
        'This import has already started, or another one into this store is still running.',
      ),
    );
  }

  return missingProductCount === 0 ? (
    <ActionButton label="Start import" variant="contained" onClick={startImport} />
  ) : (
    <DialogButton
      label="Start import"
      title={`The file lacks ${formatCount(missingProductCount, 'product')} of the store`}
      message="A product that you switch off here comes back when a later file has it."
      variant="contained"
      initialValues={{ deactivateMissingProducts: false }}
      onSubmit={startImport}
    >
      <BooleanInput
        source="deactivateMissingProducts"
        label="Switch off what the file lacks"
        helperText={false}
      />
    </DialogButton>
  );
}

function ImportState(catalogImport: CatalogImport): ReactElement {
  const { status, options, processedCount, totalCount } = catalogImport;
  const progress = `${formatNumber(processedCount)} of ${formatCount(totalCount, 'product')}`;

  switch (status) {
    case 'previewed':
      return (
        <Notice action={<StartButton {...catalogImport} />}>
          Nothing has changed yet. Check the prices below, then start the import.
        </Notice>
      );
    case 'running':
      return (
        <Section title={progress} hint="You can leave this page. The import continues on the server.">
          <LinearProgress
            variant="determinate"
            aria-label="Import progress"
            value={(100 * processedCount) / Math.max(totalCount, 1)}
            sx={{ height: 8, borderRadius: 1 }}
          />
        </Section>
      );
    case 'completed':
      return <CompletedImportNotices storeName={options.storeName} />;
    case 'failed':
      return (
        <Notice tone="error" action={<LinkButton label="Import again" to="/catalog-imports/create" />}>
          The import stopped after {progress}. Importing the file again adds the rest.
        </Notice>
      );
  }
}

function ImportDetails(catalogImport: CatalogImport): ReactElement {
  const { fileName, status, options, createdAt, changes, report } = catalogImport;
  // Once the store exists, LeadTimeNotice shows its current state instead.
  const warnings = report.warnings.filter(({ kind }) => status !== 'completed' || kind !== 'no_lead_time');

  return (
    <Page
      title={fileName}
      subtitle={
        <>
          <bdi>{options.storeName}</bdi> · {formatDateTime(createdAt)}
        </>
      }
      status={IMPORT_STATUSES[status]}
      hasBackLink
    >
      <ImportState {...catalogImport} />
      {report.ignoredImageCount > 0 && (
        <Notice>Left out {formatCount(report.ignoredImageCount, 'image')} without a web address.</Notice>
      )}
      <CountTileGrid>
        <CountTile label="New products" count={changes.createdProductCount} />
        <CountTile label="Updated products" count={changes.updatedProductCount} />
        <CountTile label="Unchanged products" count={changes.unchangedProductCount} />
        <CountTile label="Withdrawn variants" count={changes.deactivatedVariantCount} />
        <CountTile label="Skipped rows" count={report.skippedRowCount} />
      </CountTileGrid>
      <ImportReportSections report={{ ...report, warnings }} options={options} />
    </Page>
  );
}

export function ImportPage(): ReactElement {
  return (
    <RecordBoundary<CatalogImport> queryOptions={QUERY_OPTIONS}>
      {(catalogImport) => <ImportDetails {...catalogImport} />}
    </RecordBoundary>
  );
}
