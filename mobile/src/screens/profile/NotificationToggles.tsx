import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationSettings } from 'wislet-client/types';
import { Card } from '../../components/ui/layout';
import { SwitchRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useNotificationSettingsMutation } from '../../queries/account';
import { useIsOnline } from '../../queries/core/connectivity';
import { useRequestNotificationPermission } from '../../queries/notificationPermission';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

const SETTING_NAMES: (keyof NotificationSettings)[] = ['orders', 'offers', 'social'];

export function NotificationToggles({ settings }: { settings: NotificationSettings }): ReactElement {
  const { t } = useTranslation();
  const requestPermission = useRequestNotificationPermission();
  const isOnline = useIsOnline();
  const { mutate: updateSettings } = useNotificationSettingsMutation();

  function changeSetting(name: keyof NotificationSettings, isEnabled: boolean): void {
    updateSettings({ [name]: isEnabled });
    if (isEnabled) {
      requestPermission();
    }
  }

  return (
    <Card gap="sm">
      <SectionHeader title={t('notifications.title')} />
      <NotificationPermissionNotice />
      {SETTING_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={t(`profile.toggles.${name}`)}
          subtitle={t(`profile.toggleHints.${name}`)}
          value={settings[name]}
          disabled={!isOnline}
          onChange={(isEnabled) => changeSetting(name, isEnabled)}
        />
      ))}
    </Card>
  );
}
