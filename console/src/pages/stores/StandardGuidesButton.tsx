import type { ReactElement } from 'react';
import { SelectInput } from 'react-admin';
import { addStandardSizeGuides } from 'wislet-client/api';
import type { AddStandardSizeGuidesData } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { DialogButton } from '../../components/DialogButton';
import { formatCount } from '../../domain/formats';

type Numbering = Required<NonNullable<AddStandardSizeGuidesData['body']>>;

const SMALL_NUMBER_CHOICES = [
  { id: 'US', name: 'US sizes' },
  { id: 'UK', name: 'UK sizes' },
];
const LARGE_NUMBER_CHOICES = [
  { id: 'FR', name: 'French sizes' },
  { id: 'IT', name: 'Italian sizes' },
  { id: 'DE', name: 'German or Turkish sizes' },
];

export function StandardGuidesButton({ storeId }: { storeId: string }): ReactElement {
  async function addGuides(body: Numbering): Promise<string> {
    const { addedCount } = (await addStandardSizeGuides({ path: { id: storeId }, body })).data;
    return addedCount === 0
      ? 'Nothing was added: the store has these guides. Edit or delete them to change them.'
      : `${formatCount(addedCount, 'guide')} added.`;
  }

  return (
    <DialogButton<Numbering>
      label="Add the standard guides"
      title="Add the standard guides"
      message="They hold typical measurements. A bare number differs by country, so say how this store numbers women's clothes, if you know."
      submitLabel="Add"
      initialValues={{ smallNumbers: null, largeNumbers: null }}
      onSubmit={addGuides}
    >
      <Columns>
        <SelectInput
          source="smallNumbers"
          label="0 to 18 are"
          choices={SMALL_NUMBER_CHOICES}
          emptyText="Not known"
          helperText={false}
          sx={{ margin: 0 }}
        />
        <SelectInput
          source="largeNumbers"
          label="30 to 50 are"
          choices={LARGE_NUMBER_CHOICES}
          emptyText="Not known"
          helperText={false}
          sx={{ margin: 0 }}
        />
      </Columns>
    </DialogButton>
  );
}
