import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OptionRow, type Option } from '@/components/ui/OptionRow';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { usePalette } from '@/theme/color-scheme-context';

interface OptionSheetProps<Value extends string> {
  isVisible: boolean;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  isVisible,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    onClose();
  }

  return (
    <Portal>
      <Modal
        visible={isVisible}
        theme={{ colors: { backdrop: palette.backdrop } }}
        overlayAccessibilityLabel={t('common.cancel')}
        style={{ justifyContent: 'flex-end', marginBottom: 0 }}
        contentContainerStyle={{ flexShrink: 1 }}
        onDismiss={onClose}
      >
        <View
          role="dialog"
          aria-label={title}
          className="w-full max-w-content shrink self-center rounded-t-hero bg-surface"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView role="radiogroup" aria-label={title} contentContainerClassName="px-2">
            {options.map((option) => (
              <Pressable
                key={option.value}
                role="radio"
                aria-label={option.label}
                aria-checked={option.value === value}
                className="active:opacity-70"
                onPress={() => selectOption(option)}
              >
                <OptionRow option={option} isSelected={option.value === value} />
              </Pressable>
            ))}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}
