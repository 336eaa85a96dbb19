import { QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { describeMutationError } from '../i18n/describeError';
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
    createQueryClient((error) => showToast({ message: describeMutationError(error) })),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    let isMounted = true;
    // Writes are throttled, so one can come due after a sign-in, when the cache is no longer the guest's.
    const canWrite = (): boolean => {
      const session = sessionStore.getState();
      return isMounted && session.userStorage === userStorage && !session.isExpired;
    };
    const options = createPersistOptions(queryClient, userStorage, canWrite);
    const subscription = persistQueryClientRestore(options)
      .catch((error: unknown) => crashReporter.reportError(error))
      .then(() => {
        // Subscribing any earlier would overwrite the stored copy with a half-restored cache.
        const stopPersisting = persistQueryClientSubscribe(options);
        setIsRestored(true);
        // Restored data is old, and after a sign-in the guest's feed and posts are not this user's.
        void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
        return stopPersisting;
      });
    return () => {
      isMounted = false;
      void subscription.then((stopPersisting) => stopPersisting());
    };
  }, [queryClient, userStorage, crashReporter, sessionStore]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}
