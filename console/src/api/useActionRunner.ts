import { useQueryClient } from '@tanstack/react-query';
import { useLogoutIfAccessDenied, useNotify } from 'react-admin';
import { convertToRequestError, type RequestError } from './RequestError';

/** Calls the API, and returns the message that confirms it, if the result is not already on screen. */
export type Action = () => Promise<string | undefined>;

/** Returns a function that runs an action, reloads the page's data, and resolves to the failure, if any. */
export function useActionRunner(): (action: Action) => Promise<RequestError | undefined> {
  const queryClient = useQueryClient();
  const notify = useNotify();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();

  return async (action) => {
    try {
      const successMessage = await action();
      await queryClient.invalidateQueries();
      if (successMessage !== undefined) {
        notify(successMessage, { type: 'success' });
      }
      return undefined;
    } catch (error) {
      const requestError = convertToRequestError(error);
      await logoutIfAccessDenied(requestError);
      if (requestError.isStaleData || requestError.code === 'edit_conflict') {
        void queryClient.invalidateQueries();
      }
      return requestError;
    }
  };
}
