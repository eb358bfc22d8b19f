import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { textScales, widths } from './tokens';
import { watched } from './watched';

const crampedBelow = 340;
const shortBelow = 600;
/** What a sidebar and a table need, however wide the window is. */
const leastWideRoom = 700;

const size = watched(Dimensions.get('window'));
let holds = 0;

function followWindow() {
  const [now, before] = [Dimensions.get('window'), size.get()];
  // A keyboard changes only the height, and a new layout would take the focus from its field.
  if (holds === 0 && (now.width !== before.width || now.fontScale !== before.fontScale))
    size.set(now);
}
Dimensions.addEventListener('change', followWindow);

/** For a dialog, which would close with what was typed in it if turning the phone moved its button. */
export function useHeldLayout() {
  useEffect(() => {
    holds++;
    return () => {
      holds--;
      followWindow();
    };
  }, []);
}

const useSize = () => useSyncExternalStore(size.subscribe, size.get);

/** The most that text and icons inside it may grow. */
export const MostTextScale = createContext(textScales.content);

/** How many times its usual size text is drawn here, by the phone's setting. */
export const useTextScale = () => Math.min(useSize().fontScale, useContext(MostTextScale));

/** The window's width, less what large text takes of it. */
export function useRoom() {
  const { width, fontScale } = useSize();
  return width / fontScale;
}

export const useIsCramped = () => useRoom() < crampedBelow;

export function useIsWide() {
  const { width, fontScale } = useSize();
  return width >= widths.wideFrom && width / fontScale >= leastWideRoom;
}

/** Whether so few lines fit that little can be held still while the rest scrolls. */
export function useIsShort() {
  const { height, fontScale } = useSize();
  return !useIsWide() && height / fontScale < shortBelow;
}
