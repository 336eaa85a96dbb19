import { useState, type ReactElement } from 'react';
import { formatNationalPhone, isLebaneseMobile } from 'wislet-client/phoneNumbers';
import type { EarlierCode } from './CodeRequestNotice';
import { PhoneCodeRequestForm } from './PhoneCodeRequestForm';
import { AppText } from '../ui/AppText';
import { useRequestAccountPhoneCodeMutation } from '../../queries/signInDetails';
import { PhoneVerificationCode } from './PhoneVerificationCode';

interface PhoneVerificationProps {
  /** Fills the field, if it is a mobile number. */
  suggestedPhone?: string;
  message: string;
  submitLabel: string;
  onVerified: () => void;
}

/** Adds a phone to the account: the number first, then its code. */
export function PhoneVerification({
  suggestedPhone = '',
  message,
  submitLabel,
  onVerified,
}: PhoneVerificationProps): ReactElement {
  const requestMutation = useRequestAccountPhoneCodeMutation();
  const [step, setStep] = useState<{ name: 'phone' | 'code'; phone: string; earlierCode?: EarlierCode }>({
    name: 'phone',
    phone: isLebaneseMobile(suggestedPhone) ? formatNationalPhone(suggestedPhone) : '',
  });

  if (step.name === 'code') {
    return (
      <PhoneVerificationCode
        phone={step.phone}
        earlierCode={step.earlierCode}
        submitLabel={submitLabel}
        onVerified={onVerified}
        onChangePhone={() => setStep({ name: 'phone', phone: step.phone })}
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">{message}</AppText>
      <PhoneCodeRequestForm
        initialPhone={step.phone}
        requestMutation={requestMutation}
        onEnterCode={(phone, earlierCode) => setStep({ name: 'code', phone, earlierCode })}
      />
    </>
  );
}
