import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/color-scheme-context';

type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Matched in order against the city's English name, because its service codes change. */
const GLYPHS_BY_NAME: [RegExp, GlyphName][] = [
  [/graffiti/i, 'spray'],
  [/clean|dump/i, 'broom'],
  [/litter|receptacle/i, 'trash-can-outline'],
  [/scooter|bicycle/i, 'scooter'],
  [/\bsigns?\b/i, 'sign-caution'],
  [/parking|vehicle/i, 'car-outline'],
  [/\btrees?\b/i, 'tree-outline'],
  [/pothole|sidewalk|curb/i, 'road-variant'],
  [/propert/i, 'hammer-wrench'],
  [/\bparks?\b/i, 'nature-people'],
  [/posting/i, 'note-text-outline'],
  [/light/i, 'lightbulb-on-outline'],
  [/sewer|flood|water/i, 'water-outline'],
];

export function CategoryIcon({ serviceName = '' }: { serviceName?: string }): ReactNode {
  const palette = usePalette();
  const glyphName = GLYPHS_BY_NAME.find(([pattern]) => pattern.test(serviceName))?.[1];

  return (
    <View aria-hidden className="h-[22px] w-[22px]">
      <MaterialCommunityIcons name={glyphName ?? 'shape-outline'} size={22} color={palette.link} />
    </View>
  );
}
