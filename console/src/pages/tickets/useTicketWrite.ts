import { useNotify } from 'react-admin';
import { convertToRequestError, type RequestErrorCode } from '../../api/RequestError';
import type { Action } from '../../api/useActionRunner';

const WARNINGS_BY_CODE: Partial<Record<RequestErrorCode, string>> = {
  ticket_changed: 'A new message has just arrived, so nothing was done. Read it, then try again.',
  ticket_closed: 'Someone else has just closed this ticket. Reopen it to send your reply.',
};

/** Returns a function that runs a write. If the page was outdated, it warns and resolves, so that the page reloads. */
export function useTicketWrite(): (write: Action) => ReturnType<Action> {
  const notify = useNotify();

  return (write) =>
    write().catch((error: unknown) => {
      const { code } = convertToRequestError(error);
      const warning = code && WARNINGS_BY_CODE[code];
      if (warning === undefined) {
        throw error;
      }
      notify(warning, { type: 'warning' });
      return undefined;
    });
}
