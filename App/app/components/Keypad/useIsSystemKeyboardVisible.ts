import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// With a hardware keyboard, the system reports its toolbar as a low keyboard.
const MIN_KEYBOARD_HEIGHT = 120;

export function useIsSystemKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setIsVisible(event.endCoordinates.height >= MIN_KEYBOARD_HEIGHT),
      ),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
