import { QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { describeError } from '../i18n/describeError';
import { createQueryClient } from '../queries/core/createQueryClient';
import { createPersistOptions } from '../queries/core/persistence';
import { useFeedback } from './FeedbackContext';
import { useServices, useSession } from './ServicesContext';

/** Provides the query cache, and keeps its offline copy in the current user's storage. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { showToast } = useFeedback();
  const { crashReporter, sessionStore } = useServices();
  const { userStorage } = useSession();
  const [queryClient] = useState(() =>
    createQueryClient((error) => showToast({ message: describeError(error) })),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const options = createPersistOptions(queryClient, userStorage);
    void persistQueryClientRestore(options)
      .catch((error: unknown) => crashReporter.reportError(error))
      .then(() => {
        setIsRestored(true);
        // Restored data is old, and after a sign-in the guest's feed and posts are not this user's.
        return queryClient.invalidateQueries(undefined, { cancelRefetch: false });
      });
    const stopPersisting = persistQueryClientSubscribe(options);
    // A sign-in caches the user before this effect is cleaned up, and the guest's storage must not receive that.
    const unsubscribeFromSession = sessionStore.subscribe(stopPersisting);
    return () => {
      stopPersisting();
      unsubscribeFromSession();
    };
  }, [queryClient, userStorage, crashReporter, sessionStore]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
