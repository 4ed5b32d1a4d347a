import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useSendCode } from '@/hooks/useSignIn';
import { getErrorMessage } from '@/services/error-message';
import { showToast } from '@/services/toast';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  email: string;
  onResent: () => void;
}

export function ResendCode({ email, onResent }: ResendCodeProps): ReactNode {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const [secondsLeft, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);

  function handleResent(): void {
    restartCountdown();
    showToast('success', t('code.resent'));
    onResent();
  }

  if (secondsLeft > 0) {
    return (
      <Text color="textSecondary" className="py-2 text-center">
        {t('code.resendIn', { time: `0:${String(secondsLeft).padStart(2, '0')}` })}
      </Text>
    );
  }
  return (
    <>
      <Button
        label={t('code.resend')}
        variant="secondary"
        isLoading={sendCode.isPending}
        onPress={() => sendCode.mutate(email, { onSuccess: handleResent })}
      />
      {sendCode.error && <FieldError message={getErrorMessage(sendCode.error)} />}
    </>
  );
}
