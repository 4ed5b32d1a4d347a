import { ApiError } from '@/api/api-error';
import { httpClient, type GetResponse } from '@/api/client';
import type {
  NearbyRequest,
  Report,
  ReportFilter,
  ReportPage,
  ReportSubmission,
  ReportSummary,
} from '@/domain/api-types';
import type { Position } from '@/domain/location';

export async function postReport(submission: ReportSubmission): Promise<Report> {
  const { data } = await httpClient.post<Report>('/requests', submission);
  // The caller deletes the phone's only copy, so a proxy's JSON or 204 must not pass as success.
  if (data?.id !== submission.id) throw new ApiError('network_error');
  return data;
}

export async function fetchReportPage(
  filter: ReportFilter,
  cursor: string | null,
): Promise<ReportPage> {
  const params = { filter, cursor };
  const { data } = await httpClient.get<GetResponse<'/requests'>>('/requests', { params });
  return data;
}

export async function fetchReport(id: string): Promise<Report> {
  const url = `/requests/${encodeURIComponent(id)}`;
  const { data } = await httpClient.get<GetResponse<'/requests/{id}'>>(url);
  return data;
}

export async function fetchReportByToken(cityToken: string): Promise<Report> {
  const url = `/tokens/${encodeURIComponent(cityToken)}`;
  const { data } = await httpClient.get<GetResponse<'/tokens/{token}'>>(url);
  return data;
}

export async function fetchReportSummary(): Promise<ReportSummary> {
  const { data } = await httpClient.get<GetResponse<'/requests/summary'>>('/requests/summary');
  return data;
}

/** Makes the server read the city's status of one report, or of all that are not closed. */
export async function requestStatusRefresh(id?: string): Promise<void> {
  await httpClient.post('/requests/refresh', { id });
}

export async function deleteStoredReport(id: string): Promise<void> {
  await httpClient.delete(`/requests/${id}`);
}

export async function fetchNearbyRequests(
  { lat, lng }: Position,
  serviceCode: string,
): Promise<NearbyRequest[]> {
  const { data } = await httpClient.get<GetResponse<'/nearby-requests'>>('/nearby-requests', {
    params: { lat, lng, serviceCode },
  });
  return data.items;
}
