import type { ParseKeys } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInRequired } from '../components/SignInRequired';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useIsSignedIn } from '../context/ServicesContext';
import type { RootStackParamList } from './types';

type RouteName = keyof RootStackParamList;

function getMessageKey(routeName: RouteName): ParseKeys {
  switch (routeName) {
    case 'Post':
    case 'Shopper':
      return 'signIn.requiredForSocial';
    case 'Coupon':
      return 'signIn.requiredForCoupon';
    case 'SellWithUs':
      return 'signIn.requiredForSelling';
    default:
      return 'signIn.requiredMessage';
  }
}

/** A link can open a shopper's screen while signed out; the screen then appears after sign-in. */
export function SignInGate({ routeName, children }: PropsWithChildren<{ routeName: RouteName }>): ReactNode {
  const { t } = useTranslation();

  return useIsSignedIn() ? (
    children
  ) : (
    <Screen header={<ScreenHeader />}>
      <SignInRequired icon="account-lock-outline" message={t(getMessageKey(routeName))} />
    </Screen>
  );
}
