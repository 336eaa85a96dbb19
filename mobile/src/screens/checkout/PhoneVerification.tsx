import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNationalPhone, isLebaneseMobile } from 'wislet-client/phoneNumbers';
import type { EarlierCode } from '../../components/codes/CodeRequestNotice';
import { PhoneCodeRequestForm } from '../../components/codes/PhoneCodeRequestForm';
import { AppText } from '../../components/ui/AppText';
import { useRequestAccountPhoneCodeMutation } from '../../queries/accountPhone';
import { PhoneVerificationCode } from './PhoneVerificationCode';

interface PhoneVerificationProps {
  addressPhone: string;
  onVerified: () => void;
}

/** Adds a phone to the account: the number first, then its code. */
export function PhoneVerification({ addressPhone, onVerified }: PhoneVerificationProps): ReactElement {
  const { t } = useTranslation();
  const requestMutation = useRequestAccountPhoneCodeMutation();
  const [step, setStep] = useState<{ name: 'phone' | 'code'; phone: string; earlierCode?: EarlierCode }>({
    name: 'phone',
    phone: isLebaneseMobile(addressPhone) ? formatNationalPhone(addressPhone) : '',
  });

  if (step.name === 'code') {
    return (
      <PhoneVerificationCode
        phone={step.phone}
        earlierCode={step.earlierCode}
        onVerified={onVerified}
        onChangePhone={() => setStep({ name: 'phone', phone: step.phone })}
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">{t('phoneVerification.message')}</AppText>
      <PhoneCodeRequestForm
        initialPhone={step.phone}
        requestMutation={requestMutation}
        onEnterCode={(phone, earlierCode) => setStep({ name: 'code', phone, earlierCode })}
      />
    </>
  );
}
