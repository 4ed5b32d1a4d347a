import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Camera, Landmark, LayoutList, Settings } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import type { TabParamList } from '@/navigation/types';

const TAB_ICONS: Record<keyof TabParamList, IconGlyph> = {
  Home: Camera,
  MyReports: LayoutList,
  Contacts: Landmark,
  Settings,
};

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = isSelected ? 'link' : 'textSecondary';

  // As in the system's tab bar, the label keeps its size and a long press enlarges it.
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      className="flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-70"
      onPress={onPress}
    >
      <Icon glyph={TAB_ICONS[name]} color={color} size={22} />
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}
