import type {
  Address,
  Analysis,
  AttributeValues,
  ErrorCode,
  Photo,
  Report,
  ReportSubmission,
} from '@/domain/api-types';
import type { DraftLocation } from '@/domain/location';
import type { ReportStatus } from '@/domain/report-status';

/** A report that the phone owns: a draft, or a submission that the server has not stored. */
export interface UnsentReport {
  /** Also the idempotency id of `POST /requests`. */
  id: string;
  /** Null for a guest's draft. */
  userId: string | null;
  status: ReportStatus;
  /** Why the photo could not be read, or why the last attempt to send did not succeed. */
  errorCode: ErrorCode | null;
  /** The camera's or picker's temporary file, until `photoFileName` is set. */
  sourcePhotoUri: string | null;
  photoFileName: string | null;
  uploadedPhoto: Photo | null;
  capturedAt: string | null;
  isLocating: boolean;
  location: DraftLocation | null;
  address: Address | null;
  serviceCode: string | null;
  description: string;
  attributes: AttributeValues;
  anonymous: boolean;
  analysis: Analysis | null;
  previousCityRequestId: string | null;
  /** True from the first Submit on: the server may hold this id, so deletion must reach it. */
  wasQueued: boolean;
  createdAt: string;
}

export const FAILED_ANALYSIS: Analysis = {
  outcome: 'failed',
  serviceCode: null,
  description: '',
  englishDescription: null,
  confidence: null,
  attributes: {},
  isEmergency: false,
  hasPeople: false,
};

export function getPhotoFileName(reportId: string): string {
  return `${reportId}.jpg`;
}

export function createEmptyDraft(id: string): UnsentReport {
  return {
    id,
    userId: null,
    status: 'draft',
    errorCode: null,
    sourcePhotoUri: null,
    photoFileName: null,
    uploadedPhoto: null,
    capturedAt: null,
    isLocating: false,
    location: null,
    address: null,
    serviceCode: null,
    description: '',
    attributes: {},
    anonymous: true,
    analysis: null,
    previousCityRequestId: null,
    wasQueued: false,
    createdAt: new Date().toISOString(),
  };
}

/** The location and category of `report`, as a draft holds them. */
export function getReportSubject(report: Report): Partial<UnsentReport> {
  const { lat, lng, address, neighborhood, district, serviceCode, attributes } = report;
  return {
    location: { lat, lng, source: 'report' },
    address: { address, neighborhood, district },
    serviceCode,
    attributes,
  };
}

/** Returns a failed stored report to the phone, under the same id, for Edit or Retry. */
export function convertToUnsentReport(report: Report): UnsentReport {
  const { aiDescription, aiConfidence, englishDescription } = report;
  return {
    ...createEmptyDraft(report.id),
    ...getReportSubject(report),
    userId: report.userId,
    status: report.status,
    uploadedPhoto: { id: report.photoId, photoUrl: report.photoUrl },
    capturedAt: report.capturedAt,
    description: report.description,
    anonymous: report.anonymous,
    analysis: {
      ...FAILED_ANALYSIS,
      outcome: 'drafted',
      description: aiDescription ?? '',
      englishDescription,
      confidence: aiConfidence,
    },
    previousCityRequestId: report.previousCityRequestId,
    wasQueued: true,
    createdAt: report.createdAt,
  };
}

/** The model's English version describes the model's text only, so an edit withdraws it. */
export function getEnglishDescription({ analysis, description }: UnsentReport): string | null {
  return analysis?.description === description ? analysis.englishDescription : null;
}

export function createSubmission(report: UnsentReport, photo: Photo): ReportSubmission {
  const { id, location, serviceCode, analysis } = report;
  if (!location || !serviceCode) {
    throw new Error(`Report ${id} was queued without a location or a serviceCode`);
  }
  return {
    id,
    photoUrl: photo.photoUrl,
    serviceCode,
    description: report.description,
    attributes: report.attributes,
    lat: location.lat,
    lng: location.lng,
    anonymous: report.anonymous,
    aiDescription: analysis?.description || null,
    aiConfidence: analysis?.confidence ?? null,
    englishDescription: getEnglishDescription(report),
    previousCityRequestId: report.previousCityRequestId,
    capturedAt: report.capturedAt,
  };
}
