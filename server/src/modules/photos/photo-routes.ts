import { z } from 'zod';
import { HttpError } from '../../http/http-error.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { deletePhotoIfUnreferenced } from './photo-deletion.js';
import { findPhoto, getPhotoUrl, storePhoto } from './photo-service.js';
import { isMissingFileError, type PhotoVariant } from './photo-storage.js';
import { readPhotoUpload } from './read-photo-upload.js';

const jpegSchema = z.file().mime('image/jpeg');

// Another user's photo gets the same answer as an unknown id.
function createNotFoundError(photoId: string): HttpError {
  return new HttpError(404, 'not_found', `Photo "${photoId}" does not exist`);
}

function defineImageRoute(path: string, operationId: string, variant: PhotoVariant): Route {
  return defineRoute({
    method: 'get',
    path,
    operationId,
    summary: `Get the ${variant} image, which only its owner can read until delivery starts`,
    access: 'optional',
    params: idParamsSchema,
    openApi: {
      responses: {
        200: { description: 'Success', content: { 'image/jpeg': { schema: jpegSchema } } },
      },
    },
    async handler({ user, params, response }, { db, photoStorage }) {
      const photo = await findPhoto(db, params.id);
      const isReadable = photo && (photo.isPublic || photo.userId === user?.id);
      if (!isReadable) throw createNotFoundError(params.id);

      const jpeg = await photoStorage.readPhoto(photo.id, variant).catch((error: unknown) => {
        throw isMissingFileError(error) ? createNotFoundError(photo.id) : error;
      });
      response.type('jpeg').set('Cache-Control', 'private, max-age=86400, immutable').send(jpeg);
    },
  });
}

export const photoRoutes = [
  defineRoute({
    method: 'post',
    path: '/photos',
    operationId: 'uploadPhoto',
    summary: 'Store a JPEG, re-encoded without metadata',
    access: 'user',
    openApi: {
      requestBody: {
        required: true,
        content: { 'multipart/form-data': { schema: z.object({ photo: jpegSchema }) } },
      },
    },
    status: 201,
    response: z.object({ id: z.uuid(), photoUrl: z.url() }).meta({ id: 'Photo' }),
    async handler({ user, request, response }, dependencies) {
      await dependencies.rateLimiter.consume('uploadsPerUser', user.id);
      const id = await storePhoto(dependencies, user.id, await readPhotoUpload(request, response));
      return { id, photoUrl: getPhotoUrl(dependencies.config.PUBLIC_URL, id) };
    },
  }),
  defineImageRoute('/photos/:id', 'getPhoto', 'full'),
  defineImageRoute('/photos/:id/thumbnail', 'getThumbnail', 'thumbnail'),
  defineRoute({
    method: 'delete',
    path: '/photos/:id',
    operationId: 'deletePhoto',
    summary: 'Delete a photo that no report references',
    access: 'user',
    params: idParamsSchema,
    async handler({ user, params }, dependencies) {
      const photo = await findPhoto(dependencies.db, params.id);
      if (photo?.userId !== user.id) throw createNotFoundError(params.id);

      if (!(await deletePhotoIfUnreferenced(dependencies, photo.id))) {
        throw new HttpError(400, 'invalid_request', `A report references photo "${photo.id}"`);
      }
    },
  }),
];
