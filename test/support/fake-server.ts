import contacts from '@/data/contacts.json';
import type { Report, ReportSubmission, User } from '@/domain/api-types';
import { createAnalysis, createReport, createService, OTHER_USER, OWNER } from './factories';

export interface FakeRequest {
  route: string;
  headers: Record<string, string>;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

const NO_CONTENT = { status: 204 };

function createServer() {
  return {
    usersByAuthorization: {} as Record<string, User>,
    photoUrls: [] as string[],
    reports: [] as Report[],
    deletedIds: [] as string[],
    services: [createService()],
    analysis: createAnalysis(),
    address: { address: '780 Valencia St', neighborhood: 'Mission', district: 9 },
  };
}

/** The state of an in-memory API. The city accepts each report as soon as it is stored. */
export const server = createServer();

export function resetServer(state = createServer()) {
  Object.assign(server, state);
}

export function createErrorResponse(status: number, code: string, headers = {}): FakeResponse {
  return { status, body: { code, message: code }, headers };
}

function createResponse(body: unknown): FakeResponse {
  return { status: 200, body };
}

function createSession({ email }: { email: string }) {
  const user = email === OWNER.email ? OWNER : OTHER_USER;
  const token = `token-of-${user.id}`;
  server.usersByAuthorization[`Bearer ${token}`] = user;
  return createResponse({ token, user });
}

function storePhoto() {
  const id = `photo-${server.photoUrls.length}`;
  const photoUrl = `https://api.example.org/photos/${id}`;
  server.photoUrls.push(photoUrl);
  return createResponse({ id, photoUrl });
}

function storeReport(submission: ReportSubmission, userId: string) {
  const { id, photoUrl } = submission;
  const storedReport = server.reports.find((report) => report.id === id);
  if (server.deletedIds.includes(id)) return createErrorResponse(410, 'report_deleted');
  if (storedReport && storedReport.status !== 'failed') return createResponse(storedReport);
  if (!server.photoUrls.includes(photoUrl)) return createErrorResponse(422, 'photo_not_found');

  const report = createReport({ ...submission, userId });
  server.reports = [report, ...server.reports.filter((other) => other !== storedReport)];
  return createResponse(report);
}

function handleUserRequest({ route, headers, body }: FakeRequest, user: User) {
  const reports = server.reports.filter(({ userId }) => userId === user.id);
  const parameter = route.split('/')[2];
  switch (route) {
    case 'GET /account':
      return createResponse(user);
    case 'POST /auth/sign-out':
    case 'DELETE /account':
      delete server.usersByAuthorization[headers.authorization];
      return NO_CONTENT;
    case 'POST /photos':
      return storePhoto();
    case `DELETE /photos/${parameter}`:
      return NO_CONTENT;
    case 'POST /analyze':
      return createResponse(server.analysis);
    case 'GET /nearby-requests':
      return createResponse({ items: [] });
    case 'POST /requests':
      return storeReport(body as ReportSubmission, user.id);
    case 'GET /requests':
    case 'POST /requests/refresh':
      return createResponse({ items: reports });
    case 'GET /requests/summary': {
      const counts = { all: reports.length, not_sent: 0, open: reports.length, closed: 0 };
      return createResponse({ counts, lastCheckedAt: null });
    }
    case `GET /requests/${parameter}`:
    case `GET /tokens/${parameter}`: {
      const report = reports.find(({ id, cityToken }) => [id, cityToken].includes(parameter));
      return report ? createResponse(report) : createErrorResponse(404, 'not_found');
    }
    case `DELETE /requests/${parameter}`:
      server.reports = server.reports.filter(({ id }) => id !== parameter);
      server.deletedIds.push(parameter);
      return NO_CONTENT;
    default:
      throw new Error(`The fake server has no route "${route}"`);
  }
}

export function handleRequest(request: FakeRequest): FakeResponse {
  const user = server.usersByAuthorization[request.headers.authorization];
  switch (request.route) {
    case 'POST /auth/verify':
      return createSession(request.body as { email: string });
    case 'GET /services':
      return createResponse({ items: server.services });
    case 'GET /contacts':
      return createResponse(contacts);
    case 'GET /geocode':
      return createResponse(server.address);
    default:
      return user ? handleUserRequest(request, user) : createErrorResponse(401, 'unauthorized');
  }
}
