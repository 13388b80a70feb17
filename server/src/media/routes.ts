import { LIMITS, errorSchema, mediaKeyField, mediaKeysSchema, mediaTypeOf } from '@clinic/core';
import { z } from 'zod';

import { clinicOf } from '../auth/guard';
import { ApiError } from '../errors';
import { ANSWERS_NOTHING, answers, type Routes } from '../http/routes';
import { IMAGE_FORMATS, loadFile, missingFiles, saveFile } from './files';

const IMAGE_TYPES = Object.keys(IMAGE_FORMATS);
const params = z.object({ key: mediaKeyField });
const imageBytes = z.unknown().meta({ type: 'string', format: 'binary' });

export const mediaRoutes: Routes = async (app, { context }) => {
  app.addContentTypeParser(IMAGE_TYPES, { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(null, bytes),
  );

  app.put(
    '/media/:key',
    {
      bodyLimit: LIMITS.mediaBytes,
      schema: {
        summary: 'Store a photo, a thumbnail or a signature, once',
        params,
        consumes: IMAGE_TYPES,
        body: imageBytes,
        response: ANSWERS_NOTHING,
      },
    },
    async (request, reply) => {
      const clinic = clinicOf(request);
      const { key } = request.params;
      if (!Buffer.isBuffer(request.body)) {
        throw new ApiError('unsupported_media', `Send the file’s bytes as ${mediaTypeOf(key)}.`);
      }
      await saveFile(context, clinic.id, key, request.body);
      return reply.code(204).send();
    },
  );
  app.get(
    '/media/:key',
    {
      schema: {
        summary: 'Fetch a stored file',
        params,
        produces: IMAGE_TYPES,
        response: { 200: imageBytes, default: errorSchema },
      },
    },
    async (request, reply) => {
      const { key } = request.params;
      const bytes = await loadFile(context, clinicOf(request).id, key);
      return reply.type(mediaTypeOf(key)).send(bytes);
    },
  );
  app.post(
    '/media/missing',
    {
      schema: {
        summary: 'Ask which of these files the server lacks',
        body: mediaKeysSchema,
        response: answers(mediaKeysSchema),
      },
    },
    async (request) => ({
      keys: await missingFiles(context, clinicOf(request).id, request.body.keys),
    }),
  );
};
