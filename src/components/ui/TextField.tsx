import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  icon?: IconGlyph;
  accessory?: ReactNode;
  shape?: 'box' | 'pill';
  error?: string;
}

export function TextField({
  icon,
  accessory,
  shape = 'box',
  error,
  className,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className="gap-2">
      <View
        className={clsx(
          'flex-row items-center gap-3 border bg-surface px-4',
          shape === 'pill' ? 'min-h-[50px] rounded-hero' : 'min-h-14 rounded-input',
          error ? 'border-error' : validBorderClass,
        )}
      >
        {icon && <Icon glyph={icon} color="textSecondary" />}
        <TextInput
          className={clsx('flex-1 self-stretch py-3', className)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...props}
        />
        {accessory}
      </View>
      {error && <FieldError message={error} />}
    </View>
  );
}
