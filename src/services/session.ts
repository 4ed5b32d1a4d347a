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

async function removeUnsentData(userId: string): Promise<void> {
  for (const { id } of getPendingDeletions(userId)) removePendingDeletion(id);
  await Promise.all(getUnsentReports(userId).map(({ id }) => removeLocalReport(id)));
}

export function clearDataOnSessionEnd(): void {
  useAuthStore.subscribe((state, { user: previousUser, isDeletionUnconfirmed }) => {
    if (!previousUser || state.user) return;
    // When the response to a deletion is lost, the next 401 is its only confirmation.
    if (isDeletionUnconfirmed && state.expiredEmail) void removeUnsentData(previousUser.id);
    clearSessionData().catch(recordUnexpectedError);
  });
}

/**
 * A session needs both the stored user and the token. The iOS Keychain keeps the token through a
 * reinstall, and the Android Keystore can permanently fail to decrypt it.
 */
export async function restoreSession(): Promise<void> {
  const token = await getAdapters().tokenStore.getToken().catch(recordUnexpectedError);
  const { user, isDeletionUnconfirmed } = useAuthStore.getState();
  if (user && token) {
    useAuthStore.setState({ token });
    return;
  }
  // This also completes a sign-out or an account deletion that a termination interrupted.
  if (user && isDeletionUnconfirmed) await removeUnsentData(user.id);
  if (user) clearSession();
  await clearSessionData().catch(recordUnexpectedError);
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
  useAuthStore.setState({ isDeletionUnconfirmed: true });
  await deleteStoredAccount();
  await removeUnsentData(userId);
  clearSession();
}
