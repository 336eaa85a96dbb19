import { useQueryClient } from '@tanstack/react-query';
import {
  registerShopper,
  requestPasswordReset,
  requestPhoneCode,
  resetPassword,
  signInWithPassword,
  signInWithPhone,
} from 'wislet-client/api';
import type { Session, User } from 'wislet-client/types';
import { useServices } from '../context/ServicesContext';
import { useLocale } from '../i18n/useLocale';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import type { Mutation } from './core/useOptimisticMutation';
import { queryKeys } from './queryKeys';

interface Credentials {
  email: string;
  password: string;
}

function useSessionMutation<Fields>(
  requestSession: (fields: Fields) => Promise<{ data: Session }>,
): Mutation<Fields> {
  const { sessionStore } = useServices();
  const queryClient = useQueryClient();

  return useExclusiveMutation({
    mutationFn: async (fields: Fields) => {
      const { data: session } = await requestSession(fields);
      const { isExpired, userId } = sessionStore.getState();
      await sessionStore.saveSession(session);
      queryClient.setQueryData<User>(queryKeys.currentUser, session.user);
      if (isExpired && userId === session.user.id) {
        // The screens stayed open, and their requests failed meanwhile.
        void queryClient.invalidateQueries();
      }
    },
    meta: { isErrorShownInline: true },
  });
}

export function useCodeRequestMutation(
  requestCode: (recipient: string) => Promise<unknown>,
): Mutation<string> {
  return useExclusiveMutation({
    mutationFn: requestCode,
    meta: { isErrorShownInline: true },
  });
}

export function usePasswordSignInMutation(): Mutation<Credentials> {
  return useSessionMutation((body) => signInWithPassword({ body }));
}

export function useRegisterMutation(): Mutation<Credentials & { displayName: string }> {
  const locale = useLocale();
  return useSessionMutation((fields) => registerShopper({ body: { ...fields, locale } }));
}

export function useRequestPhoneCodeMutation(): Mutation<string> {
  const locale = useLocale();
  return useCodeRequestMutation((phone) => requestPhoneCode({ body: { phone, locale } }));
}

export function usePhoneSignInMutation(): Mutation<{ phone: string; code: string }> {
  const locale = useLocale();
  return useSessionMutation((fields) => signInWithPhone({ body: { ...fields, locale } }));
}

export function useRequestResetCodeMutation(): Mutation<string> {
  const locale = useLocale();
  return useCodeRequestMutation((email) => requestPasswordReset({ body: { email, locale } }));
}

export function useResetPasswordMutation(): Mutation<Credentials & { code: string }> {
  return useSessionMutation((body) => resetPassword({ body }));
}
