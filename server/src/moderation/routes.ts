import { idParamsSchema, pageOf, pageQuerySchema } from '@kapitaso/contract/fields';
import {
  dogRulingSchema,
  newReportSchema,
  postReferenceSchema,
  postRulingSchema,
  queueItemSchema,
  queueQuerySchema,
  rulingRecordSchema,
} from '@kapitaso/contract/moderation';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import { NO_CONTENT, type Api } from '../http/api';
import { fileReport, muteAuthor, unmuteEveryone } from './reporting';
import { readQueue, readRulings, ruleOnDog, ruleOnPost } from './rulings';

export function moderationRoutes(app: Api, ctx: Context): void {
  const action = { params: idParamsSchema, response: NO_CONTENT };

  app.post('/dogs/:id/reports', {
    config: { access: 'contributor' },
    schema: { summary: 'Report a profile, or one post on it', body: newReportSchema, ...action },
    handler: (request) => fileReport(ctx, callerOf(request), request.params.id, request.body),
  });

  app.post('/dogs/:id/mutes', {
    config: { access: 'session' },
    schema: {
      summary: "Hide all posts by one post's author",
      body: postReferenceSchema,
      ...action,
    },
    handler: (request) => muteAuthor(ctx, callerOf(request), request.params.id, request.body),
  });

  app.delete('/account/mutes', {
    config: { access: 'session' },
    schema: { summary: "Show everybody's posts again", response: NO_CONTENT },
    handler: (request) => unmuteEveryone(ctx, callerOf(request)),
  });

  app.get('/moderation/queue', {
    config: { access: 'moderator' },
    schema: {
      summary: 'Dogs with open reports, longest waiting first, or the hidden dogs',
      querystring: queueQuerySchema,
      response: { 200: pageOf(queueItemSchema) },
    },
    handler: ({ query }) => readQueue(ctx, query),
  });

  app.post('/moderation/dogs/:id', {
    config: { access: 'moderator' },
    schema: {
      summary: 'Hide or restore a dog, or dismiss its reports',
      body: dogRulingSchema,
      ...action,
    },
    handler: (request) => ruleOnDog(ctx, callerOf(request), request.params.id, request.body),
  });

  app.post('/moderation/reports/:id', {
    config: { access: 'moderator' },
    schema: {
      summary: 'Remove a reported post, or also ban its author',
      body: postRulingSchema,
      ...action,
    },
    handler: (request) => ruleOnPost(ctx, callerOf(request), request.params.id, request.body),
  });

  app.get('/moderation/log', {
    config: { access: 'moderator' },
    schema: {
      summary: "Every moderator's actions, newest first",
      querystring: pageQuerySchema,
      response: { 200: pageOf(rulingRecordSchema) },
    },
    handler: ({ query }) => readRulings(ctx, query.after),
  });
}
