import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { PIN_PATH } from '@/components/ui/Logo';
import { PALETTES, type ColorName } from '@/theme/tokens';

/** The dark theme's bright status colors are the easier ones to tell apart, on either map. */
const PIN_COLORS = PALETTES.dark;

interface MapPinProps {
  color: ColorName;
  hasHalo: boolean;
}

/** The pin's tip is the center of the image, which is where a marker is anchored. */
export function MapPin({ color, hasHalo }: MapPinProps): ReactNode {
  // Android redraws a marker only when its child is replaced, which the key forces.
  return (
    <Svg key={`${color} ${hasHalo}`} width={48} height={80} viewBox="-6 0 108 180">
      {hasHalo && <Circle cx={48} cy={90} r={46} fill={PIN_COLORS[color]} opacity={0.24} />}
      <Path d={PIN_PATH} fill={PIN_COLORS[color]} stroke={PIN_COLORS.white} strokeWidth={5} />
      <Circle cx={48} cy={36} r={11} fill={PIN_COLORS.onPrimary} />
    </Svg>
  );
}
