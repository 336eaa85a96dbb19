import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { DisplayNameForm } from '../../components/forms/DisplayNameForm';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { useIsSignedIn } from '../../context/ServicesContext';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUserQuery } from '../../queries/account';
import { writeDeviceSetting } from '../../storage/deviceSettings';
import { ProductCollage } from './ProductCollage';
import { SignInSteps } from './SignInSteps';
import { StepHeading } from './StepHeading';
import { WelcomeLayout } from './WelcomeLayout';
import { FIRST_STEP, getPreviousStep } from './WelcomeStep';

export function WelcomeScreen({ navigation, route }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { runPendingAction, cancelPendingAction } = useSignInPrompt();
  const isSignedIn = useIsSignedIn();
  const [step, setStep] = useState(FIRST_STEP);
  const user = useCurrentUserQuery().data;
  const displayName = user?.displayName;
  const isComplete = Boolean(displayName);
  const reason = route.params?.reason;

  // Android's back button returns to the first step before it closes the screen.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const previousStep = getPreviousStep(step);
        if (previousStep !== undefined && !isSignedIn) {
          event.preventDefault();
          setStep(previousStep);
          return;
        }
        void writeDeviceSetting('hasSeenWelcome', 'true');
        if (!isSignedIn) {
          cancelPendingAction();
        }
      }),
    [navigation, step, isSignedIn, cancelPendingAction],
  );

  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
    }
  }, [isComplete, navigation]);

  // The action can open a sheet or a screen, so it runs after the closing transition.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({ data }) => {
        if (data.closing && isSignedIn) {
          runPendingAction();
        }
      }),
    [navigation, isSignedIn, runPendingAction],
  );

  if (displayName === '') {
    return (
      <WelcomeLayout hasPreviousStep={false} onBack={() => navigation.goBack()}>
        <StepHeading icon="account-outline" title={t('signIn.nameTitle')} message={t('signIn.nameMessage')} />
        <DisplayNameForm displayName="" />
        {user?.email === null && <Notice tone="neutral" message={t('signIn.newPhoneAccount')} />}
      </WelcomeLayout>
    );
  }

  const intro = (
    <>
      <ProductCollage />
      <BrandMark />
      <AppText variant={reason ? 'title' : 'display'} role="heading">
        {t(reason ? `signIn.reasons.${reason}` : 'signIn.headline')}
      </AppText>
    </>
  );

  return <SignInSteps intro={intro} step={step} onStepChange={setStep} onBack={() => navigation.goBack()} />;
}
