import { useEffect } from 'react';
import { useLocale } from '../i18n/useLocale';
import { useCurrentUserQuery, useSaveLocaleMutation } from '../queries/account';
import { useIsOnline } from '../queries/core/connectivity';

/** Keeps the account's language, in which SMS are sent, equal to the interface's. */
export function useLocaleSync(): void {
  const locale = useLocale();
  const isOnline = useIsOnline();
  const accountLocale = useCurrentUserQuery().data?.locale;
  const { mutate: saveLocale } = useSaveLocaleMutation();

  useEffect(() => {
    if (isOnline && accountLocale !== undefined && accountLocale !== locale) {
      saveLocale(locale);
    }
  }, [isOnline, accountLocale, locale, saveLocale]);
}
