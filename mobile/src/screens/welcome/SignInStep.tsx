import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { PolicyLinks } from '../../components/PolicyLinks';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useSession } from '../../context/ServicesContext';
import { EmailSignInForm } from './EmailSignInForm';
import { PhoneSignInForm } from './PhoneSignInForm';
import { ProductCollage } from './ProductCollage';
import type { SignInFormProps } from './WelcomeStep';

export function SignInStep({
  method,
  ...formProps
}: SignInFormProps & { method: 'phone' | 'email' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isExpired } = useSession();

  return (
    <>
      {isExpired ? <Notice icon="lock-outline" message={t('signIn.sessionEnded')} /> : <ProductCollage />}
      <BrandMark />
      <AppText variant="display" role="heading">
        {t('signIn.headline')}
      </AppText>
      <SegmentedControl
        options={[
          { value: 'phone', label: t('signIn.phone') },
          { value: 'email', label: t('signIn.email') },
        ]}
        value={method}
        onChange={(name) => formProps.onStepChange({ name, recipient: '' })}
      />
      {method === 'phone' ? <PhoneSignInForm {...formProps} /> : <EmailSignInForm {...formProps} />}
      <Button variant="text" label={t('signIn.browse')} onPress={() => navigation.goBack()} />
      <PolicyLinks message={t('policies.signInMessage')} />
    </>
  );
}
