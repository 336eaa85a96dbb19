import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import { useIsProductSaved, useToggleSavedMutation } from '../../queries/wishlist';
import { playTapHaptic } from '../../services/haptics';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

interface WishlistToggleProps extends Pick<IconButtonProps, 'tone' | 'shape'> {
  productId: string;
  variantId?: string;
  onSaved?: () => void;
}

export function WishlistToggle({
  productId,
  variantId,
  onSaved,
  ...buttonProps
}: WishlistToggleProps): ReactElement {
  const { t } = useTranslation();
  const { runSignedIn } = useSignInPrompt();
  const isSaved = useIsProductSaved(productId);
  const { mutate: toggleSaved } = useToggleSavedMutation();

  function toggleProduct(): void {
    toggleSaved({ productId, variantId, isSaved: !isSaved });
    if (!isSaved) {
      playTapHaptic();
      onSaved?.();
    }
  }

  return (
    <IconButton
      {...buttonProps}
      icon={isSaved ? 'heart' : 'heart-outline'}
      iconColor={isSaved ? 'accent' : undefined}
      label={t(isSaved ? 'wishlist.remove' : 'wishlist.save')}
      requiresConnection
      onPress={() => runSignedIn('wishlist', toggleProduct)}
    />
  );
}
