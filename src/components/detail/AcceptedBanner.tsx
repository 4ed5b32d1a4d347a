import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Check } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';

export function AcceptedBanner(): ReactNode {
  const { t } = useTranslation();
  const scale = useSharedValue(0);
  const checkStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 }));
  }, [scale]);

  return (
    <View accessible className="flex-row items-center gap-3 rounded-card bg-successContainer p-3.5">
      <Animated.View style={checkStyle}>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-success">
          <Icon glyph={Check} color="successContainer" size={26} />
        </View>
      </Animated.View>
      <View className="flex-1">
        <Text variant="callout">{t('detail.acceptedTitle')}</Text>
        <Text variant="caption">{t('detail.acceptedMessage')}</Text>
      </View>
    </View>
  );
}
