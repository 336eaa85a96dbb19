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

export const FIRST_STEP: WelcomeStep = { name: 'phone', recipient: '' };

/** Returns undefined for a first step. */
export function getPreviousStep({ name, recipient }: WelcomeStep): WelcomeStep | undefined {
  if (name === 'phone' || name === 'email') {
    return undefined;
  }
  return { name: name === 'phoneCode' ? 'phone' : 'email', recipient };
}
