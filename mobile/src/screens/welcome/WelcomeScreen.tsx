import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameForm } from '../../components/forms/DisplayNameForm';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { IconButton } from '../../components/ui/IconButton';
import { Spacer } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { HeaderBar } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useIsSignedIn } from '../../context/ServicesContext';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUserQuery } from '../../queries/account';
import { writeDeviceSetting } from '../../storage/deviceSettings';
import { PasswordResetStep } from './PasswordResetStep';
import { PhoneCodeStep } from './PhoneCodeStep';
import { RegistrationStep } from './RegistrationStep';
import { SignInStep } from './SignInStep';
import { StepHeading } from './StepHeading';
import type { WelcomeStep } from './WelcomeStep';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { runPendingAction, cancelPendingAction } = useSignInPrompt();
  const isSignedIn = useIsSignedIn();
  const [step, setStep] = useState<WelcomeStep>({ name: 'phone', recipient: '' });
  const user = useCurrentUserQuery().data;
  const displayName = user?.displayName;
  const isComplete = Boolean(displayName);
  const canStepBack = displayName === undefined && step.name !== 'phone' && step.name !== 'email';

  // Android's back button returns to the first step before it closes the screen.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (canStepBack) {
          event.preventDefault();
          setStep({ ...step, name: step.name === 'phoneCode' ? 'phone' : 'email' });
          return;
        }
        void writeDeviceSetting('hasSeenWelcome', 'true');
        if (!isSignedIn) {
          cancelPendingAction();
        }
      }),
    [navigation, canStepBack, step, isSignedIn, cancelPendingAction],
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

  function renderStep(): ReactElement {
    if (displayName === '') {
      return (
        <>
          <StepHeading
            icon="account-outline"
            title={t('signIn.nameTitle')}
            message={t('signIn.nameMessage')}
          />
          <DisplayNameForm displayName="" />
          {user?.email === null && <Notice tone="neutral" message={t('signIn.newPhoneAccount')} />}
        </>
      );
    }
    switch (step.name) {
      case 'phone':
      case 'email':
        return <SignInStep method={step.name} recipient={step.recipient} onStepChange={setStep} />;
      case 'phoneCode':
        return <PhoneCodeStep phone={step.recipient} earlierCode={step.earlierCode} />;
      case 'registration':
        return <RegistrationStep email={step.recipient} />;
      case 'passwordReset':
        return <PasswordResetStep email={step.recipient} earlierCode={step.earlierCode} />;
    }
  }

  const header = (
    <HeaderBar>
      <IconButton
        icon={canStepBack ? 'arrow-left' : 'close'}
        tone="surface"
        label={t(canStepBack ? 'common.back' : 'common.close')}
        onPress={() => navigation.goBack()}
      />
      <Spacer />
      <LanguageSwitch />
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <ScrollContent>{renderStep()}</ScrollContent>
    </Screen>
  );
}
