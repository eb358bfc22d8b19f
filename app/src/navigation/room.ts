import { useWindowDimensions } from 'react-native';

const crampedBelow = 340;

/** The window's width, less what large text takes of it. */
export function useRoom() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

export const useIsCramped = () => useRoom() < crampedBelow;
