import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { photoKeyField } from '@kapitaso/contract/fields';
import { PHOTO_LIMITS } from '@kapitaso/contract/limits';
import { PHOTO_SIZES } from '@kapitaso/contract/vocabulary';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import { checkPhotoAccess, uploadPhoto } from './photos';
import { RENDITIONS } from './renditions';

// Short, so that the photos of a dog that is hidden soon leave every cache.
const CACHING = { public: 'public, max-age=300, must-revalidate', private: 'private, no-store' };

const LARGEST_FORM_BYTES = PHOTO_LIMITS.bytes + 16 * 1024;

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  // The parser would read all of it before refusing, on the sender's prepaid data.
  if (Number(request.headers['content-length']) > LARGEST_FORM_BYTES) {
    throw new Refusal('photoTooLarge');
  }
  try {
    const part = await request.file();
    if (part?.fieldname === 'photo') return await part.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal('photoTooLarge');
    }
    request.log.info({ err: error }, 'An upload was not well formed');
  }
  throw new Refusal('invalid', 'Send one JPEG file in the multipart field "photo".');
}

export async function mediaRoutes(app: Api, ctx: Context): Promise<void> {
  await app.register(multipart, {
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 4, fieldSize: 1024 },
  });

  app.post('/media', {
    config: { access: 'contributor', budget: 'uploads' },
    schema: {
      summary: 'Upload a JPEG, in the multipart field "photo"',
      consumes: ['multipart/form-data'],
      response: { 201: z.object({ key: z.string() }) },
    },
    handler: async (request) => ({
      key: await uploadPhoto(ctx, callerOf(request), await readUpload(request)),
    }),
  });

  app.get('/media/:key', {
    config: { access: 'public' },
    schema: {
      summary: 'A photo: a JPEG, or with `size` a smaller WebP',
      params: z.object({ key: photoKeyField }),
      querystring: z.object({ size: z.enum(PHOTO_SIZES).optional() }),
      produces: ['image/jpeg', 'image/webp'],
      response: { 200: z.instanceof(Buffer), 304: z.void() },
    },
    async handler({ caller, params: { key }, query, headers }, reply) {
      const rendition = query.size ?? 'full';
      const audience = await checkPhotoAccess(ctx, caller, key);
      const caching = { etag: `"${key}.${rendition}"`, 'cache-control': CACHING[audience] };
      if (headers['if-none-match']?.includes(caching.etag)) {
        return reply.code(304).headers(caching).send();
      }

      const picture = await ctx.photos.read(key, rendition);
      if (!picture) throw new Refusal('notFound');
      return reply.headers(caching).type(`image/${RENDITIONS[rendition].format}`).send(picture);
    },
  });
}
