import type { ReactElement } from 'react';
import { RadioButtonGroupInput } from 'react-admin';
import { disposeOrderLines } from 'wislet-client/api';
import type { LineDispositions, OperatorOrder } from 'wislet-client/types';
import { RequestError } from '../../../api/RequestError';
import { DialogButton } from '../../../components/DialogButton';
import { formatCount } from '../../../domain/formats';
import { getFieldName, LineInputRow } from './LineInputRow';

type DispositionValues = Partial<Record<string, LineDispositions['lines'][number]['disposition']>>;

const CHOICES = [
  { id: 'restocked', name: 'Restock' },
  { id: 'written_off', name: 'Write off' },
];

export function DispositionButton({ order }: { order: OperatorOrder }): ReactElement {
  const pendingLines = order.lines.filter(({ disposition }) => disposition === 'pending');

  async function saveDispositions(values: DispositionValues): Promise<string> {
    const lines = pendingLines.flatMap(({ id }) => {
      const disposition = values[getFieldName(id)];
      return disposition ? { lineId: id, disposition } : [];
    });
    if (lines.length === 0) {
      throw new RequestError('Choose what becomes of at least one item.');
    }
    await disposeOrderLines({ path: { id: order.id }, body: { lines } });
    return 'Saved.';
  }

  return (
    <DialogButton<DispositionValues>
      label="Restock or write off"
      variant="contained"
      size="small"
      title={`What came back of ${order.number}?`}
      message="Restocked items go on sale again. Skip an item that is not back yet. This cannot be undone."
      submitLabel="Save"
      initialValues={{}}
      onSubmit={saveDispositions}
    >
      {pendingLines.map((line) => (
        <LineInputRow key={line.id} line={line} detail={formatCount(line.qty, 'unit')} inputWidth="auto">
          <RadioButtonGroupInput
            source={getFieldName(line.id)}
            label={false}
            choices={CHOICES}
            helperText={false}
          />
        </LineInputRow>
      ))}
    </DialogButton>
  );
}
