import { Button, type ButtonProps } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { pickChangedFields } from '../domain/changes';
import type { ActionFormProps } from './ActionForm';
import { FormDialog } from './forms/FormDialog';

export type DialogFormProps<Values> = Pick<
  ActionFormProps<Values>,
  'initialValues' | 'onSubmit' | 'children'
>;

interface DialogButtonProps<Values>
  extends DialogFormProps<Values>, Pick<ButtonProps, 'variant' | 'color' | 'size'> {
  label: string;
  title: string;
  message?: string;
  /** Defaults to label. */
  submitLabel?: string;
}

function pickTextFields<Values extends object>(values: Values): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => typeof value === 'string'),
  ) as Partial<Values>;
}

/**
 * A button that opens a form, or with no inputs a confirmation, in a dialog. The dialog keeps the props that it
 * opened with, so it never acts on records that load behind it. If its records have changed, it closes to show
 * the current ones, and what was typed is there when it is opened again.
 */
export function DialogButton<Values extends FieldValues>(props: DialogButtonProps<Values>): ReactElement {
  const { label, variant = 'outlined', color, size } = props;
  const notify = useNotify();
  const [openedProps, setOpenedProps] = useState<DialogButtonProps<Values>>();
  const [draftValues, setDraftValues] = useState<Partial<Values>>();

  function closeDialog(unsentValues?: Partial<Values>): void {
    setOpenedProps(undefined);
    setDraftValues(unsentValues);
  }

  return (
    <>
      <Button variant={variant} color={color} size={size} onClick={() => setOpenedProps(props)}>
        {label}
      </Button>
      {openedProps && (
        <FormDialog
          {...openedProps}
          submitLabel={openedProps.submitLabel ?? openedProps.label}
          draftValues={draftValues}
          onClose={() => closeDialog()}
          onSubmit={async (values, baseValues) => {
            const successMessage = await openedProps.onSubmit(values, baseValues);
            closeDialog();
            return successMessage;
          }}
          onSettled={(error, values) => {
            if (error?.isStaleData) {
              const changedValues = pickChangedFields(openedProps.initialValues, values);
              // Restored quantities would invite repeating an action that is already done.
              closeDialog(error.code === 'superseded' ? pickTextFields(changedValues) : changedValues);
              notify(error.message, { type: 'error' });
            }
          }}
        />
      )}
    </>
  );
}
