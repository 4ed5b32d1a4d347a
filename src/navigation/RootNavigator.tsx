import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type ReactNode } from 'react';

import { useCurrentUser, useIsGuest } from '@/hooks/useCurrentUser';
import { linking } from '@/navigation/linking';
import { TabNavigator } from '@/navigation/TabNavigator';
import type { RootStackParamList } from '@/navigation/types';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { AdjustLocationScreen } from '@/screens/modals/AdjustLocationScreen';
import { CameraScreen } from '@/screens/modals/CameraScreen';
import { PhotoScreen } from '@/screens/modals/PhotoScreen';
import { ReportDetailScreen } from '@/screens/modals/ReportDetailScreen';
import { ReviewScreen } from '@/screens/modals/ReviewScreen';
import { EditProfileScreen } from '@/screens/settings/EditProfileScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { ColorSchemeContext } from '@/theme/color-scheme-context';
import { createNavigationTheme } from '@/theme/navigation-theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Every screen is pushed: a native modal would cover the dialogs and toasts.
export function RootNavigator(): ReactNode {
  const colorScheme = useContext(ColorSchemeContext);
  const user = useCurrentUser();
  const isGuest = useIsGuest();

  return (
    <NavigationContainer theme={createNavigationTheme(colorScheme)} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(user || isGuest) && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Camera" component={CameraScreen} options={{ animation: 'fade' }} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="AdjustLocation" component={AdjustLocationScreen} />
            <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
            <Stack.Screen name="Photo" component={PhotoScreen} options={{ animation: 'fade' }} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </Stack.Group>
        )}
        {/* Signing in removes these routes, which returns a guest to the screen below them. */}
        {!user && (
          <Stack.Group navigationKey={isGuest ? 'guest' : 'signed-out'}>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
