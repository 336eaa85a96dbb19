import { QueryClient } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { expect, it } from 'vitest';
import { getRefetchInterval } from '../src/api/createQueryClient';

async function createFailedQuery(response: object | undefined, initialData?: string) {
  const queryClient = new QueryClient();
  const queryFn = () => Promise.reject(Object.assign(new AxiosError(), { response }));
  await queryClient.prefetchQuery({ queryKey: ['order'], queryFn, initialData });
  return queryClient.getQueryCache().getAll()[0];
}

it.each([
  ['no response', undefined, 5000],
  ["a proxy's 502", { status: 502, data: '' }, 5000],
  ['a 503', { status: 503, data: { status: 503, code: 'server_busy' } }, 5000],
  ['a 404', { status: 404, data: { status: 404, code: 'not_found' } }, false],
])('sets the refetch interval after a refetch that gets %s', async (_outcome, response, expected) => {
  expect(getRefetchInterval(await createFailedQuery(response, 'cached'))).toBe(expected);
});

it('does not repeat a failed first fetch', async () => {
  expect(getRefetchInterval(await createFailedQuery(undefined))).toBe(false);
});
