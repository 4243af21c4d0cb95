import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}
