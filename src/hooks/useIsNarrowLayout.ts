import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 350;

/** True on a small phone or with large text, where a label and its value need a line each. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
