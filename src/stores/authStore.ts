import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { User } from '@/domain/api-types';
import { createPersistOptions } from '@/stores/persistence';

interface AuthState {
  user: User | null;
  /** Persisted in the token store, not with the rest of this state. */
  token: string | null;
  isGuest: boolean;
  /** The address of the user whose session the server last refused. */
  expiredEmail: string | null;
  /** True from the request to delete the account until the server shows whether it still exists. */
  isDeletionUnconfirmed: boolean;
}

type PersistedAuthState = Omit<AuthState, 'token' | 'expiredEmail'>;

const SIGNED_OUT_STATE: AuthState = {
  user: null,
  token: null,
  isGuest: false,
  expiredEmail: null,
  isDeletionUnconfirmed: false,
};

export const useAuthStore = create<AuthState>()(
  persist(() => SIGNED_OUT_STATE, {
    ...createPersistOptions<AuthState, PersistedAuthState>('auth', 1),
    partialize: ({ user, isGuest, isDeletionUnconfirmed }) => ({
      user,
      isGuest,
      isDeletionUnconfirmed,
    }),
  }),
);

export function getCurrentUserId(): string | null {
  return useAuthStore.getState().user?.id ?? null;
}

/** Ignores a response that arrives after its user has signed out. */
export function updateCurrentUser(user: User): void {
  if (user.id === getCurrentUserId()) useAuthStore.setState({ user, isDeletionUnconfirmed: false });
}

export function clearSession(): void {
  useAuthStore.setState(SIGNED_OUT_STATE);
}

export function expireSession(): void {
  useAuthStore.setState(({ user }) => ({ ...SIGNED_OUT_STATE, expiredEmail: user?.email ?? null }));
}
