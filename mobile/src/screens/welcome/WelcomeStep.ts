export interface WelcomeStep {
  name: 'phone' | 'email' | 'phoneCode' | 'registration' | 'passwordReset';
  /** The phone or email typed so far, carried from step to step. */
  recipient: string;
}

export interface SignInFormProps {
  recipient: string;
  onStepChange: (step: WelcomeStep) => void;
}
