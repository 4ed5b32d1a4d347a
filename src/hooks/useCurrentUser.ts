import type { User } from '@/domain/api-types';
import { useAuthStore } from '@/stores/authStore';

export function useCurrentUser(): User | null {
  return useAuthStore((state) => state.user);
}

export function useCurrentUserId(): string | null {
  return useAuthStore((state) => state.user?.id ?? null);
}

export function useIsGuest(): boolean {
  return useAuthStore((state) => state.isGuest);
}

export function useExpiredEmail(): string | null {
  return useAuthStore((state) => state.expiredEmail);
}
