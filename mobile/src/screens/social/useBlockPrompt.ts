import { useTranslation } from 'react-i18next';
import type { ShopperSummary } from 'wislet-client/types';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useBlockShopperMutation } from '../../queries/shoppers';

/** Returns a function that asks for confirmation and then blocks shopper. */
export function useBlockPrompt(shopper: ShopperSummary, onBlocked?: () => void): () => void {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { formatShopperName } = useFormatters();
  const { mutate: setBlocked } = useBlockShopperMutation(shopper.id);

  function blockShopper(): void {
    setBlocked(true);
    onBlocked?.();
  }

  return () =>
    showDialog({
      title: t('social.blockTitle', { name: formatShopperName(shopper) }),
      message: t('social.blockMessage'),
      actions: [{ label: t('social.block'), isDestructive: true, onPress: blockShopper }],
    });
}
