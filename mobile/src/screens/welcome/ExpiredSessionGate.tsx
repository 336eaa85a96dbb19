import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { formatNationalPhone } from 'wislet-client/phoneNumbers';
import type { User } from 'wislet-client/types';
import type { SignInMethod } from '../../api/SessionStore';
import { useFeedback } from '../../context/FeedbackContext';
import { useServices, useSession } from '../../context/ServicesContext';
import { useCurrentUserQuery } from '../../queries/account';
import { SignInSteps } from './SignInSteps';
import { StepHeading } from './StepHeading';
import { getPreviousStep, type WelcomeStep } from './WelcomeStep';

/** Suggests the user's own phone or email, because signing in with an unknown phone would create another account. */
function getFirstStep(user: User | undefined, signInMethod: SignInMethod): WelcomeStep {
  if (user?.phone) {
    return { name: 'phone', recipient: formatNationalPhone(user.phone) };
  }
  return user?.email ? { name: 'email', recipient: user.email } : { name: signInMethod, recipient: '' };
}

function ExpiredSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionStore } = useServices();
  const { showDialog } = useFeedback();
  const user = useCurrentUserQuery().data;
  const [step, setStep] = useState(() => getFirstStep(user, sessionStore.getSignInMethod()));

  function confirmLeaving(): void {
    showDialog({
      title: t('signIn.leaveSessionTitle'),
      message: t('signIn.leaveSessionMessage'),
      actions: [
        {
          label: t('signIn.leaveSession'),
          isDestructive: true,
          onPress: () => void sessionStore.clearSession(),
        },
      ],
      dismissLabel: t('signIn.backToSignIn'),
    });
  }

  function goBack(): void {
    const previousStep = getPreviousStep(step);
    if (previousStep === undefined) {
      confirmLeaving();
    } else {
      setStep(previousStep);
    }
  }

  const handleBackPress = useEffectEvent(goBack);

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  const intro = (
    <StepHeading
      icon="lock-outline"
      title={t('signIn.sessionEnded')}
      message={t('signIn.sessionEndedMessage')}
    />
  );

  return <SignInSteps intro={intro} step={step} onStepChange={setStep} onBack={goBack} />;
}

/** Covers the screens with sign-in while the session is expired. They stay mounted, so nothing typed is lost. */
export function ExpiredSessionGate({ children }: PropsWithChildren): ReactElement {
  const { isExpired } = useSession();

  return (
    <>
      <View aria-hidden={isExpired} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {isExpired && (
        <View style={StyleSheet.absoluteFill}>
          <ExpiredSessionScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The z-index keeps a floating header or a sheet under the cover.
  screens: { flex: 1, zIndex: 0 },
});
