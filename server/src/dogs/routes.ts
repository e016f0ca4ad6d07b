import {
  dogCorrectionSchema,
  dogSchema,
  feedQuerySchema,
  nearbyDogsSchema,
  nearbyQuerySchema,
  newDogSchema,
  profileSchema,
} from '@kapitaso/contract/dogs';
import { idParamsSchema, pageOf } from '@kapitaso/contract/fields';

import type { Context } from '../context';
import { callerOf } from '../http/access';
import type { Api } from '../http/api';
import { correctDog } from './corrections';
import { createFeedReader } from './feed';
import { checkForDuplicates } from './nearby';
import { postDog } from './posting';
import { readProfile } from './profile';

export function dogRoutes(app: Api, ctx: Context): void {
  const readFeed = createFeedReader(ctx);

  app.post('/dogs', {
    config: { access: 'contributor' },
    schema: {
      summary: 'Tag a stray or, signed in, report a pet missing',
      body: newDogSchema,
      response: { 201: profileSchema },
    },
    handler: (request) => postDog(ctx, callerOf(request), request.body),
  });

  app.get('/dogs', {
    config: { access: 'public' },
    schema: {
      summary: 'The feed: missing pets by when last seen, then strays by newest activity',
      querystring: feedQuerySchema,
      response: { 200: pageOf(dogSchema) },
    },
    handler: ({ caller, query }) => readFeed(caller, query),
  });

  app.get('/dogs/nearby', {
    config: { access: 'public' },
    schema: {
      summary: 'The duplicate check, and missing pets that look alike',
      querystring: nearbyQuerySchema,
      response: { 200: nearbyDogsSchema },
    },
    handler: ({ caller, query }) => checkForDuplicates(ctx, caller, query),
  });

  app.get('/dogs/:id', {
    config: { access: 'public' },
    schema: {
      summary: "A dog's profile",
      params: idParamsSchema,
      response: { 200: profileSchema },
    },
    handler: ({ caller, params }) => readProfile(ctx, caller, params.id),
  });

  app.patch('/dogs/:id', {
    config: { access: 'contributor' },
    schema: {
      summary: "The creator's corrections",
      params: idParamsSchema,
      body: dogCorrectionSchema,
      response: { 200: profileSchema },
    },
    handler: (request) => correctDog(ctx, callerOf(request), request.params.id, request.body),
  });
}
