import type { UseQueryResult } from '@tanstack/react-query';
import { deleteAccount, endSession, getCurrentUser, updateCurrentUser } from 'wislet-client/api';
import type { Locale, NotificationSettings, User } from 'wislet-client/types';
import { hasErrorCode, isOutcomeUnknown } from '../api/problem';
import { useIsSignedIn, useServices } from '../context/ServicesContext';
import { staleTimesMs } from './core/createQueryClient';
import { keepOffline } from './core/persistence';
import { useOptimisticMutation, type Mutation, type OptimisticMutation } from './core/useOptimisticMutation';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export function useCurrentUserQuery(): UseQueryResult<User> {
  return useScreenQuery({
    queryKey: queryKeys.currentUser,
    queryFn: async () => (await getCurrentUser()).data,
    enabled: useIsSignedIn(),
    staleTime: staleTimesMs.reference,
    ...keepOffline(),
  });
}

export function useNotificationSettingsMutation(): OptimisticMutation<Partial<NotificationSettings>> {
  return useOptimisticMutation({
    queryKey: queryKeys.currentUser,
    sendRequest: (notificationSettings) => updateCurrentUser({ body: { notificationSettings } }),
    updateCache: (queryClient, update) =>
      queryClient.setQueryData<User>(
        queryKeys.currentUser,
        (user) => user && { ...user, notificationSettings: { ...user.notificationSettings, ...update } },
      ),
    staleQueryKeys: [],
  });
}

/** Runs without a tap, so a failure shows no message. */
export function useSaveLocaleMutation(): Mutation<Locale> {
  return useWriteMutation({
    sendRequest: (locale) => updateCurrentUser({ body: { locale } }),
    staleQueryKeys: [queryKeys.currentUser],
    isErrorShownInline: true,
  });
}

export function useRenameUserMutation(): Mutation<string> {
  return useWriteMutation({
    sendRequest: (displayName) => updateCurrentUser({ body: { displayName } }),
    staleQueryKeys: [queryKeys.currentUser, queryKeys.social],
    isErrorShownInline: true,
  });
}

/** Signing out works offline too, so the response is not awaited. */
export function useSignOut(): () => Promise<void> {
  const { sessionStore, pushGateway } = useServices();

  return async () => {
    try {
      await pushGateway.unregister();
    } finally {
      const refreshToken = sessionStore.getTokens()?.refreshToken;
      if (refreshToken !== undefined) {
        void endSession({ body: { refreshToken }, throwOnError: false });
        await sessionStore.clearSession();
      }
    }
  };
}

/** Signing out unmounts the caller, so onDeleted is passed here instead of to mutate. */
export function useDeleteAccountMutation(onDeleted: () => void): Mutation {
  const { sessionStore } = useServices();

  async function completeDeletion(): Promise<void> {
    await sessionStore.clearSession();
    onDeleted();
  }

  async function requestDeletion(): Promise<{ data: undefined }> {
    try {
      await deleteAccount();
      await completeDeletion();
    } catch (error) {
      // A deletion revokes the session, so after a lost response a 401 to any request confirms it.
      // The method excludes a failed token refresh, which follows a deletion that was refused.
      if (isOutcomeUnknown(error) && error.config?.method === 'delete') {
        sessionStore.setRevocationHandler(completeDeletion);
      }
      // The end of the session has its own message.
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
    }
    return { data: undefined };
  }

  return useWriteMutation({ sendRequest: requestDeletion, staleQueryKeys: [] });
}
