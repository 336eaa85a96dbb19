import type { ReactElement, ReactNode } from 'react';
import { PasswordResetStep } from './PasswordResetStep';
import { PhoneCodeStep } from './PhoneCodeStep';
import { RegistrationStep } from './RegistrationStep';
import { SignInStep } from './SignInStep';
import { WelcomeLayout } from './WelcomeLayout';
import { getPreviousStep, type WelcomeStep } from './WelcomeStep';

interface SignInStepsProps {
  /** Shown above the first step's form. */
  intro: ReactNode;
  step: WelcomeStep;
  onStepChange: (step: WelcomeStep) => void;
  /** Returns to the previous step, or from a first step leaves without signing in. */
  onBack: () => void;
}

export function SignInSteps({ intro, step, onStepChange, onBack }: SignInStepsProps): ReactElement {
  function renderStep(): ReactElement {
    switch (step.name) {
      case 'phone':
      case 'email':
        return (
          <>
            {intro}
            <SignInStep
              method={step.name}
              recipient={step.recipient}
              onStepChange={onStepChange}
              onBrowse={onBack}
            />
          </>
        );
      case 'phoneCode':
        return <PhoneCodeStep phone={step.recipient} earlierCode={step.earlierCode} />;
      case 'registration':
        return <RegistrationStep email={step.recipient} />;
      case 'passwordReset':
        return <PasswordResetStep email={step.recipient} earlierCode={step.earlierCode} />;
    }
  }

  return (
    <WelcomeLayout hasPreviousStep={getPreviousStep(step) !== undefined} onBack={onBack}>
      {renderStep()}
    </WelcomeLayout>
  );
}
