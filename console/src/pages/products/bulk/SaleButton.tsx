import type { ReactElement } from 'react';
import { DateInput, required } from 'react-admin';
import { setProductsSale } from 'wislet-client/api';
import { convertToRequestError, RequestError } from '../../../api/RequestError';
import { Columns } from '../../../components/Columns';
import { DialogButton } from '../../../components/DialogButton';
import { DecimalInput } from '../../../components/inputs/DecimalInput';
import { FutureDateInput } from '../../../components/inputs/FutureDateInput';
import { getDateAfter } from '../../../domain/dates';
import { formatCount } from '../../../domain/formats';
import { editInBatches, type BulkButtonProps } from './editInBatches';

interface SaleValues {
  percentOff: number | null;
  firstDate: string;
  lastDate: string;
}

const MAX_PERCENT_OFF = 95;
const DEFAULT_DAY_COUNT = 7;

export function SaleButton(props: BulkButtonProps): ReactElement {
  async function saveSale({ percentOff, ...dates }: SaleValues): Promise<string> {
    const sale = percentOff ? { percentOff, ...dates } : null;
    let skippedCount = 0;
    const products = await editInBatches(props, async (productIds) => {
      const response = await setProductsSale({ body: { productIds, sale } });
      skippedCount += productIds.length - response.data.changedCount;
      return response;
    }).catch((error: unknown) => {
      const { message, code, fieldErrors } = convertToRequestError(error);
      const lastDate = fieldErrors['sale.lastDate'];
      throw lastDate === undefined ? error : new RequestError(message, code, { lastDate });
    });
    if (sale === null) {
      return `Sale removed from ${products}.`;
    }
    return skippedCount === 0
      ? `Sale set for ${products}.`
      : `Sale set for ${products}. Skipped ${formatCount(skippedCount, 'product')}: sellers set their own prices.`;
  }

  return (
    <DialogButton<SaleValues>
      label="Sale"
      title={`Sale on ${formatCount(props.productIds.length, 'product')}`}
      message="It starts and ends by itself, at midnight in Beirut, and replaces your earlier sale. Sellers' products keep their own prices."
      submitLabel="Save"
      initialValues={{
        percentOff: null,
        firstDate: getDateAfter(0),
        lastDate: getDateAfter(DEFAULT_DAY_COUNT - 1),
      }}
      onSubmit={saveSale}
    >
      <Columns weights={[1, 1, 1]}>
        <DecimalInput
          source="percentOff"
          label="Discount"
          unit="%"
          max={MAX_PERCENT_OFF}
          isRequired
          helperText="0 removes the sale."
        />
        <DateInput source="firstDate" label="First day" validate={required()} helperText={false} />
        <FutureDateInput source="lastDate" label="Last day" isRequired />
      </Columns>
    </DialogButton>
  );
}
