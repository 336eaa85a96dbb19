import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { previewDescriptionReplacement, replaceInDescriptions } from 'wislet-client/api';
import { formatNumber } from 'wislet-client/numbers';
import { usePreviewQuery } from '../../../api/usePreviewQuery';
import { Columns } from '../../../components/Columns';
import { DialogButton } from '../../../components/DialogButton';
import { ContentInput } from '../../../components/inputs/ContentInput';
import { ValueChangeTable } from '../../../components/lists/ValueChangeTable';
import { Notice } from '../../../components/Notice';
import { QueryBoundary } from '../../../components/QueryBoundary';
import { formatCount } from '../../../domain/formats';
import { BATCH_SIZE, editInBatches, type BulkButtonProps } from './editInBatches';

const MAX_TEXT_LENGTH = 1000;
const INITIAL_VALUES = { find: '', replacement: '', replacesWholeLine: false };

type ReplacementValues = typeof INITIAL_VALUES;

function TextPreview({ productIds, ...values }: ReplacementValues & { productIds: string[] }): ReactElement {
  const previewQuery = usePreviewQuery(
    'replacement',
    { ...values, productIds: productIds.slice(0, BATCH_SIZE) },
    (body) => previewDescriptionReplacement({ body }),
  );
  const scope = productIds.length > BATCH_SIZE ? `, among the first ${formatNumber(BATCH_SIZE)},` : '';

  return (
    <QueryBoundary query={previewQuery}>
      {({ changedCount, changes }) => (
        <>
          <Notice tone="info">{`${formatCount(changedCount, 'product')}${scope} will change.`}</Notice>
          {changes.length > 0 && <ValueChangeTable changes={changes} />}
        </>
      )}
    </QueryBoundary>
  );
}

function ReplacementInputs({ productIds }: { productIds: string[] }): ReactElement {
  const values = { ...INITIAL_VALUES, ...useWatch<ReplacementValues>() };

  return (
    <>
      <Columns>
        <ContentInput
          source="find"
          label="Find"
          maxLength={MAX_TEXT_LENGTH}
          isRequired
          helperText="Capitals are ignored."
        />
        <ContentInput
          source="replacement"
          label="Replace with"
          maxLength={MAX_TEXT_LENGTH}
          helperText="Leave it empty to remove the text."
        />
      </Columns>
      <BooleanInput
        source="replacesWholeLine"
        label="Replace the whole line that has the text"
        helperText={false}
      />
      {values.find.trim() !== '' && <TextPreview {...values} productIds={productIds} />}
    </>
  );
}

export function ReplacementButton(props: BulkButtonProps): ReactElement {
  async function replaceText(values: ReplacementValues): Promise<string> {
    return `${await editInBatches(props, (productIds) => replaceInDescriptions({ body: { ...values, productIds } }))} changed.`;
  }

  return (
    <DialogButton
      label="Replace text"
      title={`Replace text in ${formatCount(props.productIds.length, 'description')}`}
      submitLabel="Replace"
      initialValues={INITIAL_VALUES}
      onSubmit={replaceText}
    >
      <ReplacementInputs productIds={props.productIds} />
    </DialogButton>
  );
}
