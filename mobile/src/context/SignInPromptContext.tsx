import { useNavigation } from '@react-navigation/native';
import { createContext, useMemo, useRef, type PropsWithChildren, type ReactElement } from 'react';
import type { SignInReason } from '../navigation/types';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface SignInPrompt {
  /** Runs action now if the shopper is signed in; otherwise opens Welcome and runs it after sign-in. */
  runSignedIn: (reason: SignInReason, action: () => void) => void;
  runPendingAction: () => void;
  cancelPendingAction: () => void;
}

const SignInPromptContext = createContext<SignInPrompt | null>(null);

export function SignInPromptProvider({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation();
  const { sessionStore } = useServices();
  const pendingActionRef = useRef<() => void>(undefined);

  const prompt = useMemo<SignInPrompt>(
    () => ({
      runSignedIn(reason, action) {
        if (sessionStore.getTokens() === null) {
          pendingActionRef.current = action;
          navigation.navigate('Welcome', { reason });
        } else {
          action();
        }
      },
      runPendingAction() {
        const action = pendingActionRef.current;
        pendingActionRef.current = undefined;
        action?.();
      },
      cancelPendingAction() {
        pendingActionRef.current = undefined;
      },
    }),
    [navigation, sessionStore],
  );

  return <SignInPromptContext value={prompt}>{children}</SignInPromptContext>;
}

export function useSignInPrompt(): SignInPrompt {
  return useRequiredContext(SignInPromptContext, 'SignInPromptProvider');
}
