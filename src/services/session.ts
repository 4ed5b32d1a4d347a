import { getAdapters } from '@/adapters/registry';
import { deleteStoredAccount, fetchAccount } from '@/api/account';
import { revokeSession, verifySignInCode } from '@/api/auth';
import { recordUnexpectedError } from '@/services/error-reporting';
import { clearImageCache } from '@/services/photos/image-cache';
import { queryClient } from '@/services/queries/query-client';
import { saveQueries } from '@/services/queries/query-persistence';
import { REPORTS_KEY } from '@/services/queries/report-cache';
import { removeLocalReport } from '@/services/reports/remove-local-report';
import {
  clearSession,
  getCurrentUserId,
  updateCurrentUser,
  useAuthStore,
} from '@/stores/authStore';
import {
  getPendingDeletions,
  getUnsentReports,
  removePendingDeletion,
  updateUnsentReport,
} from '@/stores/unsentReportsStore';

/** Unsent reports are kept: they are shown and sent when their owner signs in again. */
async function clearSessionData(): Promise<void> {
  queryClient.removeQueries({ queryKey: REPORTS_KEY });
  await Promise.all([getAdapters().tokenStore.deleteToken(), saveQueries(), clearImageCache()]);
}

export function clearDataOnSessionEnd(): void {
  useAuthStore.subscribe((state, previousState) => {
    if (previousState.user && !state.user) clearSessionData().catch(recordUnexpectedError);
  });
}

/**
 * A session needs both the stored user and the token. The iOS Keychain keeps the token through a
 * reinstall, and a backup restored to a new phone has the user without it.
 */
export async function restoreSession(): Promise<void> {
  const token = await getAdapters().tokenStore.getToken();
  const { user } = useAuthStore.getState();
  if (user && token) {
    useAuthStore.setState({ token });
  } else if (user || token) {
    clearSession();
    await clearSessionData();
  }
}

/** Picks up settings that were changed on another phone. */
export async function refreshCurrentUser(): Promise<void> {
  if (getCurrentUserId()) await fetchAccount().then(updateCurrentUser, recordUnexpectedError);
}

export function continueAsGuest(): void {
  useAuthStore.setState({ isGuest: true, expiredEmail: null });
}

/** The user takes over the drafts that were made as a guest. */
export async function signIn(email: string, code: string): Promise<void> {
  const { token, user } = await verifySignInCode(email, code);
  await getAdapters().tokenStore.setToken(token);
  for (const { id } of getUnsentReports(null)) updateUnsentReport(id, { userId: user.id });
  useAuthStore.setState({ token, user, isGuest: false, expiredEmail: null });
}

/** Works offline too; the server then expires the token when it has been idle. */
export function signOut(): void {
  revokeSession().catch(recordUnexpectedError);
  clearSession();
}

export async function deleteAccount(userId: string): Promise<void> {
  await deleteStoredAccount();
  for (const { id } of getPendingDeletions(userId)) removePendingDeletion(id);
  await Promise.all(getUnsentReports(userId).map(({ id }) => removeLocalReport(id)));
  clearSession();
}
