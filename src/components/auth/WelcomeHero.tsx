import welcomeDark from '@assets/welcome-dark.svg';
import welcomeLight from '@assets/welcome-light.svg';
import { Image } from 'expo-image';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Column';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { ColorSchemeContext } from '@/theme/color-scheme-context';

const ILLUSTRATIONS = { dark: welcomeDark, light: welcomeLight };

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const colorScheme = useContext(ColorSchemeContext);
  const insets = useSafeAreaInsets();

  return (
    <View className="min-h-[208px] grow" style={{ paddingTop: insets.top + 16 }}>
      <Image
        accessibilityLabel=""
        source={ILLUSTRATIONS[colorScheme]}
        contentFit="cover"
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      <Column className="flex-row items-center gap-1">
        <Logo size={34} />
        <Text variant="subtitle" allowFontScaling={false}>
          {t('common.appName')}
        </Text>
      </Column>
    </View>
  );
}
