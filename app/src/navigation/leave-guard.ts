import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../ui/confirm';

export const discardQuestion = {
  title: 'Discard your changes?',
  message: 'What you typed here has not been saved.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

let guardedScreens = 0;

export const hasUnsavedInput = () => guardedScreens > 0;

const askBeforeUnload = (event: Event) => event.preventDefault();

/** Asks before the screen is left while it holds unsaved input. */
export function useLeaveGuard(isUnsaved: boolean) {
  const confirm = useConfirm();
  const navigation = useNavigation();
  const isGuarded = useIsFocused() && isUnsaved;

  usePreventRemove(isUnsaved, ({ data }) => {
    void confirm(discardQuestion).then((agreed) => agreed && navigation.dispatch(data.action));
  });

  // A browser also leaves by the sidebar, which removes no screen, and by closing the tab.
  useEffect(() => {
    if (!isGuarded || Platform.OS !== 'web') return;
    guardedScreens++;
    addEventListener('beforeunload', askBeforeUnload);
    return () => {
      guardedScreens--;
      removeEventListener('beforeunload', askBeforeUnload);
    };
  }, [isGuarded]);
}
