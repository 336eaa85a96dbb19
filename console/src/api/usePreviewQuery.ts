import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FORM_QUERY_OPTIONS } from './queries';

const TYPING_PAUSE_MS = 400;

/** Loads a preview of input once it has stopped changing. A preview of earlier input is never returned. */
export function usePreviewQuery<Input, Preview>(
  name: string,
  input: Input,
  loadPreview: (input: Input) => Promise<{ data: Preview }>,
): UseQueryResult<Preview> {
  return useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: [name, input],
    async queryFn({ signal }) {
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      signal.throwIfAborted();
      return (await loadPreview(input)).data;
    },
  });
}
