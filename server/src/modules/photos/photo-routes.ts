import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { getPhotoUrl, storePhoto } from './photo-service.js';
import { readPhotoUpload } from './read-photo-upload.js';

const photoSchema = z.object({ id: z.uuid(), photoUrl: z.url() }).meta({ id: 'Photo' });
const uploadSchema = z.object({ photo: z.file().mime('image/jpeg') });

export const photoRoutes = [
  defineRoute({
    method: 'post',
    path: '/photos',
    operationId: 'uploadPhoto',
    summary: 'Store a JPEG, re-encoded without metadata',
    access: 'user',
    openApi: {
      requestBody: { required: true, content: { 'multipart/form-data': { schema: uploadSchema } } },
    },
    status: 201,
    response: photoSchema,
    async handler({ user, request, response }, dependencies) {
      await dependencies.rateLimiter.consume('uploadsPerUser', user.id);
      const id = await storePhoto(dependencies, user.id, await readPhotoUpload(request, response));
      return { id, photoUrl: getPhotoUrl(dependencies.config.PUBLIC_URL, id) };
    },
  }),
];
