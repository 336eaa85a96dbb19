import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../ui/HeroCard';

/** The form of OrderOutcomeCheck that stands above other content. */
export function OrderOutcomeCard(): ReactElement {
  const { t } = useTranslation();

  return (
    <HeroCard
      icon="timer-sand"
      title={t('checkout.checkingTitle')}
      subtitle={t('checkout.checkingMessage')}
    />
  );
}
