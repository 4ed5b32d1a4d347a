import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';

// Reanimated skips its animations when the system's reduced motion setting is on.
export function FadeIn({ children }: PropsWithChildren): ReactNode {
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withTiming(1, { duration: 220 }));
  }, [opacity]);

  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
