import { Button, TextField, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { required, SelectInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { createSizeGuide, listStandardSizeGuides, updateSizeGuide } from 'wislet-client/api';
import type { GuideAudience, SizeGuide, SizeLabelRow } from 'wislet-client/types';
import { convertToRequestError, RequestError } from '../../api/RequestError';
import { Columns } from '../../components/Columns';
import { EditDialogButton } from '../../components/EditDialogButton';
import { ConflictField } from '../../components/forms/ConflictField';
import { CategoryInput } from '../../components/inputs/CategoryInput';
import { parsePastedSizeTable } from '../../domain/pastedSizeTable';
import { createSizeRow, SizeChartInput } from '../products/SizeChartInput';
import { listFilledSizeRows } from '../products/sizeRows';

type GuideValues = Pick<SizeGuide, 'categoryId' | 'audience' | 'rows'>;

export const AUDIENCE_NAMES: Record<GuideAudience, string> = {
  women: 'Women',
  men: 'Men',
  kids: 'Kids',
  all: 'Everyone',
};
const AUDIENCE_CHOICES = Object.entries(AUDIENCE_NAMES).map(([id, name]) => ({ id, name }));

const NEW_GUIDE: GuideValues = {
  categoryId: 'fashion',
  audience: 'women',
  rows: ['S', 'M', 'L'].map(createSizeRow),
};

/** Two ways to fill the form's rows at once. */
function RowSources(): ReactElement {
  const { setValue } = useFormContext<GuideValues>();
  const { categoryId, audience } = useWatch<GuideValues>();
  const [pasteError, setPasteError] = useState<string>();
  const { data: standardGuides } = useQuery({
    queryKey: ['standard-size-guides'],
    queryFn: async () => (await listStandardSizeGuides()).data.items,
  });
  const standardGuide = standardGuides?.find((guide) =>
    categoryId === 'shoes' ? guide.categoryId === 'shoes' : guide.audience === audience,
  );

  function replaceRows(rows: SizeLabelRow[] | string): void {
    setPasteError(typeof rows === 'string' ? rows : undefined);
    if (typeof rows !== 'string') {
      setValue(
        'rows',
        rows.map((row) => ({ ...createSizeRow(row.size), ...row })),
        { shouldDirty: true },
      );
    }
  }

  return (
    <Columns weights={[2, 1]}>
      <TextField
        label="Paste from a spreadsheet"
        multiline
        value=""
        onChange={({ target }) => replaceRows(parsePastedSizeTable(target.value))}
        error={pasteError !== undefined}
        helperText={pasteError ?? 'Copy the table with its headers. It replaces the rows below.'}
      />
      {standardGuide && <Button onClick={() => replaceRows(standardGuide.rows)}>Use standard sizes</Button>}
    </Columns>
  );
}

function formatRows(rows: SizeLabelRow[]): string {
  return rows
    .map(({ size, ...measurements }) => `${size}: ${Object.values(measurements).filter(Boolean).join(', ')}`)
    .join('\n');
}

/** Edits guide, or creates one if it is absent. */
export function SizeGuideDialogButton({
  storeId,
  guide,
}: {
  storeId: string;
  guide?: SizeGuide;
}): ReactElement {
  async function saveGuide(values: GuideValues, base: GuideValues): Promise<string> {
    const body = { ...values, rows: listFilledSizeRows(values.rows) };
    await (
      guide
        ? updateSizeGuide({ path: { id: guide.id }, body: { ...body, base } })
        : createSizeGuide({ body: { ...body, storeId } })
    ).catch((error: unknown) => {
      // No input shows an error of the whole list.
      const { rows: rowsMessage } = convertToRequestError(error).fieldErrors;
      throw rowsMessage === undefined ? error : new RequestError(`${rowsMessage}.`);
    });
    return 'Size guide saved.';
  }

  return (
    <EditDialogButton<GuideValues>
      noun="size guide"
      isNew={!guide}
      initialValues={guide ?? NEW_GUIDE}
      onSubmit={saveGuide}
    >
      <Columns>
        <CategoryInput isRequired />
        <ConflictField source="audience" renderValue={(audience: GuideAudience) => AUDIENCE_NAMES[audience]}>
          <SelectInput
            source="audience"
            label="For"
            choices={AUDIENCE_CHOICES}
            validate={required()}
            helperText={false}
            sx={{ margin: 0 }}
          />
        </ConflictField>
      </Columns>
      <RowSources />
      <Typography color="textSecondary">The body measurements, in cm, that each size fits.</Typography>
      <ConflictField source="rows" renderValue={formatRows}>
        <SizeChartInput />
      </ConflictField>
    </EditDialogButton>
  );
}
