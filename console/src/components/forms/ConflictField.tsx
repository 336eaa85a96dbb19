import { Box, Button, Stack, Typography } from '@mui/material';
import { use, useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { EditConflict } from 'wislet-client/types';
import { ConflictsContext } from './conflicts';

const CHOICE_STYLES = {
  flex: '1 1 96px',
  minWidth: 0,
  flexDirection: 'column',
  alignItems: 'stretch',
  justifyContent: 'start',
  padding: '4px 8px',
  borderRadius: '8px',
  textAlign: 'start',
  backgroundColor: 'background.paper',
};
const VALUE_STYLES = { maxHeight: 200, overflowY: 'auto', whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' };

interface ConflictFieldProps<Value> extends PropsWithChildren {
  source: string;
  /** It is not called for an empty value. */
  renderValue: (value: Value) => ReactNode;
}

function isEmptyValue(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : (value ?? '') === '';
}

function ConflictChoices<Value>({
  conflict,
  renderValue,
}: Pick<ConflictFieldProps<Value>, 'renderValue'> & { conflict: EditConflict }): ReactElement {
  const formConflicts = use(ConflictsContext);
  const { setValue } = useFormContext();
  const typedValue: unknown = useWatch({ name: conflict.path });

  useEffect(() => {
    // The server has added the other writer's compatible changes to the list, so keeping it does not undo them.
    if (Array.isArray(conflict.submittedValue)) {
      setValue(conflict.path, conflict.submittedValue, { shouldDirty: true });
    }
  }, [conflict, setValue]);

  function chooseValue(value: unknown): void {
    setValue(conflict.path, value, { shouldDirty: true });
    formConflicts?.resolveConflict(conflict);
  }

  return (
    <Stack
      role="group"
      aria-label="Changed elsewhere"
      data-conflict
      direction="row"
      spacing={0.75}
      sx={{
        flexWrap: 'wrap',
        marginTop: 0.75,
        padding: 0.75,
        borderRadius: 1,
        backgroundColor: 'warning.light',
      }}
    >
      <Typography
        variant="caption"
        color="warning"
        sx={{ width: '100%', paddingInline: 0.5, fontWeight: 'bold' }}
      >
        Changed elsewhere
      </Typography>
      {Object.entries({ 'Use saved': conflict.storedValue, 'Keep mine': typedValue }).map(
        ([label, value]) => (
          <Button
            key={label}
            size="small"
            variant="outlined"
            sx={CHOICE_STYLES}
            onClick={() => chooseValue(value)}
          >
            {label}
            <Typography component="span" variant="body2" color="textPrimary" dir="auto" sx={VALUE_STYLES}>
              {isEmptyValue(value) ? <em>Empty</em> : renderValue(value as Value)}
            </Typography>
          </Button>
        ),
      )}
    </Stack>
  );
}

/** Wraps the input of source. When that field has an edit conflict, it offers both values under the input. */
export function ConflictField<Value>({
  source,
  renderValue,
  children,
}: ConflictFieldProps<Value>): ReactElement {
  const conflict = use(ConflictsContext)?.conflicts.find(({ path }) => path === source);

  return (
    <Box sx={{ width: '100%', minWidth: 0, '&:empty': { display: 'none' } }}>
      {children}
      {conflict && <ConflictChoices conflict={conflict} renderValue={renderValue} />}
    </Box>
  );
}
