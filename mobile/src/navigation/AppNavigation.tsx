import { DefaultTheme, NavigationContainer, type LinkingOptions, type Theme } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { SheetProvider } from '../components/ui/SheetProvider';
import { SignInPromptProvider } from '../context/SignInPromptContext';
import { useDirection } from '../i18n/useLocale';
import { AppLifecycle } from '../lifecycle/AppLifecycle';
import { colors } from '../theme/tokens';
import { RootStack } from './RootStack';
import type { RootStackParamList } from './types';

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

export function AppNavigation({ linking }: { linking: LinkingOptions<RootStackParamList> }): ReactElement {
  const direction = useDirection();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={direction}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <SignInPromptProvider>
        <SheetProvider>
          <RootStack />
        </SheetProvider>
      </SignInPromptProvider>
      {isReady && <AppLifecycle />}
    </NavigationContainer>
  );
}
