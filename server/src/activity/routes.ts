import {
  activityQuerySchema,
  activitySchema,
  newActivitySchema,
  noteEditSchema,
} from '@kapitaso/contract/activity';
import { galleryPhotoSchema } from '@kapitaso/contract/dogs';
import { idParamsSchema, pageOf, pageQuerySchema } from '@kapitaso/contract/fields';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import { NO_CONTENT, type Api } from '../http/api';
import { deleteOwnEntry, editNote } from './editing';
import { logActivity } from './logging';
import { createCareWriter } from './plainCare';
import { listActivity, listPhotos } from './reading';

export function activityRoutes(app: Api, ctx: Context): void {
  const writeCare = createCareWriter(ctx);

  app.get('/dogs/:id/activities', {
    config: { access: 'public' },
    schema: {
      summary: "A dog's recent activity, newest first",
      params: idParamsSchema,
      querystring: activityQuerySchema,
      response: { 200: pageOf(activitySchema) },
    },
    handler: ({ caller, params, query }) => listActivity(ctx, caller, params.id, query),
  });

  app.post('/dogs/:id/activities', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Log a note, a feeding, a vet visit or a sighting',
      params: idParamsSchema,
      body: newActivitySchema,
      response: { 201: activitySchema },
    },
    handler: (request) =>
      logActivity(ctx, writeCare, callerOf(request), request.params.id, request.body),
  });

  app.patch('/activities/:id', {
    config: { access: 'contributor' },
    schema: {
      summary: "Edit the note of one's own entry",
      params: idParamsSchema,
      body: noteEditSchema,
      response: { 200: activitySchema },
    },
    handler: (request) => editNote(ctx, callerOf(request), request.params.id, request.body.note),
  });

  app.delete('/activities/:id', {
    config: { access: 'session' },
    schema: { summary: "Delete one's own entry", params: idParamsSchema, response: NO_CONTENT },
    handler: (request) => deleteOwnEntry(ctx, callerOf(request), request.params.id),
  });

  app.get('/dogs/:id/photos', {
    config: { access: 'public' },
    schema: {
      summary: 'Every public photo of a dog, oldest first',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: pageOf(galleryPhotoSchema) },
    },
    handler: ({ caller, params, query }) => listPhotos(ctx, caller, params.id, query.after),
  });
}
