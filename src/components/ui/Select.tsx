import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { ChevronDown } from '@/components/ui/icons';
import { OptionRow, type Option } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { matchesSearch } from '@/domain/text';
import { usePalette } from '@/theme/color-scheme-context';
import { FONT_FAMILIES, RADII, TEXT_SIZES } from '@/theme/tokens';

const MIN_SEARCHABLE_OPTION_COUNT = 7;

interface SelectProps {
  label: string;
  placeholder: string;
  options: (Option & { keywords?: string[] })[];
  value: string | null;
  /** Drawn before the value: an icon, or the question that the value answers. */
  leading?: ReactElement;
  weight?: keyof typeof FONT_FAMILIES;
  textAlign?: 'left' | 'right';
  onChange: (value: string) => void;
}

export function Select({
  label,
  placeholder,
  options,
  value,
  leading,
  weight = 'regular',
  textAlign = 'left',
  onChange,
}: SelectProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const dropdownRef = useRef<IDropdownRef>(null);
  const [query, setQuery] = useState('');

  const selectedOption = options.find((option) => option.value === value);
  const matchingOptions = options.filter((option) =>
    matchesSearch([option.label, ...(option.keywords ?? [])].join(' '), query),
  );
  const { fontSize, lineHeight, maxScale } = TEXT_SIZES.body;
  const valueStyle = {
    fontSize,
    lineHeight,
    color: selectedOption ? palette.text : palette.textSecondary,
    fontFamily: FONT_FAMILIES[selectedOption ? weight : 'regular'],
    textAlign,
    paddingVertical: 16,
    paddingLeft: leading ? 12 : 0,
    paddingRight: 8,
  } as const;

  const header = (
    <ThemeScope>
      <SheetHeader title={label} onClose={() => dropdownRef.current?.close()} />
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <View className="px-3 pb-2">
          <SearchField label={t('common.search')} query={query} onChangeQuery={setQuery} />
        </View>
      )}
    </ThemeScope>
  );

  return (
    <Dropdown
      ref={dropdownRef}
      mode="modal"
      dropdownPosition="bottom"
      autoScroll={false}
      search
      data={matchingOptions}
      labelField="label"
      valueField="value"
      value={value}
      placeholder={selectedOption?.label ?? placeholder}
      accessibilityLabel={`${label}: ${selectedOption?.label ?? placeholder}`}
      style={{ paddingHorizontal: 16 }}
      selectedTextStyle={valueStyle}
      placeholderStyle={valueStyle}
      selectedTextProps={{ maxFontSizeMultiplier: maxScale }}
      backgroundColor={palette.backdrop}
      activeColor={palette.surface}
      containerStyle={{
        marginTop: insets.top,
        marginBottom: Math.max(insets.bottom, keyboardHeight) + 20,
        overflow: 'hidden',
        borderRadius: RADII.hero,
        borderColor: palette.border,
        backgroundColor: palette.surface,
      }}
      flatListProps={{
        role: 'radiogroup',
        accessibilityLabel: label,
        contentContainerStyle: { paddingHorizontal: 8, paddingBottom: 8 },
        ListEmptyComponent: (
          <Text color="textSecondary" className="p-6 text-center">
            {t('common.noMatches')}
          </Text>
        ),
      }}
      renderLeftIcon={() => leading ?? null}
      renderRightIcon={() => <Icon glyph={ChevronDown} color="textSecondary" />}
      renderInputSearch={() => header}
      renderItem={(option: Option) => (
        <ThemeScope>
          <OptionRow option={option} isSelected={option.value === value} />
        </ThemeScope>
      )}
      onChange={(option: Option) => onChange(option.value)}
      onBlur={() => setQuery('')}
    />
  );
}
