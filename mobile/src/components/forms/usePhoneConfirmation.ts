import { useTranslation } from 'react-i18next';
import { convertToLatinDigits } from 'wislet-client/numbers';
import { matchesNumberingPlan } from 'wislet-client/phoneNumbers';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../i18n/useFormatters';

/** Runs onConfirmed at once for a plausible phone. For a likely typo, which the server still accepts, it asks first. */
export function usePhoneConfirmation(): (phone: string, onConfirmed: () => void) => void {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { isolateDigitGroups } = useFormatters();

  return (phone, onConfirmed) => {
    if (matchesNumberingPlan(phone)) {
      onConfirmed();
      return;
    }
    showDialog({
      title: t('phoneCheck.title'),
      message: t('phoneCheck.message', { phone: isolateDigitGroups(convertToLatinDigits(phone.trim())) }),
      actions: [{ label: t('phoneCheck.confirm'), isDestructive: true, onPress: onConfirmed }],
      dismissLabel: t('phoneCheck.edit'),
    });
  };
}
