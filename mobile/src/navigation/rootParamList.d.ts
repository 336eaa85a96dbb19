import type { RootStackParamList } from './types';

// Types useNavigation() without an annotation at each call.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
