import { useState, type ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeInput } from '@/components/auth/CodeInput';
import { ResendCode } from '@/components/auth/ResendCode';
import { FieldError } from '@/components/ui/FieldError';
import { IconCircle } from '@/components/ui/IconCircle';
import { MailOpen } from '@/components/ui/icons';
import { Spinner } from '@/components/ui/Spinner';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import limits from '@/data/input-limits.json';
import { useVerifyCode } from '@/hooks/useSignIn';
import type { ScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/services/error-message';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode(email);

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === limits.signInCodeLength) {
      verifyCode.mutate(nextCode, { onError: () => setCode('') });
    }
  }

  return (
    <StackPage>
      <IconCircle glyph={MailOpen} size={64} />
      <Text role="heading" variant="title">
        {t('code.title')}
      </Text>
      <Text color="textSecondary" className="mb-2">
        <Trans
          i18nKey="code.message"
          components={{ email: <Text weight="semibold">{email}</Text> }}
        />
      </Text>
      <CodeInput code={code} hasError={verifyCode.isError} onChange={changeCode} />
      {verifyCode.error && <FieldError message={getErrorMessage(verifyCode.error)} />}
      {verifyCode.isPending && (
        <View className="flex-row items-center justify-center gap-2.5">
          <Spinner />
          <Text className="shrink">{t('code.verifying')}</Text>
        </View>
      )}
      <ResendCode email={email} onResent={() => changeCode('')} />
    </StackPage>
  );
}
