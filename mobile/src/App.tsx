import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackProvider } from './context/FeedbackContext';
import { QueryProvider } from './context/QueryProvider';
import { ServicesContext, useServices, useSession } from './context/ServicesContext';
import { useDirection } from './i18n/useLocale';
import { prepareApp } from './lifecycle/prepareApp';
import { useSignOutCleanup } from './lifecycle/useSignOutCleanup';
import { AppNavigation } from './navigation/AppNavigation';
import { createLinking } from './navigation/linking';
import { CrashScreen } from './screens/crash/CrashScreen';
import { UpdateGate } from './screens/update/UpdateGate';
import { ExpiredSessionGate } from './screens/welcome/ExpiredSessionGate';
import type { Services } from './services/Services';

function AppContent(): ReactElement {
  const { apiUrl, crashReporter, localNotifier } = useServices();
  const [linking] = useState(() => createLinking(apiUrl, localNotifier));
  const { signOutCount } = useSession();
  // Expo Go ignores I18nManager.forceRTL, so the root view carries the direction too.
  const direction = useDirection();
  useSignOutCleanup();

  return (
    <GestureHandlerRootView style={{ flex: 1, direction }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <UpdateGate>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => crashReporter.reportError(error)}
            >
              <FeedbackProvider>
                <QueryProvider key={signOutCount}>
                  <ExpiredSessionGate>
                    <AppNavigation linking={linking} />
                  </ExpiredSessionGate>
                </QueryProvider>
              </FeedbackProvider>
            </ErrorBoundary>
          </UpdateGate>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    void prepareApp(services).then(() => setIsPrepared(true));
  }, [services]);

  return <ServicesContext value={services}>{isPrepared && <AppContent />}</ServicesContext>;
}
