import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TAB_BAR_HEIGHT = 64;
const TAB_BAR_MARGIN = 12;

interface TabBarLayout {
  height: number;
  bottom: number;
  /** The bottom padding that keeps a tab's content clear of the bar. */
  contentInset: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottom = Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);
  return { height: TAB_BAR_HEIGHT, bottom, contentInset: bottom + TAB_BAR_HEIGHT + TAB_BAR_MARGIN };
}
