import { UploadFileOutlined } from '@mui/icons-material';
import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { FileInput, required, TextField, useRedirect } from 'react-admin';
import { previewCatalogImport } from 'wislet-client/api';
import { VariantInputSchema } from 'wislet-client/schemas';
import { RequestError } from '../../api/RequestError';
import { ActionForm } from '../../components/ActionForm';
import { Columns } from '../../components/Columns';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { CategoryInput } from '../../components/inputs/CategoryInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { StoreNameInput } from './StoreNameInput';

interface ImportValues {
  file: { rawFile: File } | null;
  storeName: string;
  categoryId: string;
  priceMultiplier: number | null;
  defaultStock: number;
}

// priceMultiplier has no default, because 1 would import prices in another currency as USD.
const INITIAL_VALUES: ImportValues = {
  file: null,
  storeName: '',
  categoryId: '',
  priceMultiplier: null,
  defaultStock: 100,
};

const FILE_INPUT_STYLES = {
  '& .RaFileInput-dropZone': {
    border: '1px dashed',
    borderColor: 'primary.main',
    padding: 3,
    color: 'primary.main',
  },
};

export function NewImportPage(): ReactElement {
  const redirect = useRedirect();

  async function previewImport({
    file,
    priceMultiplier,
    defaultStock,
    ...target
  }: ImportValues): Promise<undefined> {
    if (file === null) {
      throw new RequestError('Choose a CSV file.');
    }
    const { data: catalogImport } = await previewCatalogImport({
      body: {
        ...target,
        priceMultiplier: String(priceMultiplier),
        defaultStock: String(defaultStock),
        file: file.rawFile,
      },
    });
    redirect('edit', 'catalog-imports', catalogImport.id);
  }

  return (
    <Page title="Import a file" subtitle="You see a preview before anything changes" hasBackLink>
      <ActionForm initialValues={INITIAL_VALUES} onSubmit={previewImport} warnWhenUnsavedChanges>
        <Stack spacing={2} sx={{ maxWidth: 880 }}>
          <Section
            title="Product export"
            hint="A Shopify or WooCommerce product CSV, as exported, up to 100 MB"
          >
            <FileInput
              source="file"
              label={false}
              helperText={false}
              validate={required()}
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
          <Section title="How to import it">
            <Columns>
              <StoreNameInput />
              <CategoryInput
                isRequired
                helperText="For new products whose type names none of our categories."
              />
              <DecimalInput
                source="priceMultiplier"
                label="Price multiplier"
                min={0.000001}
                max={1_000_000}
                decimalCount={10}
                isRequired
                helperText="Exchange rate, customs and margin in one number. Enter 1 if the file has final prices in US dollars."
              />
              <DecimalInput
                source="defaultStock"
                label="Default stock"
                max={VariantInputSchema.properties.stock.maximum}
                isRequired
                helperText="For new variants whose stock the store does not track."
              />
            </Columns>
          </Section>
          <SubmitBar label="Preview" />
        </Stack>
      </ActionForm>
    </Page>
  );
}
