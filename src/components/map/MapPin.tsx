import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { PIN_PATH } from '@/components/ui/Logo';
import { usePalette } from '@/theme/color-scheme-context';
import type { ColorName } from '@/theme/tokens';

interface MapPinProps {
  color: ColorName;
  hasHalo: boolean;
}

/** The pin's tip is the center of the image, which is where a marker is anchored. */
export function MapPin({ color, hasHalo }: MapPinProps): ReactNode {
  const palette = usePalette();

  return (
    <Svg width={48} height={80} viewBox="-6 0 108 180">
      {hasHalo && <Circle cx={48} cy={90} r={46} fill={palette[color]} opacity={0.24} />}
      <Path d={PIN_PATH} fill={palette[color]} stroke={palette.white} strokeWidth={5} />
      <Circle cx={48} cy={36} r={11} fill={palette.onPrimary} />
    </Svg>
  );
}
