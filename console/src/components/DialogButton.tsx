import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
  type ButtonProps,
} from '@mui/material';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ActionForm, SubmitButton, type ActionFormProps } from './ActionForm';

interface DialogButtonProps<Values>
  extends ActionFormProps<Values>, Pick<ButtonProps, 'variant' | 'color' | 'size'> {
  label: string;
  title: string;
  message?: string;
  /** Defaults to label. */
  submitLabel?: string;
}

/** A button that opens a form, or with no inputs a confirmation, in a dialog. */
export function DialogButton<Values extends FieldValues>(props: DialogButtonProps<Values>): ReactElement {
  const { label, title, message, submitLabel = label, variant = 'outlined', color, size, children } = props;
  const [isOpen, setIsOpen] = useState(false);

  async function submitAndClose(values: Values): Promise<string | undefined> {
    const successMessage = await props.onSubmit(values);
    setIsOpen(false);
    return successMessage;
  }

  return (
    <>
      <Button variant={variant} color={color} size={size} onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        // A backdrop click is ignored, because closing discards the form's values.
        <Dialog open fullWidth onClose={(_event, reason) => setIsOpen(reason === 'backdropClick')}>
          <ActionForm initialValues={props.initialValues} onSubmit={submitAndClose}>
            <DialogTitle>{title}</DialogTitle>
            <DialogContent>
              <Stack spacing={2.5} sx={{ paddingTop: message ? 0 : 1 }}>
                {message && <Typography color="textSecondary">{message}</Typography>}
                {children}
              </Stack>
            </DialogContent>
            <DialogActions sx={{ padding: 3, paddingTop: 0 }}>
              <Button onClick={() => setIsOpen(false)}>Back</Button>
              <SubmitButton label={submitLabel} color={color} />
            </DialogActions>
          </ActionForm>
        </Dialog>
      )}
    </>
  );
}
