import { Box, Button, type ButtonProps } from '@mui/material';
import type { PropsWithChildren, ReactElement } from 'react';
import { Form, RecordContextProvider } from 'react-admin';
import { useFormContext, useFormState, type FieldValues } from 'react-hook-form';
import { useActionRunner, type Action } from '../api/useActionRunner';

export interface ActionFormProps<Values> extends PropsWithChildren {
  initialValues: Values;
  onSubmit: (values: Values) => ReturnType<Action>;
  warnWhenUnsavedChanges?: boolean;
}

/** A failed submit keeps what was typed, and shows each of the server's errors under its input. */
export function ActionForm<Values extends FieldValues>({
  initialValues,
  onSubmit,
  warnWhenUnsavedChanges,
  children,
}: ActionFormProps<Values>): ReactElement {
  const runAction = useActionRunner();

  async function submitValues(values: FieldValues): Promise<object | undefined> {
    const error = await runAction(() => onSubmit(values as Values));
    return error && { ...error.fieldErrors, root: { serverError: error.message } };
  }

  return (
    // Inside a table, Form would merge the row's record into its values.
    <RecordContextProvider value={undefined}>
      <Form
        defaultValues={initialValues}
        onSubmit={submitValues}
        warnWhenUnsavedChanges={warnWhenUnsavedChanges}
        noValidate
      >
        {children}
      </Form>
    </RecordContextProvider>
  );
}

interface SubmitButtonProps extends Pick<ButtonProps, 'color' | 'disabled'> {
  label: string;
}

export function SubmitButton({ label, ...props }: SubmitButtonProps): ReactElement {
  const { isSubmitting } = useFormState();
  const { clearErrors } = useFormContext();
  // A server error whose path names no input would otherwise block every later submit.
  return (
    <Button {...props} type="submit" variant="contained" loading={isSubmitting} onClick={() => clearErrors()}>
      {label}
    </Button>
  );
}

/** Keeps a page's submit button in view while the form scrolls. */
export function SubmitBar(props: SubmitButtonProps): ReactElement {
  return (
    <Box
      sx={{
        position: 'sticky',
        bottom: 0,
        zIndex: 2,
        paddingBlock: 1.5,
        textAlign: 'end',
        backgroundColor: 'background.default',
      }}
    >
      <SubmitButton {...props} />
    </Box>
  );
}
