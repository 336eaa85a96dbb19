import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { DialogButton, type DialogFormProps } from './DialogButton';

interface EditDialogButtonProps<Values> extends DialogFormProps<Values> {
  noun: string;
  isNew: boolean;
}

/** A page's New button, or a row's Edit button, for a record that is small enough for a dialog. */
export function EditDialogButton<Values extends FieldValues>({
  noun,
  isNew,
  ...props
}: EditDialogButtonProps<Values>): ReactElement {
  return isNew ? (
    <DialogButton
      {...props}
      label={`New ${noun}`}
      title={`New ${noun}`}
      submitLabel="Save"
      variant="contained"
    />
  ) : (
    <DialogButton
      {...props}
      label="Edit"
      title={`Edit ${noun}`}
      submitLabel="Save"
      variant="text"
      size="small"
    />
  );
}
