import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { startApp } from '@/services/app-lifecycle';
import { recordUnexpectedError } from '@/services/error-reporting';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Starts the app once. A failure is thrown to the error boundary, whose reset tries again. */
export function useStartup(): boolean {
  const { isSuccess, isFetching, error } = useQuery({
    queryKey: ['startup'],
    queryFn: () =>
      Promise.all([startApp(), loadAsync(FONTS).catch(recordUnexpectedError)]).finally(
        hideSplashScreen,
      ),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
  });

  if (error && !isFetching) throw error;
  return isSuccess;
}
