import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import limits from '@/data/input-limits.json';
import type { AttributeValues, ServiceAttribute } from '@/domain/api-types';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { translateCityTerm } from '@/i18n/city-terms';

interface AttributeFieldProps {
  attribute: ServiceAttribute;
  value: AttributeValues[string] | undefined;
  onChange: (value: AttributeValues[string]) => void;
}

function SingleChoiceField({ attribute, value, onChange }: AttributeFieldProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const label = translateCityTerm(attribute.description);
  const selectProps = {
    label,
    placeholder: t(attribute.required ? 'review.choose' : 'common.optional'),
    options: attribute.values.map(({ key, name }) => ({
      value: key,
      label: translateCityTerm(name),
    })),
    value: value?.toString() ?? null,
    onChange,
  };
  const question = (
    <Text
      aria-hidden
      color="textSecondary"
      className={isNarrow ? '-mb-3 px-4 pt-3' : 'max-w-[48%] py-2'}
    >
      {label}
    </Text>
  );

  if (!isNarrow) return <Select {...selectProps} leading={question} textAlign="right" />;
  return (
    <>
      {question}
      <Select {...selectProps} />
    </>
  );
}

function MultipleChoiceField({ attribute, value = [], onChange }: AttributeFieldProps): ReactNode {
  const selectedKeys = [value].flat();

  function toggleKey(key: string): void {
    const otherKeys = selectedKeys.filter((selectedKey) => selectedKey !== key);
    onChange(selectedKeys.includes(key) ? otherKeys : [...otherKeys, key]);
  }

  return (
    <View className="px-4 pb-2 pt-3">
      <Text color="textSecondary">{translateCityTerm(attribute.description)}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {attribute.values.map(({ key, name }) => (
          <Chip
            key={key}
            role="checkbox"
            label={translateCityTerm(name)}
            isSelected={selectedKeys.includes(key)}
            onPress={() => toggleKey(key)}
          />
        ))}
      </View>
    </View>
  );
}

function TextAnswerField({ attribute, value = '', onChange }: AttributeFieldProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const label = translateCityTerm(attribute.description);

  return (
    <View className="px-4">
      <View className={isNarrow ? 'flex-col' : 'flex-row items-center gap-3'}>
        <Text
          aria-hidden
          color="textSecondary"
          className={isNarrow ? '-mb-3 pt-3' : 'max-w-[48%] py-2'}
        >
          {label}
        </Text>
        <TextInput
          label={label}
          placeholder={t(attribute.required ? 'common.required' : 'common.optional')}
          className={clsx('min-h-[53px]', !isNarrow && 'flex-1 text-right')}
          inputMode={attribute.datatype === 'number' ? 'decimal' : 'text'}
          autoCorrect={false}
          maxLength={limits.attributeMaxLength}
          value={value.toString()}
          onChangeText={onChange}
        />
      </View>
      {attribute.datatypeDescription && (
        <Text variant="caption" color="textSecondary" className="-mt-2 pb-3">
          {translateCityTerm(attribute.datatypeDescription)}
        </Text>
      )}
    </View>
  );
}

/** One of the city's questions for a category. An attribute that is not `variable` is a note. */
export function AttributeField(props: AttributeFieldProps): ReactNode {
  const { variable, datatype, description } = props.attribute;

  if (!variable) {
    return (
      <Text variant="caption" color="textSecondary" className="px-4 py-3">
        {translateCityTerm(description)}
      </Text>
    );
  }
  if (datatype === 'singlevaluelist') return <SingleChoiceField {...props} />;
  if (datatype === 'multivaluelist') return <MultipleChoiceField {...props} />;
  return <TextAnswerField {...props} />;
}
