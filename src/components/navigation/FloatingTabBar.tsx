import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { TabButton } from '@/components/navigation/TabButton';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import type { TabParamList } from '@/navigation/types';
import { playHaptic } from '@/services/haptics';
import { ColorSchemeContext, usePalette } from '@/theme/color-scheme-context';

const INDICATOR_SPRING = { duration: 350, dampingRatio: 0.8 };

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const colorScheme = useContext(ColorSchemeContext);
  const palette = usePalette();
  const { height, bottom } = useTabBarLayout();
  const tabWidthPercent = 100 / state.routes.length;
  const offsetPercent = state.index * tabWidthPercent;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withSpring(`${offsetPercent}%` as const, INDICATOR_SPRING),
  }));

  function selectTab(name: string): void {
    playHaptic('selection');
    navigation.navigate(name);
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom }}
    >
      <View
        className="w-full max-w-content rounded-full"
        style={{ height, boxShadow: `0 8px 24px ${palette.shadow}` }}
      >
        <View className="absolute inset-0 overflow-hidden rounded-full">
          <BlurView tint={colorScheme} style={StyleSheet.absoluteFill} />
        </View>
        <View className="flex-1 rounded-full border border-border bg-glass p-1">
          <View role="tablist" className="flex-1 flex-row">
            <Animated.View
              style={[
                { position: 'absolute', height: '100%', width: `${tabWidthPercent}%` },
                indicatorStyle,
              ]}
            >
              <View className="flex-1 rounded-full bg-primaryContainer" />
            </Animated.View>
            {state.routes.map(({ key, name }, index) => (
              <TabButton
                key={key}
                name={name as keyof TabParamList}
                isSelected={index === state.index}
                onPress={() => selectTab(name)}
              />
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}
