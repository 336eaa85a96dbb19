import type { ReactElement } from 'react';
import { RadioButtonGroupInput } from 'react-admin';
import { applySizeChart, moveProductsToCategory, setProductsActive } from 'wislet-client/api';
import type { SizeLabelRow } from 'wislet-client/types';
import { DialogButton } from '../../../components/DialogButton';
import { CategoryInput } from '../../../components/inputs/CategoryInput';
import { formatCount } from '../../../domain/formats';
import { createSizeRow, SizeChartInput } from '../SizeChartInput';
import { listFilledSizeRows } from '../sizeRows';
import { editInBatches, type BulkButtonProps } from './editInBatches';

const COMMON_SIZES = ['XS', 'S', 'M', 'L', 'XL'];
const STATE_CHOICES = [
  { id: 'off', name: 'Off: hidden from shoppers' },
  { id: 'on', name: 'On: shown, if it has a variant for sale' },
];

export function CategoryButton(props: BulkButtonProps): ReactElement {
  async function moveProducts({ categoryId }: { categoryId: string }): Promise<string> {
    return `${await editInBatches(props, (productIds) => moveProductsToCategory({ body: { productIds, categoryId } }))} moved.`;
  }

  return (
    <DialogButton
      label="Set category"
      title={`Category of ${formatCount(props.productIds.length, 'product')}`}
      initialValues={{ categoryId: '' }}
      onSubmit={moveProducts}
    >
      <CategoryInput isRequired />
    </DialogButton>
  );
}

export function SizeChartButton(props: BulkButtonProps): ReactElement {
  async function applyRows(values: { rows: SizeLabelRow[] }): Promise<string> {
    const rows = listFilledSizeRows(values.rows);
    return `The sizes matched ${await editInBatches(props, (productIds) => applySizeChart({ body: { productIds, rows } }))}.`;
  }

  return (
    <DialogButton
      label="Apply size chart"
      title={`Size chart for ${formatCount(props.productIds.length, 'product')}`}
      message="Body measurements in cm. M also matches Medium, and 2XL matches XXL. Sizes that you leave empty stay as they are."
      initialValues={{ rows: COMMON_SIZES.map((size) => createSizeRow(size)) }}
      onSubmit={applyRows}
    >
      <SizeChartInput />
    </DialogButton>
  );
}

export function ActivationButton(props: BulkButtonProps): ReactElement {
  async function switchProducts({ state }: { state: string }): Promise<string> {
    const active = state === 'on';
    return `${await editInBatches(props, (productIds) => setProductsActive({ body: { productIds, active } }))} switched ${state}.`;
  }

  return (
    <DialogButton
      label="On or off"
      title={`Switch ${formatCount(props.productIds.length, 'product')}`}
      submitLabel="Switch"
      initialValues={{ state: 'off' }}
      onSubmit={switchProducts}
    >
      <RadioButtonGroupInput
        source="state"
        label={false}
        choices={STATE_CHOICES}
        row={false}
        helperText={false}
      />
    </DialogButton>
  );
}
