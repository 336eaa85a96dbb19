import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/ui/EmptyState';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import type { RootStackParamList } from '../../navigation/types';

/** Opens the request form with what the shopper was searching for. */
export function useRequestAction(params: RootStackParamList['NewRequest']): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runSignedIn } = useSignInPrompt();

  return {
    label: t('requests.title'),
    onPress: () => runSignedIn('request', () => navigation.navigate('NewRequest', params)),
  };
}
