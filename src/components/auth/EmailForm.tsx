import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ArrowRight, Mail } from '@/components/ui/icons';
import { TextField } from '@/components/ui/TextField';
import { isPlausibleEmail, normalizeEmail } from '@/domain/account-input';
import { useSendCode } from '@/hooks/useSignIn';
import { getFieldErrorMessage } from '@/services/error-message';

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ defaultEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const invalidMessage = t('welcome.invalidEmail');
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: defaultEmail } });
  const { field, fieldState } = useController({
    control,
    name: 'email',
    rules: { validate: (email) => isPlausibleEmail(email) || invalidMessage },
  });

  const submitForm = handleSubmit((values) => {
    const email = normalizeEmail(values.email);
    sendCode.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) =>
        setError('email', { message: getFieldErrorMessage(error, invalidMessage) }),
    });
  });

  return (
    <>
      <TextField
        label={t('welcome.email')}
        placeholder={t('welcome.email')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label={t('welcome.sendCode')}
        trailingIcon={ArrowRight}
        isLoading={sendCode.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
