import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, RefreshControl, Share } from 'react-native';

import contacts from '@/data/contacts.json';
import {
  advanceTime,
  CACHE_WRITE_INTERVAL_MS,
  setAppState,
  setOnline,
  terminateApp,
} from '../support/app-process';
import { createReport } from '../support/factories';
import { getRequests } from '../support/fake-networking';
import { server } from '../support/fake-server';
import {
  getAnnouncements,
  pressControl,
  renderApp,
  renderSignedIn,
  settleScreen,
} from '../support/render-app';

const TICKET_URL = 'https://mobile311.sfgov.org/tickets/101000001';

function closeTicket() {
  Object.assign(server.reports[0], { cityStatus: 'closed', closureReason: 'resolved' });
}

/** Screens below the current one stay mounted, so the current control is the last. */
function getRefreshProps() {
  return screen.UNSAFE_getAllByType(RefreshControl).at(-1).props;
}

async function pullToRefresh() {
  act(() => getRefreshProps().onRefresh());
  await settleScreen();
}

beforeEach(async () => {
  server.reports = [createReport({ submittedAt: '2026-10-01T17:00:00.000Z' })];
  await renderSignedIn();
});

describe('My Reports', () => {
  beforeEach(() => pressControl('My Reports', 'tab'));

  it("reads the city's statuses on a pull", async () => {
    closeTicket();

    await pullToRefresh();

    expect(getRequests('POST /requests/refresh')).toHaveLength(1);
    expect(screen.getByRole('button', { name: /Closed · Resolved$/ })).toBeOnTheScreen();
  });

  it('is refreshing in the render of the pull, or the native spinner would reset', () => {
    act(() => getRefreshProps().onRefresh());

    expect(getRefreshProps().refreshing).toBe(true);
  });

  it('announces that a pull failed offline', async () => {
    await setOnline(false);

    await pullToRefresh();

    expect(getAnnouncements().at(-1)).toMatch(/^We couldn’t reach Fogline/);
  });

  it('updates on return to the foreground', async () => {
    await setAppState('background');
    closeTicket();
    await advanceTime(60_000);

    await setAppState('active');

    expect(screen.getByRole('button', { name: /Closed · Resolved$/ })).toBeOnTheScreen();
  });
});

describe('Report Detail', () => {
  beforeEach(() => pressControl(/^Graffiti/));

  it('announces the status that a pull finds', async () => {
    closeTicket();

    await pullToRefresh();

    expect(getRequests('POST /requests/refresh')).toMatchObject([{ body: { id: 'report-1' } }]);
    expect(getAnnouncements()).toContain('Graffiti, Closed · Resolved');
  });

  it('copies the tracking number', async () => {
    await pressControl('Copy tracking number');

    expect(setStringAsync).toHaveBeenCalledWith('101000001');
  });

  it('shares the official link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

    await pressControl('Share report');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(TICKET_URL) });
  });

  it('opens the official site in the browser', async () => {
    await pressControl('Open on official 311 site', 'link');

    expect(openBrowserAsync).toHaveBeenCalledWith(TICKET_URL);
  });

  it("opens the mail app for the supervisor of an overdue report's district", async () => {
    const { email } = contacts.items.find(({ district }) => district === 9);

    await pressControl('Email the supervisor');

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining(`mailto:${email}?subject=311%20`));
  });
});

describe('a cold start', () => {
  it('opens the report of a deep link', async () => {
    await terminateApp();
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('fogline://reports/report-1');

    await renderApp();

    expect(screen.getByText('101000001')).toBeOnTheScreen();
  });

  it('shows the history offline', async () => {
    await advanceTime(2 * CACHE_WRITE_INTERVAL_MS);
    await setOnline(false);
    await terminateApp();

    await renderApp();

    expect(screen.getByRole('button', { name: /^Graffiti/ })).toBeOnTheScreen();
  });
});
