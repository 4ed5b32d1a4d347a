import { getAdapters } from '@/adapters/registry';
import { ApiError, getErrorCode } from '@/api/api-error';
import { postPhoto } from '@/api/photos';
import type { Photo } from '@/domain/api-types';
import type { UnsentReport } from '@/domain/unsent-report';
import { getCurrentUserId } from '@/stores/authStore';
import { getUnsentReport, updateUnsentReport } from '@/stores/unsentReportsStore';

/** By report id, so that analysis and submission share one upload. */
const activeUploads = new Map<string, Promise<Photo>>();

/** Stops a workflow whose report was deleted, or whose owner signed out, while it waited. */
function requireOwnReport(id: string): UnsentReport {
  const report = getUnsentReport(id);
  if (!report) throw new ApiError('report_deleted');
  if (report.userId !== getCurrentUserId()) throw new ApiError('unauthorized');
  return report;
}

async function uploadPhoto({ id, photoFileName }: UnsentReport): Promise<Photo> {
  if (!photoFileName || !getAdapters().photoStore.hasPhoto(photoFileName)) {
    throw new ApiError('photo_unreadable');
  }
  const uploadedPhoto = await postPhoto(photoFileName);
  updateUnsentReport(id, { uploadedPhoto });
  return uploadedPhoto;
}

async function ensurePhotoUploaded(id: string): Promise<Photo> {
  const report = requireOwnReport(id);
  if (report.uploadedPhoto) return report.uploadedPhoto;

  const upload =
    activeUploads.get(id) ?? uploadPhoto(report).finally(() => activeUploads.delete(id));
  activeUploads.set(id, upload);
  return upload;
}

/** Calls `request` with the server's copy of the photo, uploading again if that has expired. */
export async function requestWithUploadedPhoto<Result>(
  reportId: string,
  request: (photo: Photo, report: UnsentReport) => Promise<Result>,
): Promise<Result> {
  async function attemptRequest(): Promise<Result> {
    const photo = await ensurePhotoUploaded(reportId);
    return request(photo, requireOwnReport(reportId));
  }

  try {
    return await attemptRequest();
  } catch (error) {
    if (getErrorCode(error) !== 'photo_not_found') throw error;
    updateUnsentReport(reportId, { uploadedPhoto: null });
    return attemptRequest();
  }
}
