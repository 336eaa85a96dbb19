import { Button, Skeleton, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { useLogout, useRefresh } from 'react-admin';
import { convertToRequestError } from '../api/RequestError';
import { Notice } from './Notice';

const SKELETON_ROW_COUNT = 5;

interface QueryBoundaryProps<Data> {
  query: { data?: Data; error?: unknown };
  children: (data: Data) => ReactNode;
}

export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const refresh = useRefresh();
  const logout = useLogout();

  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    const { code, message } = convertToRequestError(query.error);
    const action =
      code === 'unauthenticated' ? (
        <Button color="error" onClick={() => void logout()}>
          Sign in
        </Button>
      ) : (
        <Button color="error" onClick={refresh}>
          Try again
        </Button>
      );
    return (
      <Notice tone="error" action={action}>
        {message}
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
