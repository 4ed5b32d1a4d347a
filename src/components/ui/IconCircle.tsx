import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/Icon';

interface IconCircleProps {
  glyph: IconGlyph;
  size?: number;
}

export function IconCircle({ glyph, size = 44 }: IconCircleProps): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full bg-primaryContainer"
      style={{ width: size, height: size }}
    >
      <Icon glyph={glyph} color="link" size={Math.round(size * 0.45)} />
    </View>
  );
}
