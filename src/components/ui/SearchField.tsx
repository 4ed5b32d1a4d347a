import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Search, X } from '@/components/ui/icons';
import { TextField } from '@/components/ui/TextField';
import limits from '@/data/input-limits.json';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  const clearButton = (
    <Pressable
      role="button"
      aria-label={t('common.clearSearch')}
      className="-mx-3.5 h-12 w-12 items-center justify-center active:opacity-60"
      onPress={() => onChangeQuery('')}
    >
      <Icon glyph={X} color="textSecondary" size={18} />
    </Pressable>
  );

  return (
    <TextField
      role="searchbox"
      label={label}
      placeholder={label}
      icon={Search}
      shape="pill"
      accessory={query !== '' && clearButton}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={limits.searchQueryMaxLength}
      value={query}
      onChangeText={onChangeQuery}
    />
  );
}
