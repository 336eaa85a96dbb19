import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import { TextLink } from '../../components/ui/TextLink';
import { useServices } from '../../context/ServicesContext';
import {
  useNotificationPermissionQuery,
  useRequestNotificationPermission,
} from '../../queries/notificationPermission';

/** Says why the phone shows no notification although the toggles are on. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { deviceSystem } = useServices();
  const status = useNotificationPermissionQuery().data;
  const requestPermission = useRequestNotificationPermission();

  if (status === undefined || status === 'granted') {
    return null;
  }
  const action =
    status === 'denied'
      ? { label: t('photos.openSettings'), onPress: () => void deviceSystem.openSettings() }
      : { label: t('notifications.allow'), onPress: requestPermission };
  return (
    <Notice icon="bell-off-outline" message={t('notifications.notAllowed')}>
      <TextLink color="primary" {...action} />
    </Notice>
  );
}
