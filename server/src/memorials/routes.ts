import { idParamsSchema, pageOf, pageQuerySchema } from '@kapitaso/contract/fields';
import {
  candleCountSchema,
  deathReportSchema,
  deathStandingSchema,
  fullMemorialSchema,
  memorialEditSchema,
  memorialQuerySchema,
  memorialSchema,
  newRemembranceSchema,
  remembranceSchema,
} from '@kapitaso/contract/memorials';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import { NO_CONTENT, type Api } from '../http/api';
import { reportDeath, undoDeath } from './deaths';
import { editMemorial, lightCandle, listMemorials, readMemorial } from './memorials';
import { deleteOwnRemembrance, leaveRemembrance, listRemembrances } from './remembrances';

export function memorialRoutes(app: Api, ctx: Context): void {
  app.get('/memorials', {
    config: { access: 'public' },
    schema: {
      summary: 'Alaala: memorials, newest first',
      querystring: memorialQuerySchema,
      response: { 200: pageOf(memorialSchema) },
    },
    handler: ({ caller, query }) => listMemorials(ctx, caller, query),
  });

  app.post('/dogs/:id/memorial', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Report a death, which takes the tagger or three different people',
      params: idParamsSchema,
      body: deathReportSchema,
      response: { 200: deathStandingSchema },
    },
    handler: (request) => reportDeath(ctx, callerOf(request), request.params.id, request.body),
  });

  app.get('/dogs/:id/memorial', {
    config: { access: 'public' },
    schema: {
      summary: "A memorial, with the dog's life",
      params: idParamsSchema,
      response: { 200: fullMemorialSchema },
    },
    handler: ({ caller, params }) => readMemorial(ctx, caller, params.id),
  });

  app.patch('/dogs/:id/memorial', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Its author edits the story or the date',
      params: idParamsSchema,
      body: memorialEditSchema,
      response: { 200: fullMemorialSchema },
    },
    handler: (request) => editMemorial(ctx, callerOf(request), request.params.id, request.body),
  });

  app.delete('/dogs/:id/memorial', {
    config: { access: 'contributor' },
    schema: {
      summary: 'The tagger undoes a mistaken death',
      params: idParamsSchema,
      response: NO_CONTENT,
    },
    handler: (request) => undoDeath(ctx, callerOf(request), request.params.id),
  });

  app.post('/dogs/:id/memorial/candles', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Light a candle, once a person a day',
      params: idParamsSchema,
      response: { 200: candleCountSchema },
    },
    handler: (request) => lightCandle(ctx, callerOf(request), request.params.id),
  });

  app.get('/dogs/:id/memorial/messages', {
    config: { access: 'public' },
    schema: {
      summary: 'Remembrances, newest first',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: pageOf(remembranceSchema) },
    },
    handler: ({ caller, params, query }) => listRemembrances(ctx, caller, params.id, query.after),
  });

  app.post('/dogs/:id/memorial/messages', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Leave a remembrance',
      params: idParamsSchema,
      body: newRemembranceSchema,
      response: { 201: remembranceSchema },
    },
    handler: (request) => leaveRemembrance(ctx, callerOf(request), request.params.id, request.body),
  });

  app.delete('/messages/:id', {
    config: { access: 'session' },
    schema: {
      summary: "Delete one's own remembrance",
      params: idParamsSchema,
      response: NO_CONTENT,
    },
    handler: (request) => deleteOwnRemembrance(ctx, callerOf(request), request.params.id),
  });
}
