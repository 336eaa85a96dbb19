import { FileDownloadOutlined, UploadFileOutlined } from '@mui/icons-material';
import { Stack, Typography } from '@mui/material';
import { useEffect, useState, type ReactElement } from 'react';
import { FileInput, required, TextField } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { getImportTemplate, previewCatalogImport } from 'wislet-client/api';
import type { FileColumn } from 'wislet-client/types';
import { convertToRequestError, RequestError } from '../../api/RequestError';
import { saveAttachment } from '../../api/saveAttachment';
import { ActionButton } from '../../components/ActionButton';
import { ActionForm, type SubmitRedirect } from '../../components/ActionForm';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { buildColumnMapping, ColumnMappingSection } from './ColumnMappingSection';
import { ImportSettingsSection } from './ImportSettingsSection';

interface ImportValues {
  file: { rawFile: File } | null;
  storeName: string;
  categoryId: string;
  priceMultiplier: number | null;
  defaultStock: number;
  columns: FileColumn[];
  choosesColumns: boolean;
}

// priceMultiplier has no default, because 1 would import prices in another currency as USD.
const INITIAL_VALUES: ImportValues = {
  file: null,
  storeName: '',
  categoryId: '',
  priceMultiplier: null,
  defaultStock: 100,
  columns: [],
  choosesColumns: false,
};

const FILE_INPUT_STYLES = {
  '& .RaFileInput-dropZone': {
    border: '1px dashed',
    borderColor: 'primary.main',
    padding: 3,
    color: 'primary.main',
  },
};

const MULTIPLIER_MESSAGE =
  'This store needs one: exchange rate, customs and margin in one number. Enter 1 for final prices in US dollars.';
const MAPPING_MESSAGE = 'Say which column is which, then preview again.';

/** Puts the columns that the server has asked about into the form. */
function useColumnValues(columns: FileColumn[]): void {
  const { setValue } = useFormContext<ImportValues>();
  useEffect(() => setValue('columns', columns), [columns, setValue]);
}

function FileSection({
  fileColumns,
  onChange,
}: {
  fileColumns: FileColumn[];
  onChange: () => void;
}): ReactElement {
  useColumnValues(fileColumns);

  return (
    <Section
      title="Catalogue file"
      hint="CSV or Excel, up to 100 MB: a Shopify or WooCommerce export, a Google or Meta feed, our own export, or any sheet with names and prices"
    >
      <FileInput
        source="file"
        label={false}
        helperText={false}
        validate={required()}
        onChange={onChange}
        placeholder={
          <>
            <UploadFileOutlined />
            <Typography>Drop the file here, or click to choose it</Typography>
          </>
        }
        sx={FILE_INPUT_STYLES}
      >
        <TextField source="title" />
      </FileInput>
    </Section>
  );
}

export function NewImportPage(): ReactElement {
  const [fileColumns, setFileColumns] = useState<FileColumn[]>([]);

  function askForMapping(columns: FileColumn[]): never {
    setFileColumns(columns);
    throw new RequestError(MAPPING_MESSAGE);
  }

  async function previewImport({
    file,
    priceMultiplier,
    defaultStock,
    columns,
    choosesColumns,
    ...target
  }: ImportValues): Promise<SubmitRedirect> {
    if (file === null) {
      throw new RequestError('Choose a file.');
    }
    const body = {
      ...target,
      priceMultiplier: priceMultiplier?.toString(),
      defaultStock: String(defaultStock),
      columnMapping: columns.length === 0 ? undefined : buildColumnMapping(columns),
      file: file.rawFile,
    };
    const { data: preview } = await previewCatalogImport({ body }).catch((error: unknown) => {
      const requestError = convertToRequestError(error);
      if (priceMultiplier === null && 'priceMultiplier' in requestError.fieldErrors) {
        throw new RequestError(requestError.message, requestError.code, {
          priceMultiplier: MULTIPLIER_MESSAGE,
        });
      }
      return requestError.fileColumns.length > 0
        ? askForMapping(requestError.fileColumns)
        : Promise.reject(requestError);
    });
    const { report } = preview;
    const hasUnknownHeader = !report.isMapped && report.columns.some(({ field }) => field === null);
    if (hasUnknownHeader || (choosesColumns && columns.length === 0 && report.columns.length > 0)) {
      askForMapping(report.columns);
    }
    return { path: `/catalog-imports/${preview.id}` };
  }

  const templateButton = (
    <ActionButton
      label="Download a template"
      startIcon={<FileDownloadOutlined />}
      onClick={() => getImportTemplate({ responseType: 'blob' }).then(saveAttachment)}
    />
  );
  return (
    <Page
      title="Import a file"
      subtitle="You see a preview before anything changes"
      actions={templateButton}
      hasBackLink
    >
      <ActionForm initialValues={INITIAL_VALUES} onSubmit={previewImport} warnWhenUnsavedChanges>
        <Stack spacing={2} sx={{ maxWidth: 880 }}>
          <FileSection fileColumns={fileColumns} onChange={() => setFileColumns([])} />
          <ColumnMappingSection />
          <ImportSettingsSection />
          <SubmitBar label="Preview" />
        </Stack>
      </ActionForm>
    </Page>
  );
}
