import { useNavigation } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { readDeviceSetting } from '../storage/deviceSettings';

/** Opens Welcome on first launch, then hides the splash screen. */
export function useWelcomePrompt(): void {
  const navigation = useNavigation();
  const { sessionStore } = useServices();

  useEffect(() => {
    void readDeviceSetting('hasSeenWelcome')
      .then((hasSeenWelcome) => {
        if (sessionStore.getState().userId === null && hasSeenWelcome === null) {
          navigation.navigate('Welcome');
        }
      })
      .finally(() => void hideAsync());
  }, [navigation, sessionStore]);
}
