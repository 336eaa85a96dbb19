import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInRequired } from '../components/SignInRequired';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useIsSignedIn } from '../context/ServicesContext';

/** A link can open a shopper's screen while signed out; the screen then appears after sign-in. */
export function SignInGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();

  return useIsSignedIn() ? (
    children
  ) : (
    <Screen header={<ScreenHeader />}>
      <SignInRequired icon="account-lock-outline" message={t('signIn.requiredMessage')} />
    </Screen>
  );
}
