import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, cleanup } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { nativeAdapters } from '@/adapters/native';
import { setAdapters } from '@/adapters/registry';
import { startApp } from '@/services/app-lifecycle';
import { queryClient } from '@/services/queries/query-client';
import { useAuthStore } from '@/stores/authStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useUnsentReportsStore } from '@/stores/unsentReportsStore';
import { failPendingRequests } from './fake-networking';
import { copyDisk, phone } from './phone';

/** Longer than any chain of undelayed requests, and shorter than the first retry or poll. */
const SETTLE_MS = 500;
export const CACHE_WRITE_INTERVAL_MS = 1000;

const subscribeSpies = [
  useAuthStore,
  usePreferencesStore,
  queryClient.getQueryCache(),
  queryClient.getMutationCache(),
].map((source) => jest.spyOn(source, 'subscribe'));

setAdapters(nativeAdapters);
jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
  setTimeout(() => listener({ isConnected: phone.isOnline }));
  return () => {};
});

export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances the fake clock while `promise` waits for storage or the network. */
export async function settlePromise<Result>(promise: Promise<Result>, durationMs = SETTLE_MS) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceTime(durationMs);
  if (!isSettled) throw new Error(`promise is still pending after durationMs (${durationMs})`);
  return promise;
}

export async function setOnline(isOnline: boolean) {
  phone.isOnline = isOnline;
  const { calls } = jest.mocked(NetInfo.addEventListener).mock;
  act(() => calls.forEach(([listener]) => listener({ isConnected: isOnline })));
  await advanceTime();
}

export async function setAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}

function removeListeners() {
  for (const spy of subscribeSpies) {
    spy.mock.results.forEach(({ value: unsubscribe }) => unsubscribe());
    spy.mockClear();
  }
  jest.mocked(NetInfo.addEventListener).mockClear();
  jest.mocked(AppState.addEventListener).mockClear();
}

/** jest.clearAllTimers() also rewinds the clock. */
function clearTimers() {
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
}

/** Discards the app's memory. Work in progress ends without reaching the disk or the server. */
export async function terminateApp() {
  const survivingState = { disk: copyDisk(), isOnline: phone.isOnline };
  Object.assign(phone, { isOnline: false, onDiskChange: () => {} });
  cleanup();
  removeListeners();
  for (const store of [useAuthStore, usePreferencesStore, useUnsentReportsStore]) {
    store.setState(store.getInitialState());
  }
  queryClient.clear();
  failPendingRequests();
  // Lets the throttle of the query cache's writes expire, which a new process would not inherit.
  await jest.advanceTimersByTimeAsync(3 * CACHE_WRITE_INTERVAL_MS);
  clearTimers();

  useDeviceStore.setState(useDeviceStore.getInitialState());
  focusManager.setFocused(true);
  Object.assign(phone, survivingState);
}

/** Starts the app's services without rendering it. */
export function launchApp() {
  return settlePromise(startApp());
}

export async function restartApp() {
  await terminateApp();
  await launchApp();
}

afterEach(terminateApp);
