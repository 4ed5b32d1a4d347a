import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/domain/api-types';
import { createPersistOptions } from '@/stores/persistence';
import type { ColorScheme } from '@/theme/tokens';

export interface Preferences {
  appearance: ColorScheme | 'system';
  language: Language | 'system';
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ appearance: 'system', language: 'system' }),
    createPersistOptions<Preferences>('preferences', 1),
  ),
);
