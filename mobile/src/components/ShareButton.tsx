import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { IconButton } from './ui/IconButton';

/** Shares the web link of path, such as `products/12`, which opens the app where it is installed. */
export function ShareButton({ title, path }: { title: string; path: string }): ReactElement {
  const { t } = useTranslation();
  const { apiUrl, sharer } = useServices();

  return (
    <IconButton
      icon="share-variant-outline"
      tone="surface"
      label={t('common.share')}
      onPress={() => void sharer.shareText(`${title}\n${apiUrl}/share/${path}`)}
    />
  );
}
