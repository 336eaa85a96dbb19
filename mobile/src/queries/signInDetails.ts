import {
  changePassword,
  requestAccountEmailCode,
  requestAccountPhoneCode,
  signInWithPhone,
  verifyAccountEmail,
  verifyAccountPhone,
} from 'wislet-client/api';
import { useServices } from '../context/ServicesContext';
import { useSignOut } from './account';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import type { Mutation } from './core/useOptimisticMutation';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';
import { useCodeRequestMutation } from './signIn';

interface PhoneCode {
  phone: string;
  code: string;
}

export function useRequestAccountPhoneCodeMutation(): Mutation<string> {
  return useCodeRequestMutation((phone) => requestAccountPhoneCode({ body: { phone } }));
}

export function useVerifyAccountPhoneMutation(): Mutation<PhoneCode> {
  return useWriteMutation({
    sendRequest: (body) => verifyAccountPhone({ body }),
    staleQueryKeys: [queryKeys.currentUser],
    isErrorShownInline: true,
  });
}

export function useRequestAccountEmailCodeMutation(): Mutation<string> {
  return useCodeRequestMutation((email) => requestAccountEmailCode({ body: { email } }));
}

export function useVerifyAccountEmailMutation(): Mutation<{ email: string; code: string }> {
  return useWriteMutation({
    sendRequest: (body) => verifyAccountEmail({ body }),
    staleQueryKeys: [queryKeys.currentUser],
    isErrorShownInline: true,
  });
}

export function useChangePasswordMutation(): Mutation<{ currentPassword: string; password: string }> {
  return useWriteMutation({
    sendRequest: (body) => changePassword({ body }),
    staleQueryKeys: [queryKeys.currentUser],
    isErrorShownInline: true,
  });
}

/** Signs in to the account that has the phone. The current session ends only once the new one exists. */
export function useSwitchAccountMutation(): Mutation<PhoneCode> {
  const { sessionStore } = useServices();
  const signOut = useSignOut();

  return useExclusiveMutation({
    mutationFn: async (body: PhoneCode) => {
      const { data: session } = await signInWithPhone({ body });
      await signOut();
      await sessionStore.saveSession(session);
    },
    meta: { isErrorShownInline: true },
  });
}
