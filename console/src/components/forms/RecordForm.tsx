import { Button, Stack } from '@mui/material';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { ActionForm, type ActionFormProps } from '../ActionForm';
import { Notice } from '../Notice';
import { ConflictsContext } from './conflicts';
import { PendingUploadsContext } from './pendingUploads';
import { SubmitBar } from './SubmitBar';

interface RecordFormProps<Values> extends Pick<
  ActionFormProps<Values>,
  'onSubmit' | 'ignoresEnter' | 'children'
> {
  /** The record as it was last read. onSubmit puts its response in the query cache, in case the reload fails. */
  storedValues: Values;
  submitLabel: string;
  maxWidth?: number;
}

/** Reloads an outdated form that was never edited, and asks before it reloads any other. */
function ReloadPrompt({ isOutdated, onReload }: { isOutdated: boolean; onReload: () => void }): ReactNode {
  // react-hook-form updates isDirty only while it has a subscriber, so this component is always mounted.
  const { isDirty, isSubmitting } = useFormState();
  const pendingUploads = use(PendingUploadsContext);
  const hasConflicts = Boolean(use(ConflictsContext)?.conflicts.length);
  const [wasEdited, setWasEdited] = useState(false);
  if (isDirty && !wasEdited) {
    setWasEdited(true);
  }

  useEffect(() => {
    if (isOutdated && !wasEdited && pendingUploads.size === 0) {
      onReload();
    }
  }, [isOutdated, wasEdited, pendingUploads, onReload]);

  const discardButton = (
    <Button size="small" color="warning" onClick={onReload}>
      Discard my edits
    </Button>
  );
  return (
    isOutdated &&
    wasEdited &&
    !hasConflicts &&
    !isSubmitting && (
      <Notice action={discardButton}>
        There is a newer version. Save to add your edits to it, or discard them to load it.
      </Notice>
    )
  );
}

function RecordEditor<Values extends FieldValues>({
  storedValues,
  submitLabel,
  maxWidth,
  onReload,
  children,
  ...props
}: RecordFormProps<Values> & { onReload: () => void }): ReactElement {
  const [initialValues] = useState(storedValues);
  const [isSaving, setIsSaving] = useState(false);
  const isOutdated = JSON.stringify(storedValues) !== JSON.stringify(initialValues);

  return (
    <ActionForm
      {...props}
      initialValues={initialValues}
      onSubmit={(values, baseValues) => {
        setIsSaving(true);
        return props.onSubmit(values, baseValues);
      }}
      onSettled={(error) => (error ? setIsSaving(false) : onReload())}
      warnWhenUnsavedChanges
    >
      <Stack spacing={2} sx={{ maxWidth }}>
        {/* The reload after a save would erase what is typed during it. */}
        <Stack spacing={2} inert={isSaving} sx={{ opacity: isSaving ? 0.6 : 1, transition: 'opacity 0.2s' }}>
          {children}
        </Stack>
        <SubmitBar
          label={submitLabel}
          notice={<ReloadPrompt isOutdated={isOutdated} onReload={onReload} />}
        />
      </Stack>
    </ActionForm>
  );
}

/** A page's form for a stored record. Newer storedValues never replace unsaved edits without a question. */
export function RecordForm<Values extends FieldValues>(props: RecordFormProps<Values>): ReactElement {
  const [loadCount, setLoadCount] = useState(0);
  return <RecordEditor key={loadCount} {...props} onReload={() => setLoadCount(loadCount + 1)} />;
}
