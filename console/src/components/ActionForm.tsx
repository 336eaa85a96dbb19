import { Button, type ButtonProps } from '@mui/material';
import {
  use,
  useEffect,
  useEffectEvent,
  useState,
  type MouseEvent,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Form, RecordContextProvider, useNotify, useRedirect } from 'react-admin';
import { useFormContext, useFormState, type FieldValues } from 'react-hook-form';
import { explainRetryError, type RequestError } from '../api/RequestError';
import { useActionRunner } from '../api/useActionRunner';
import { rebaseUndoneChanges } from '../domain/changes';
import { ConflictsContext, useFormConflicts } from './forms/conflicts';
import { FormBody } from './forms/FormBody';
import { PendingUploadsContext } from './forms/pendingUploads';

/** The result of a submit that opens another page. */
export interface SubmitRedirect {
  path: string;
  message?: string;
}

/** A submit resolves to its success message, if any, or to a Redirect. A form that stays on its page has none. */
export interface ActionFormProps<Values, Redirect = never> extends PropsWithChildren {
  initialValues: Values;
  /** Unsent edits of initialValues, with which the form starts. */
  draftValues?: Partial<Values>;
  /** An edit sends baseValues as its request's `base`, so that the server merges it with other writers' changes. */
  onSubmit: (values: Values, baseValues: Values) => Promise<string | undefined | Redirect>;
  /** Runs when a submit has failed, or has succeeded and the page's data is reloaded. */
  onSettled?: (error: RequestError | undefined, values: Values) => void;
  warnWhenUnsavedChanges?: boolean;
  /** Enter in an input does not submit. For a form that publishes or sends something. */
  ignoresEnter?: boolean;
}

/** Leaving before the form has recorded its success would warn of unsaved changes. */
function SuccessRedirect({ path }: { path: string | undefined }): null {
  const { isSubmitSuccessful } = useFormState();
  const redirect = useEffectEvent(useRedirect());

  useEffect(() => {
    if (isSubmitSuccessful && path !== undefined) {
      redirect(path);
    }
  }, [isSubmitSuccessful, path]);

  return null;
}

/** A failed submit keeps what was typed, and shows each of the server's errors and conflicts under its input. */
export function ActionForm<Values extends FieldValues>(
  props: ActionFormProps<Values, SubmitRedirect>,
): ReactElement {
  const { initialValues, draftValues, onSubmit, onSettled } = props;
  const runAction = useActionRunner();
  const formConflicts = useFormConflicts(initialValues);
  const [pendingUploads] = useState(new Set<Promise<boolean>>());
  // The values of each submit that got no response, and so may be stored.
  const [unconfirmedSubmits, setUnconfirmedSubmits] = useState<FieldValues[]>([]);
  const [successPath, setSuccessPath] = useState<string>();

  async function submitValues(values: FieldValues): Promise<object | undefined> {
    const baseValues = unconfirmedSubmits.reduce<unknown>(
      (base, sentValues) => rebaseUndoneChanges(base, sentValues, values),
      formConflicts.getBaseValues(),
    );
    const requestError = await runAction(async () => {
      const result = await onSubmit(values as Values, baseValues as Values);
      if (typeof result !== 'object') {
        return result;
      }
      setSuccessPath(result.path);
      return result.message;
    });
    const error =
      requestError && unconfirmedSubmits.length > 0 ? explainRetryError(requestError) : requestError;
    if (error?.code === 'outcome_unknown') {
      setUnconfirmedSubmits([...unconfirmedSubmits, values]);
    }
    formConflicts.setConflicts(error?.conflicts ?? []);
    onSettled?.(error, values as Values);
    return error && { ...error.fieldErrors, root: { serverError: error.message } };
  }

  return (
    // Inside a table, Form would merge the row's record into its values.
    <RecordContextProvider value={undefined}>
      <Form
        defaultValues={{ ...initialValues, ...draftValues }}
        onSubmit={submitValues}
        warnWhenUnsavedChanges={props.warnWhenUnsavedChanges}
        noValidate
      >
        <ConflictsContext value={formConflicts}>
          <PendingUploadsContext value={pendingUploads}>
            <FormBody ignoresEnter={props.ignoresEnter}>{props.children}</FormBody>
          </PendingUploadsContext>
        </ConflictsContext>
        <SuccessRedirect path={successPath} />
      </Form>
    </RecordContextProvider>
  );
}

export interface SubmitButtonProps extends Pick<ButtonProps, 'color' | 'disabled'> {
  label: string;
}

/** Pressed during an upload, it submits once every upload has succeeded. */
export function SubmitButton({ label, ...props }: SubmitButtonProps): ReactElement {
  const { isSubmitting } = useFormState();
  const { clearErrors } = useFormContext();
  const notify = useNotify();
  const pendingUploads = use(PendingUploadsContext);
  const [isWaiting, setIsWaiting] = useState(false);

  async function submitAfterUploads(form: HTMLFormElement | null): Promise<void> {
    setIsWaiting(true);
    const outcomes = await Promise.all(pendingUploads);
    setIsWaiting(false);
    if (outcomes.every(Boolean)) {
      form?.requestSubmit();
    } else {
      notify('Not saved yet, because an image was not added. Add it again, or save without it.', {
        type: 'error',
      });
    }
  }

  function handleClick(event: MouseEvent<HTMLButtonElement>): void {
    // A server error whose path names no input would otherwise block every later submit.
    clearErrors();
    if (pendingUploads.size > 0) {
      event.preventDefault();
      void submitAfterUploads(event.currentTarget.form);
    }
  }

  return (
    <Button
      {...props}
      type="submit"
      variant="contained"
      loading={isSubmitting || isWaiting}
      loadingPosition={isWaiting ? 'start' : 'center'}
      sx={isWaiting ? { '&:disabled': { color: 'text.primary' } } : undefined}
      onClick={handleClick}
    >
      {isWaiting ? 'Waiting for images' : label}
    </Button>
  );
}
