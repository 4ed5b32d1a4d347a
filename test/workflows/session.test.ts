import { Image } from 'expo-image';
import { getItemAsync } from 'expo-secure-store';

import { deleteAccount, refreshCurrentUser, signIn, signOut } from '@/services/session';
import { getCurrentUserId, useAuthStore } from '@/stores/authStore';
import { getUnsentReport } from '@/stores/unsentReportsStore';
import {
  advanceTime,
  CACHE_WRITE_INTERVAL_MS,
  restartApp,
  setOnline,
  settlePromise,
} from '../support/app-process';
import { OTHER_USER, OWNER } from '../support/factories';
import { getRequests, injectFault } from '../support/fake-networking';
import { createErrorResponse, server } from '../support/fake-server';
import { phone } from '../support/phone';
import {
  cacheHistory,
  launchSignedIn,
  queueReportOffline,
  signInAs,
  takePhoto,
} from '../support/user-actions';

const REQUEST_TIMEOUT_MS = 10_000;

beforeEach(launchSignedIn);

describe('start-up', () => {
  it('keeps the token out of AsyncStorage', () => {
    const { token } = useAuthStore.getState();

    expect(Object.values(phone.disk.keychain)).toEqual([token]);
    expect(JSON.stringify(phone.disk.storage)).not.toContain(token);
  });

  it.each([
    ['a timeout', { delayMs: Infinity }],
    ['a 500', { response: createErrorResponse(500, 'internal_error') }],
    ["a proxy's 401 page", { response: { status: 401, body: '<html>Log in</html>' } }],
  ])('stays signed in after %s', async (_name, fault) => {
    injectFault('GET /account', fault);

    await restartApp();
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(getCurrentUserId()).toBe(OWNER.id);
  });

  it('deletes a token that the Keychain kept through a reinstall', async () => {
    phone.disk.storage = {};

    await restartApp();

    expect(phone.disk.keychain).toEqual({});
  });

  it('starts signed out, with the drafts kept, when the token cannot be decrypted', async () => {
    const id = await takePhoto();
    jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));

    await restartApp();

    expect(getCurrentUserId()).toBeNull();
    expect(getUnsentReport(id).userId).toBe(OWNER.id);
  });
});

describe('a 401 for a queued report', () => {
  beforeEach(async () => {
    await queueReportOffline();
    server.usersByAuthorization = {};
    await setOnline(true);
  });

  it('ends the session', () => {
    expect(useAuthStore.getState()).toMatchObject({ user: null, expiredEmail: OWNER.email });
    expect(phone.disk.keychain).toEqual({});
  });

  it('does not let another user send the report', async () => {
    await signInAs(OTHER_USER);

    expect(server.reports).toEqual([]);
  });

  it('keeps the report until its owner signs in again', async () => {
    await restartApp();

    await signInAs(OWNER);

    expect(server.reports).toMatchObject([{ userId: OWNER.id }]);
  });
});

describe('switching accounts', () => {
  async function switchAccount() {
    signOut();
    await signInAs(OTHER_USER);
    await advanceTime(REQUEST_TIMEOUT_MS);
  }

  it("ignores a late 401 for the previous user's token", async () => {
    injectFault('GET /account', {
      response: createErrorResponse(401, 'unauthorized'),
      delayMs: 5000,
    });
    refreshCurrentUser();

    await switchAccount();

    expect(getCurrentUserId()).toBe(OTHER_USER.id);
  });

  it("ignores a late response with the previous user's account", async () => {
    injectFault('GET /account', { delayMs: 5000 });
    refreshCurrentUser();

    await switchAccount();

    expect(getCurrentUserId()).toBe(OTHER_USER.id);
  });

  it("does not continue the previous user's workflow with the new token", async () => {
    injectFault('POST /photos', { delayMs: 5000 });
    await takePhoto();

    await switchAccount();

    expect(getRequests('POST /analyze')).toEqual([]);
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    signOut();
    await advanceTime();

    expect(server.usersByAuthorization).toEqual({});
  });

  it('clears the image cache', () => {
    jest.mocked(Image.clearDiskCache).mockClear();

    signOut();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});

describe('sign-in', () => {
  beforeEach(signOut);

  it("adopts and analyzes a guest's draft", async () => {
    const id = await takePhoto();

    await signInAs(OTHER_USER);

    expect(getUnsentReport(id)).toMatchObject({ userId: OTHER_USER.id, serviceCode: 'graffiti' });
  });

  it('fails after 10 s without a response', async () => {
    injectFault('POST /auth/verify', { delayMs: Infinity });

    const attempt = settlePromise(signIn(OWNER.email, '482915'), REQUEST_TIMEOUT_MS);

    await expect(attempt).rejects.toMatchObject({ code: 'network_error' });
    expect(getCurrentUserId()).toBeNull();
  });
});

describe('account deletion', () => {
  async function requestDeletion() {
    await Promise.allSettled([settlePromise(deleteAccount(OWNER.id), REQUEST_TIMEOUT_MS)]);
  }

  function expectNoUserData() {
    expect(phone.disk.files).toEqual({});
    expect(phone.disk.keychain).toEqual({});
    expect(JSON.stringify(phone.disk.storage)).not.toContain(OWNER.id);
  }

  beforeEach(async () => {
    await cacheHistory();
    await takePhoto();
  });

  it('leaves nothing of the user on the phone', async () => {
    await requestDeletion();

    expectNoUserData();
  });

  it('is completed by the next 401 when its response is lost', async () => {
    injectFault('DELETE /account', { delayMs: Infinity });
    await requestDeletion();

    await settlePromise(refreshCurrentUser(), 2 * CACHE_WRITE_INTERVAL_MS);

    expectNoUserData();
  });

  it("keeps the session and the user's drafts when the server fails", async () => {
    const id = await takePhoto();
    injectFault('DELETE /account', { response: createErrorResponse(500, 'internal_error') });

    await requestDeletion();

    expect(getCurrentUserId()).toBe(OWNER.id);
    expect(getUnsentReport(id)).toBeDefined();
  });

  it("keeps another user's draft", async () => {
    signOut();
    await signInAs(OTHER_USER);
    const id = await takePhoto();
    signOut();
    await signInAs(OWNER);

    await requestDeletion();

    expect(Object.keys(phone.disk.files)).toEqual([expect.stringContaining(id)]);
  });
});
