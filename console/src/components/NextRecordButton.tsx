import type { ReactNode } from 'react';
import { useGetList, useGetRecordId, useResourceContext } from 'react-admin';
import { LinkButton } from './LinkButton';

/** Opens another record that has status, so that a queue is worked without a return to its list. */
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
