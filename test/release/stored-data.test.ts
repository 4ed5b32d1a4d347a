import { serviceTypesQuery } from '@/services/queries/public-queries';
import { queryClient } from '@/services/queries/query-client';
import { findListedReport } from '@/services/queries/report-cache';
import { getCurrentUserId } from '@/stores/authStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { getUnsentReports } from '@/stores/unsentReportsStore';
import fixture from '../fixtures/phone-storage-1.0.0.json';
import { launchApp, setOnline } from '../support/app-process';
import { OWNER } from '../support/factories';
import { server } from '../support/fake-server';
import { phone } from '../support/phone';

// The fixture is what users' phones hold. When a test here fails, add a migration.
describe('the storage of release 1.0.0', () => {
  beforeEach(async () => {
    server.usersByAuthorization[`Bearer ${fixture.keychain['fogline.token']}`] = OWNER;
    phone.isOnline = false;
    phone.disk.keychain = { ...fixture.keychain };
    for (const [key, value] of Object.entries(fixture.storage)) {
      phone.disk.storage[key] = JSON.stringify(value);
    }
    for (const path of fixture.documentPaths) {
      phone.disk.files[`${phone.documentDirectory}/${path}`] = {
        bytes: new Uint8Array(8),
        width: 1200,
        height: 1600,
      };
    }
    await launchApp();
  });

  it('keeps the user signed in', () => {
    expect(getCurrentUserId()).toBe('user-pat');
  });

  it('keeps the preferences', () => {
    expect(usePreferencesStore.getState()).toMatchObject({ appearance: 'dark', language: 'es' });
  });

  it('keeps every unsent report', () => {
    expect(getUnsentReports('user-pat')).toMatchObject([
      { status: 'failed', errorCode: 'invalid_attributes' },
      { status: 'ready', description: 'Colchón en la acera' },
      { status: 'submitting', description: 'Tags on a bus shelter.' },
    ]);
  });

  it('keeps the history and the categories readable offline', () => {
    expect(findListedReport('user-pat', 'report-1').cityRequestId).toBe('101000001');
    expect(queryClient.getQueryData(serviceTypesQuery.queryKey)).toMatchObject([
      { name: 'Graffiti' },
    ]);
  });

  it('sends its queued report with the photo file', async () => {
    await setOnline(true);

    expect(server.reports).toMatchObject([
      {
        photoUrl: server.photoUrls[0],
        description: 'Tags on a bus shelter.',
        attributes: { surfaces: ['glass', 'metal'] },
        anonymous: false,
        lat: 37.76,
        lng: -122.419,
      },
    ]);
  });

  it('sends its queued deletion', async () => {
    await setOnline(true);

    expect(server.deletedIds).toEqual(['report-2']);
  });
});
