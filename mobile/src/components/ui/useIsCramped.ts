import { useWindowDimensions } from 'react-native';

const MIN_TEXT_WIDTH = 280;

/** True when large text leaves a narrow screen no room for decoration or for two columns of words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TEXT_WIDTH;
}
