import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { patchAccount } from '@/api/account';
import type { AccountUpdate, User } from '@/domain/api-types';
import { i18n } from '@/i18n';
import { deleteAccount } from '@/services/session';
import { showToast } from '@/services/toast';
import { updateCurrentUser } from '@/stores/authStore';

export function useAccountUpdate(): UseMutationResult<User, Error, AccountUpdate> {
  return useMutation({
    mutationFn: patchAccount,
    onSuccess: updateCurrentUser,
    // Updates in one scope run in order, so the last tap on a switch wins.
    scope: { id: 'account' },
  });
}

export function useAccountDeletion(userId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => deleteAccount(userId),
    onSuccess: () => showToast('success', i18n.t('settings.deleted')),
  });
}
