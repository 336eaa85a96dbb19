import { useNavigation } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { readDeviceSetting } from '../storage/deviceSettings';

/** Opens Welcome on first launch and after the session has expired, then hides the splash screen. */
export function useWelcomePrompt(): void {
  const navigation = useNavigation();
  const { sessionStore } = useServices();

  useEffect(() => {
    void readDeviceSetting('hasSeenWelcome')
      .then((hasSeenWelcome) => {
        const { userId, isExpired } = sessionStore.getState();
        if (userId === null && (hasSeenWelcome === null || isExpired)) {
          navigation.navigate('Welcome');
          void sessionStore.markExpiryExplained();
        }
      })
      .finally(() => void hideAsync());
  }, [navigation, sessionStore]);
}
