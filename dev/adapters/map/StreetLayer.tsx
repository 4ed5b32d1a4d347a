import type { ReactNode } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { usePalette } from '@/theme/color-scheme-context';
import { FONT_FAMILIES } from '@/theme/tokens';

import type { Point, Projection, Size } from './projection';
import { useStreets } from './useStreets';

const STREET_WIDTH_DEGREES = 0.00008;
const MIN_LABELLED_LENGTH = 70;
const LABEL_MARGIN = { x: 20, y: 130 };

interface Line {
  name: string;
  points: Point[];
}

/** One label per street name, on its first block that is long enough and inside the map. */
function getLabelTransforms(lines: Line[], { width, height }: Size): Map<string, string> {
  const transforms = new Map<string, string>();
  for (const { name, points } of lines) {
    const [start, end] = [points[0], points.at(-1)];
    if (!start || !end || transforms.has(name)) continue;
    const [x, y] = [(start.x + end.x) / 2, (start.y + end.y) / 2];
    const isInside =
      Math.min(x, width - x) > LABEL_MARGIN.x && Math.min(y, height - y) > LABEL_MARGIN.y;
    if (!isInside || Math.hypot(end.x - start.x, end.y - start.y) < MIN_LABELLED_LENGTH) continue;
    const angleDegrees = (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI;
    transforms.set(name, `translate(${x} ${y}) rotate(${angleDegrees})`);
  }
  return transforms;
}

export function StreetLayer({
  projection,
  size,
}: {
  projection: Projection;
  size: Size;
}): ReactNode {
  const palette = usePalette();
  const lines = useStreets(projection, size).map(({ name, points }) => ({
    name,
    points: points.map(([lng, lat]) => projection.convertToPoint({ lat, lng })),
  }));

  return (
    <Svg {...size}>
      <Path
        d={lines
          .map(
            ({ points }) =>
              `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`,
          )
          .join('')}
        fill="none"
        stroke={palette.mapRoad}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={Math.max(1.5, STREET_WIDTH_DEGREES * projection.pixelsPerDegree)}
      />
      {[...getLabelTransforms(lines, size)].map(([name, transform]) => (
        <Text
          key={name}
          transform={transform}
          dy={3}
          textAnchor="middle"
          fontSize={9}
          fontFamily={FONT_FAMILIES.medium}
          fill={palette.textSecondary}
        >
          {name}
        </Text>
      ))}
    </Svg>
  );
}
