import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

const styles = css.create({
  pulse: {
    animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.45 } }),
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

export function Skeleton({ className }: { className: string }): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View style={isMotionReduced ? undefined : styles.pulse}>
      <View className={clsx('bg-skeleton', className)} />
    </Animated.View>
  );
}
