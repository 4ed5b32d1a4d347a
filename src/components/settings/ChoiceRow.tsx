import { useState, type ReactNode } from 'react';

import { SettingsRow } from '@/components/settings/SettingsRow';
import type { IconGlyph } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/OptionRow';
import { OptionSheet } from '@/components/ui/OptionSheet';

interface ChoiceRowProps<Value extends string> {
  label: string;
  icon: IconGlyph;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  label,
  icon,
  ...choice
}: ChoiceRowProps<Value>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = choice.options.find((option) => option.value === choice.value);

  return (
    <>
      <SettingsRow
        label={label}
        icon={icon}
        value={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...choice}
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
