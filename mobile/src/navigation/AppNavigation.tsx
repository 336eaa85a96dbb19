import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useServices } from '../context/ServicesContext';
import { SignInPromptProvider } from '../context/SignInPromptContext';
import { useDirection } from '../i18n/useLocale';
import { AppLifecycle } from '../lifecycle/AppLifecycle';
import { colors } from '../theme/tokens';
import { createLinking } from './linking';
import { RootStack } from './RootStack';

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  },
};

export function AppNavigation(): ReactElement {
  const { localNotifier } = useServices();
  const direction = useDirection();
  const linking = useMemo(() => createLinking(localNotifier), [localNotifier]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={direction}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <SignInPromptProvider>
        <BottomSheetModalProvider>
          <RootStack />
        </BottomSheetModalProvider>
      </SignInPromptProvider>
      {isReady && <AppLifecycle />}
    </NavigationContainer>
  );
}
