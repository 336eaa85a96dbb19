import type { EarlierCode } from '../../components/codes/CodeRequestNotice';

export interface WelcomeStep {
  name: 'phone' | 'email' | 'phoneCode' | 'registration' | 'passwordReset';
  /** The phone or email typed so far, carried from step to step. */
  recipient: string;
  /** Set if no code was just sent, and the shopper types one that they already hold. */
  earlierCode?: EarlierCode;
}

export interface SignInFormProps {
  recipient: string;
  onStepChange: (step: WelcomeStep) => void;
}
