import querystring from 'node:querystring';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { encodeSubmissionForm } from '../../src/clients/open311/submission-form.js';
import { type ReportRow, reports } from '../../src/db/schema/reports.js';
import { type User, users } from '../../src/db/schema/users.js';
import type { Dependencies } from '../../src/dependencies.js';
import { getPhotoUrl } from '../../src/modules/photos/photo-service.js';
import { buildCityDescription } from '../../src/modules/reports/delivery/city-description.js';
import type { FakeCity } from '../fake-city/fake-city.js';
import type { NewTicket } from '../fake-city/ticket-store.js';

// About 33 m north of the preview's device position.
const NEARBY_POSITION = { lat: 37.7607, lng: -122.42155 };

/**
 * The fake city keeps its tickets in memory, so each start restores one per submitted report.
 * It also adds another resident's pothole, which Review lists as already reported nearby.
 */
export async function seedFakeCity(dependencies: Dependencies, fakeCity: FakeCity): Promise<void> {
  fakeCity.addTicket({
    id: '100002874415',
    serviceCode: 'input:Pothole & Street Issues',
    description: 'Deep pothole in the southbound lane.',
    ...NEARBY_POSITION,
    address: dependencies.geocoder.reverseGeocode(NEARBY_POSITION).address,
    requestedAt: subDays(new Date(), 2),
    updatedAt: new Date(),
  });

  const rows = await dependencies.db
    .select({ report: reports, user: users })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId))
    .where(eq(reports.deliveryState, 'submitted'))
    .orderBy(reports.createdAt);
  for (const { report, user } of rows) {
    fakeCity.addTicket(await buildTicket(dependencies, report, user));
  }
}

async function buildTicket(
  { config, photoStorage }: Dependencies,
  report: ReportRow,
  user: User,
): Promise<NewTicket> {
  const hasPhoto = await photoStorage.hasPhoto(report.photoId);
  const description = buildCityDescription(report).text;
  const form = encodeSubmissionForm({
    ...report,
    description,
    mediaUrl: getPhotoUrl(config.PUBLIC_URL, report.photoId),
    reporter: report.anonymous ? null : user,
  });
  return {
    ...(report.cityToken && { token: report.cityToken }),
    id: report.cityRequestId,
    // A token-only report keeps that state until its ticket is closed.
    idDelayMs: Infinity,
    status: report.cityStatus === 'closed' ? 'closed' : 'open',
    statusNotes: report.statusNote,
    serviceCode: report.serviceCode,
    description,
    address: report.address,
    lat: report.lat,
    lng: report.lng,
    requestedAt: report.createdAt,
    updatedAt: report.cityUpdatedAt ?? report.createdAt,
    fields: querystring.parse(form.toString()),
    photo: hasPhoto ? await photoStorage.readPhoto(report.photoId, 'full') : null,
  };
}
