import type { ReactNode } from 'react';
import { useGetList, useGetRecordId, useResourceContext } from 'react-admin';
import { LinkButton } from './LinkButton';

/** Navigates to another record of the resource that has status. */
export function NextRecordButton({ label, status }: { label: string; status: string }): ReactNode {
  const resource = useResourceContext() ?? '';
  const currentId = useGetRecordId();
  const { data: records } = useGetList<{ id: string }>(resource, {
    filter: { status },
    pagination: { page: 1, perPage: 2 },
  });
  const nextRecord = records?.find(({ id }) => id !== currentId);

  return nextRecord && <LinkButton label={label} to={`/${resource}/${nextRecord.id}`} variant="text" />;
}
