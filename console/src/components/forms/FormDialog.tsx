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
import { useEffect, useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { ActionForm, SubmitButton, type ActionFormProps } from '../ActionForm';

interface FormDialogProps<Values> extends ActionFormProps<Values>, Pick<ButtonProps, 'color'> {
  title: string;
  message?: string;
  submitLabel: string;
  onClose: () => void;
}

/** Asks before the page unloads. warnWhenUnsavedChanges cannot, because a router has one blocker, the page's. */
function UnsavedEditsGuard({ onChange }: { onChange: (hasEdits: boolean) => void }): null {
  const { isDirty } = useFormState();

  useEffect(() => {
    function warnBeforeUnload(event: BeforeUnloadEvent): void {
      if (isDirty) {
        event.preventDefault();
      }
    }
    onChange(isDirty);
    window.addEventListener('beforeunload', warnBeforeUnload);
    return () => window.removeEventListener('beforeunload', warnBeforeUnload);
  }, [isDirty, onChange]);

  return null;
}

export function FormDialog<Values extends FieldValues>(props: FormDialogProps<Values>): ReactElement {
  const { title, message, submitLabel, color, onClose, children, ...formProps } = props;
  const [hasEdits, setHasEdits] = useState(false);

  // Closing discards the form's values, so a backdrop click is ignored and Escape asks first.
  function handleClose(_event: object, reason: 'backdropClick' | 'escapeKeyDown'): void {
    if (reason === 'escapeKeyDown' && (!hasEdits || window.confirm('Discard what you typed?'))) {
      onClose();
    }
  }

  return (
    <Dialog open fullWidth onClose={handleClose}>
      <ActionForm {...formProps}>
        <UnsavedEditsGuard onChange={setHasEdits} />
        <DialogTitle>{title}</DialogTitle>
        <DialogContent sx={{ paddingBottom: 1 }}>
          <Stack spacing={2.5} sx={{ paddingTop: message ? 0 : 1 }}>
            {message && <Typography color="textSecondary">{message}</Typography>}
            {children}
          </Stack>
        </DialogContent>
        <DialogActions
          sx={{
            position: 'sticky',
            bottom: 0,
            zIndex: 1,
            padding: 3,
            paddingTop: 1.5,
            backgroundColor: 'background.paper',
          }}
        >
          <Button onClick={onClose}>Back</Button>
          <SubmitButton label={submitLabel} color={color} />
        </DialogActions>
      </ActionForm>
    </Dialog>
  );
}
