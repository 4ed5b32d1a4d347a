import type { CityRequest } from '../../../clients/open311/response-schemas.js';
import type { Queryable } from '../../../db/database.js';
import { adoptTickets } from '../delivery/adopt-tickets.js';
import { storeOpenCityRequests } from '../nearby/open-request-repository.js';
import { applyCityRequests } from './apply-city-requests.js';

export async function applyCityPage(db: Queryable, records: CityRequest[]): Promise<void> {
  // Adoption comes first: a ticket can be listed before the worker has stored its token.
  await adoptTickets(db, records);
  await applyCityRequests(db, records);
  await storeOpenCityRequests(db, records);
}
