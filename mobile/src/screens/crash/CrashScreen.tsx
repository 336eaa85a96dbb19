import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  // A crash in the first render would otherwise stay hidden behind the splash screen.
  useEffect(() => void hideAsync(), []);

  return (
    <Screen header={null}>
      <EmptyState
        icon="alert-circle-outline"
        tone="accent"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.tryAgain'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
