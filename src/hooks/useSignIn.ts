import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode } from '@/api/auth';
import { getCurrentLanguage } from '@/i18n';
import { playHaptic } from '@/services/haptics';
import { signIn } from '@/services/session';

export function useSendCode(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: (email) => requestSignInCode(email, getCurrentLanguage()) });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (code) => signIn(email, code),
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('failure'),
  });
}
