import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { completeDrafts, recoverInterruptedDrafts } from '@/services/drafts/resume-drafts';
import { recordUnexpectedError } from '@/services/error-reporting';
import { applyPreferences } from '@/services/preferences';
import { serviceTypesQuery } from '@/services/queries/public-queries';
import { queryClient } from '@/services/queries/query-client';
import { restoreQueries, saveQueriesOnChange } from '@/services/queries/query-persistence';
import { deleteOrphanedPhotos } from '@/services/reports/remove-local-report';
import { flushSubmissionQueue } from '@/services/reports/submission-queue';
import { clearDataOnSessionEnd, refreshCurrentUser, restoreSession } from '@/services/session';
import { useAuthStore } from '@/stores/authStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useUnsentReportsStore } from '@/stores/unsentReportsStore';

const PERSISTED_STORES = [useAuthStore, usePreferencesStore, useUnsentReportsStore];

async function restoreStore({ persist }: (typeof PERSISTED_STORES)[number]): Promise<void> {
  await persist.rehydrate();
  // zustand swallows a failed read, and the next write would replace the stored reports.
  if (!persist.hasHydrated()) throw new Error(`Store "${persist.getOptions().name}" is unreadable`);
}

async function restoreState(): Promise<void> {
  await Promise.all([
    ...PERSISTED_STORES.map(restoreStore),
    restoreQueries().catch(recordUnexpectedError),
  ]);
  await restoreSession();
}

function resumeNetworkWork(): void {
  completeDrafts();
  void flushSubmissionQueue();
}

function watchConnection(): void {
  getAdapters().system.watchConnection((isOnline) => {
    const hasReconnected = isOnline && !useDeviceStore.getState().isOnline;
    useDeviceStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
    if (hasReconnected) resumeNetworkWork();
  });
}

function watchForeground(): void {
  AppState.addEventListener('change', (appState) => {
    const isForeground = appState === 'active';
    useDeviceStore.setState({ isForeground });
    focusManager.setFocused(isForeground);
    if (!isForeground) return;
    // Android changes the device's language without restarting the app.
    applyPreferences();
    void flushSubmissionQueue();
  });
}

function watchSignIn(): void {
  useAuthStore.subscribe((state, previousState) => {
    if (state.user && !previousState.user) resumeNetworkWork();
  });
}

/** Restores the stored state, without waiting for the network, and starts the background work. */
export async function startApp(): Promise<void> {
  await restoreState();
  applyPreferences();

  usePreferencesStore.subscribe(applyPreferences);
  saveQueriesOnChange();
  clearDataOnSessionEnd();
  watchConnection();
  watchForeground();
  watchSignIn();

  void queryClient.prefetchQuery(serviceTypesQuery);
  void refreshCurrentUser();
  deleteOrphanedPhotos().catch(recordUnexpectedError);
  recoverInterruptedDrafts();
  resumeNetworkWork();
}
