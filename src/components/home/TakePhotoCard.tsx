import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Camera } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/color-scheme-context';

export function TakePhotoCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <Pressable
      role="button"
      aria-label={t('common.takePhoto')}
      accessibilityHint={t('home.takePhotoHint')}
      className="min-h-44 justify-between gap-4 overflow-hidden rounded-hero bg-primary p-5 active:opacity-80"
      onPress={onPress}
    >
      <LinearGradient
        colors={[palette.gradientStart, palette.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute right-5 top-[22px] h-[100px] w-[100px] rounded-full bg-white opacity-25" />
      <View className="absolute -right-3 top-[74px] h-[13px] w-[48%] rounded-full bg-white opacity-40" />
      <View className="absolute -right-3 top-[95px] h-[13px] w-[36%] rounded-full bg-white opacity-40" />
      <View className="absolute -right-3 top-[116px] h-[13px] w-[24%] rounded-full bg-white opacity-40" />
      <View className="h-[58px] w-[58px] items-center justify-center rounded-full bg-onPrimary">
        <Icon glyph={Camera} color="gradientStart" size={26} />
      </View>
      <View>
        <Text variant="subtitle" color="onPrimary">
          {t('common.takePhoto')}
        </Text>
        <Text weight="medium" color="onPrimary">
          {t('home.takePhotoHint')}
        </Text>
      </View>
    </Pressable>
  );
}
