import { useColorScheme } from 'react-native';

import { usePreferencesStore, type Preferences } from '@/stores/preferencesStore';
import type { ColorScheme } from '@/theme/tokens';

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [value: Preferences[Name], setValue: (value: Preferences[Name]) => void] {
  const currentValue = usePreferencesStore((preferences) => preferences[name]);
  return [currentValue, (value): void => void usePreferencesStore.setState({ [name]: value })];
}

export function usePreferredColorScheme(): ColorScheme {
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
