import { nearbyDogSchema, ownReportSchema, profileSchema } from '@kapitaso/contract/dogs';
import { idParamsSchema, pageOf } from '@kapitaso/contract/fields';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import { NO_CONTENT, type Api } from '../http/api';
import { listLookAlikes } from './lookAlikes';
import { listOwnReports, markFound, withdrawReport } from './reports';
import { dismissSighting } from './sightings';

export function missingPetRoutes(app: Api, ctx: Context): void {
  app.get('/account/missing-pets', {
    config: { access: 'session' },
    schema: {
      summary: "The caller's own missing reports, open ones first",
      response: { 200: pageOf(ownReportSchema) },
    },
    handler: (request) => listOwnReports(ctx, callerOf(request)),
  });

  app.get('/dogs/:id/look-alikes', {
    config: { access: 'session' },
    schema: {
      summary: 'For its owner: strays that could be this missing pet, nearest first',
      params: idParamsSchema,
      response: { 200: pageOf(nearbyDogSchema) },
    },
    handler: (request) => listLookAlikes(ctx, callerOf(request), request.params.id),
  });

  app.post('/dogs/:id/found', {
    config: { access: 'session' },
    schema: {
      summary: 'The owner marks a missing pet as found',
      params: idParamsSchema,
      response: { 200: profileSchema },
    },
    handler: (request) => markFound(ctx, callerOf(request), request.params.id),
  });

  app.delete('/dogs/:id', {
    config: { access: 'session' },
    schema: {
      summary: 'The owner withdraws a missing report, for good',
      params: idParamsSchema,
      response: NO_CONTENT,
    },
    handler: (request) => withdrawReport(ctx, callerOf(request), request.params.id),
  });

  app.post('/activities/:id/dismiss', {
    config: { access: 'contributor' },
    schema: {
      summary: 'The owner takes a sighting out: "Not my dog"',
      params: idParamsSchema,
      response: NO_CONTENT,
    },
    handler: (request) => dismissSighting(ctx, callerOf(request), request.params.id),
  });
}
