import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAppUpdateQuery } from '../../queries/appUpdate';

function UpdateScreen({ storeUrl, onRetry }: { storeUrl: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { deviceSystem } = useServices();
  const action =
    storeUrl === ''
      ? { label: t('common.tryAgain'), onPress: onRetry }
      : { label: t('update.action'), onPress: (): void => void deviceSystem.openUrl(storeUrl) };

  // This screen can replace the first one before that has hidden the splash screen.
  useEffect(() => void hideAsync(), []);

  return (
    <Screen header={null}>
      <EmptyState
        icon="cellphone-arrow-down"
        title={t('update.title')}
        message={t('update.message')}
        action={action}
      />
    </Screen>
  );
}

function VersionCheck({ children }: PropsWithChildren): ReactNode {
  const { data: update, refetch } = useAppUpdateQuery();
  return update?.isRequired ? (
    <UpdateScreen storeUrl={update.storeUrl} onRetry={() => void refetch()} />
  ) : (
    children
  );
}

/**
 * Replaces the app once the server says that this build is too old. It has its own query client and wraps the error
 * boundary, so that it works in a build that crashes on the server's newer responses.
 */
export function UpdateGate({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(() => new QueryClient());

  return (
    <QueryClientProvider client={queryClient}>
      <VersionCheck>{children}</VersionCheck>
    </QueryClientProvider>
  );
}
