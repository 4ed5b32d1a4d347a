import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { useReport } from '@/hooks/useReport';
import { queryClient } from '@/services/queries/query-client';
import { advanceTime, restartApp, setAppState } from '../support/app-process';
import { createReport } from '../support/factories';
import { getRequests } from '../support/fake-networking';
import { server } from '../support/fake-server';
import { launchSignedIn } from '../support/user-actions';

const MINUTE_MS = 60_000;
const FIRST_POLL_MS = 1100;
const TOKEN_ROUTE = 'GET /tokens/t-1';

function QueryProvider({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

async function openReport() {
  const hook = renderHook(() => useReport('report-1'), { wrapper: QueryProvider });
  await advanceTime();
  return hook;
}

beforeEach(async () => {
  await launchSignedIn();
  server.reports = [createReport({ id: 'report-1', cityRequestId: null, cityToken: 't-1' })];
});

it.each([
  [1, 0],
  [2, 1],
  [11, 5],
  [35, 15],
])('after %i minutes has polled the token %i times', async (minutes, expectedCount) => {
  await openReport();

  await advanceTime(minutes * MINUTE_MS);

  expect(getRequests(TOKEN_ROUTE)).toHaveLength(expectedCount);
});

it('stops polling once the tracking number has arrived', async () => {
  await openReport();
  server.reports[0].cityRequestId = '101000002';
  await advanceTime(FIRST_POLL_MS);

  await advanceTime(10 * MINUTE_MS);

  expect(getRequests('GET /requests/report-1')).toHaveLength(2);
  expect(getRequests(TOKEN_ROUTE)).toEqual([]);
});

it('stops polling when the screen closes', async () => {
  const { unmount } = await openReport();

  unmount();
  await advanceTime(10 * MINUTE_MS);

  expect(getRequests(TOKEN_ROUTE)).toEqual([]);
});

it('does not poll in the background', async () => {
  await openReport();

  await setAppState('background');
  await advanceTime(10 * MINUTE_MS);

  expect(getRequests(TOKEN_ROUTE)).toEqual([]);
});

it('shows a number that arrives after 45 minutes and a restart, without posting again', async () => {
  await openReport();
  await advanceTime(45 * MINUTE_MS);
  server.reports[0].cityRequestId = '101000002';

  await restartApp();
  const { result } = await openReport();

  expect(result.current.report.stored.cityRequestId).toBe('101000002');
  expect(getRequests('POST /requests')).toEqual([]);
});
