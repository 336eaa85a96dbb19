import { useEffect } from 'react';
import { useSession } from '../context/ServicesContext';
import { useLocale } from '../i18n/useLocale';
import { useCurrentUserQuery, useSaveLocaleMutation } from '../queries/account';
import { useIsOnline } from '../queries/core/connectivity';

/** Keeps the account's language, in which SMS are sent, equal to the interface's. */
export function useLocaleSync(): void {
  const locale = useLocale();
  const { isExpired } = useSession();
  const canSave = useIsOnline() && !isExpired;
  const accountLocale = useCurrentUserQuery().data?.locale;
  const { mutate: saveLocale } = useSaveLocaleMutation();

  useEffect(() => {
    if (canSave && accountLocale !== undefined && accountLocale !== locale) {
      saveLocale(locale);
    }
  }, [canSave, accountLocale, locale, saveLocale]);
}
