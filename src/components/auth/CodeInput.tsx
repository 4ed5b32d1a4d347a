import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import limits from '@/data/input-limits.json';
import { normalizeSignInCode } from '@/domain/account-input';

const CELL_INDEXES = [...Array(limits.signInCodeLength).keys()];

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input lies over the cells, so that paste and the system's autofill work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const idleBorderClasses = hasError ? 'border border-error' : 'border border-border';

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {CELL_INDEXES.map((index) => (
          <View
            key={index}
            className={clsx(
              'min-h-[62px] flex-1 items-center justify-center rounded-thumbnail bg-surface',
              index === code.length && !hasError ? 'border-2 border-primary' : idleBorderClasses,
            )}
          >
            <Text variant="subtitle">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        className="absolute inset-0 text-invisible outline-none"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChange(normalizeSignInCode(text))}
      />
    </View>
  );
}
