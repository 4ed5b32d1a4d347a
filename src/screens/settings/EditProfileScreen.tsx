import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesGuard } from '@/components/settings/UnsavedChangesGuard';
import { Button } from '@/components/ui/Button';
import { Phone, User } from '@/components/ui/icons';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import limits from '@/data/input-limits.json';
import { formatPhone, isValidDisplayName, isValidPhone } from '@/domain/account-input';
import { useAccountUpdate } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';
import { getFieldErrorMessage } from '@/services/error-message';
import { showToast } from '@/services/toast';

const FIELDS = {
  displayName: {
    isValid: isValidDisplayName,
    inputProps: { icon: User, autoComplete: 'name', autoCapitalize: 'words' },
  },
  phone: {
    isValid: isValidPhone,
    inputProps: { icon: Phone, autoComplete: 'tel', inputMode: 'tel' },
  },
} as const;

export function EditProfileScreen({ navigation, route }: ScreenProps<'EditProfile'>): ReactNode {
  const name = route.params.field;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { mutate, isPending, isSuccess } = useAccountUpdate();
  const label = t(`settings.${name}.label`);
  const invalidMessage = t(`settings.${name}.invalid`, { max: limits.displayNameMaxLength });
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { displayName: user?.displayName ?? '', phone: formatPhone(user?.phone ?? '') },
  });
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value) => FIELDS[name].isValid(value) || invalidMessage },
  });

  const submitForm = handleSubmit((values) =>
    mutate(
      { [name]: values[name] },
      {
        onError: (error) =>
          setError(name, { message: getFieldErrorMessage(error, invalidMessage) }),
      },
    ),
  );

  // An effect, so that the guard below is already off when the screen closes.
  useEffect(() => {
    if (!isSuccess) return;
    showToast('success', t('settings.saved'));
    navigation.goBack();
  }, [isSuccess, navigation, t]);

  return (
    <StackPage>
      <Text role="heading" variant="title">
        {label}
      </Text>
      <Text color="textSecondary">{t(`settings.${name}.hint`)}</Text>
      <TextField
        {...FIELDS[name].inputProps}
        label={label}
        placeholder={t('common.optional')}
        autoFocus
        autoCorrect={false}
        enterKeyHint="done"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('common.save')} isLoading={isPending} onPress={() => void submitForm()} />
      <UnsavedChangesGuard hasChanges={fieldState.isDirty && !isSuccess} />
    </StackPage>
  );
}
