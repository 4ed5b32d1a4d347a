import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes, unless its screen is hidden. */
export function useAnnouncement(message: string | null): void {
  // Undefined in a dialog, which renders outside the navigator.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (message && isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
