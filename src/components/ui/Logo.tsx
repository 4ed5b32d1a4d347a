import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Mask, Path, Rect, Stop } from 'react-native-svg';

import { usePalette } from '@/theme/color-scheme-context';

export const PIN_PATH =
  'M48 5a32 32 0 0 1 32 32c0 19-17 39-29 52a4 4 0 0 1-6 0C33 76 16 56 16 37A32 32 0 0 1 48 5z';

export function Logo({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const maskId = useId();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.gradientStart} />
          <Stop offset="1" stopColor={palette.gradientEnd} />
        </LinearGradient>
        <Mask id={maskId}>
          <Rect width={96} height={96} fill={palette.white} />
          <Circle cx={48} cy={35} r={11} fill={palette.black} />
          <Path d="M0 56h96M0 69h96" stroke={palette.black} strokeWidth={5} />
        </Mask>
      </Defs>
      <Path d={PIN_PATH} fill={`url(#${gradientId})`} mask={`url(#${maskId})`} />
    </Svg>
  );
}
