import { Box, Button, Skeleton, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useLogout, useRefresh } from 'react-admin';
import { convertToRequestError, type RequestError } from '../api/RequestError';
import { Notice } from './Notice';

const SKELETON_ROW_COUNT = 5;

interface QueryBoundaryProps<Data> {
  query: { data?: Data; error?: unknown };
  children: (data: Data) => ReactNode;
}

function RecoveryButton({ error }: { error: RequestError }): ReactElement {
  const refresh = useRefresh();
  const logout = useLogout();

  return error.code === 'unauthenticated' ? (
    <Button color="inherit" onClick={() => void logout()}>
      Sign in
    </Button>
  ) : (
    <Button color="inherit" onClick={refresh}>
      Try again
    </Button>
  );
}

/** After a failed refetch, children stay mounted under a warning, so a form keeps its unsaved edits. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactElement {
  const error = query.error ? convertToRequestError(query.error) : undefined;

  if (query.data !== undefined) {
    return (
      <>
        {error && (
          <Box sx={{ marginBottom: 2 }}>
            <Notice action={<RecoveryButton error={error} />}>
              This may be out of date, because it could not be reloaded.
            </Notice>
          </Box>
        )}
        {children(query.data)}
      </>
    );
  }
  if (error) {
    return (
      <Notice tone="error" action={<RecoveryButton error={error} />}>
        {error.message}
      </Notice>
    );
  }
  return (
    <Stack role="progressbar" aria-label="Loading" spacing={1.5} sx={{ padding: 2 }}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} variant="rounded" height={48} />
      ))}
    </Stack>
  );
}
