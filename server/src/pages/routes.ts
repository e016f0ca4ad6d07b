import { z } from 'zod';

import { idField } from '@kapitaso/contract/fields';
import { foldText } from '@kapitaso/contract/text';

import type { Context } from '../context';
import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import { androidStatements, appleAssociation } from './appLinks';
import { PUBLIC_ASSETS } from './assets';
import { dogPage } from './dog/dogPage';
import { readSubject } from './dog/subject';
import { posterOf } from './pictures/poster';
import { previewOf } from './pictures/preview';
import { fingerprint, openStudio } from './pictures/studio';
import { deleteAccountPage } from './policies/deleteAccount';
import { privacyPage } from './policies/privacy';
import { rulesPage } from './policies/rules';
import { errorPageSender, sendPage } from './sendPage';
import { voiceFor } from './voice';

const POLICIES = {
  '/rules': rulesPage,
  '/privacy': privacyPage,
  '/delete-account': deleteAccountPage,
};

// Facebook's crawler obeys this file, so shared pages are open to it. They ask not to be indexed.
const ROBOTS = [
  'User-agent: *',
  ...['/d/', '/static/', '/.well-known/', ...Object.keys(POLICIES)].map((path) => `Allow: ${path}`),
  'Disallow: /\n',
].join('\n');

// A link copied out of a sentence often brings the sentence's punctuation along.
const pastedId = z
  .string()
  .overwrite((id) => id.replace(/(?<=^.{36})[\p{P}\s]+$/u, ''))
  .pipe(idField);

const OPEN = { config: { access: 'public' }, schema: { hide: true } } as const;
const dogParams = z.object({ id: pastedId });

interface AboutADog {
  config: typeof OPEN.config;
  schema: { summary: string; produces: string[]; params: typeof dogParams };
}

function aboutADog(summary: string, type: string): AboutADog {
  return { ...OPEN, schema: { summary, produces: [type], params: dogParams } };
}

function sharedDogRoutes(app: Api, ctx: Context): void {
  const studio = openStudio(ctx);
  app.addHook('onClose', studio.close);

  const page = aboutADog('The page behind a shared link', 'text/html');
  const jpeg = aboutADog("The picture in a shared link's preview", 'image/jpeg');
  const printable = aboutADog("A missing pet's poster", 'application/pdf');

  for (const url of ['/d/:id', '/d/:id/']) {
    app.get(url, page, async (request, reply) => {
      const voice = voiceFor(request);
      const subject = await readSubject(ctx, request.params.id);
      return sendPage(reply, await dogPage(ctx, subject, voice), voice, ctx.site);
    });
  }

  // Whatever version the address names, the answer is today's picture.
  app.get('/d/:id/preview.jpg', jpeg, async (request, reply) => {
    const preview = previewOf(await readSubject(ctx, request.params.id), voiceFor(request));
    const etag = `"${fingerprint(preview)}"`;
    const caching = { etag, 'cache-control': 'no-cache', vary: 'accept-language' };
    if (request.headers['if-none-match']?.includes(etag)) {
      return reply.code(304).headers(caching).send();
    }
    const picture = await studio.make(preview);
    return reply.headers(caching).type('image/jpeg').send(picture);
  });

  app.get('/d/:id/poster.pdf', printable, async (request, reply) => {
    const voice = voiceFor(request);
    const subject = await readSubject(ctx, request.params.id);
    if (subject.dog.status !== 'missing') {
      // There is no poster, and the dog's page says why.
      return sendPage(reply.code(404), await dogPage(ctx, subject, voice), voice, ctx.site);
    }

    const poster = posterOf(subject.dog, voice, ctx.site);
    const pdf = await studio.make(poster);
    const fileName = ['missing', ...(foldText(poster.name).match(/[a-z\d]+/g) ?? [])].join('-');
    return reply
      .type('application/pdf')
      .header('cache-control', 'no-cache')
      .header('content-disposition', `inline; filename="${fileName}.pdf"`)
      .send(pdf);
  });

  app.get('/d/*', OPEN, () => {
    throw new Refusal('notFound');
  });
}

/** What the server shows to people who have a link or a poster, and no app. */
export function pageRoutes(app: Api, ctx: Context): void {
  app.get('/robots.txt', OPEN, () => ROBOTS);
  app.get('/.well-known/apple-app-site-association', OPEN, () => appleAssociation(ctx.phoneApps));
  app.get('/.well-known/assetlinks.json', OPEN, () => androidStatements(ctx.phoneApps));

  for (const { url, type, bytes } of Object.values(PUBLIC_ASSETS)) {
    app.get(url, OPEN, (_, reply) =>
      reply.type(type).header('cache-control', 'public, max-age=31536000, immutable').send(bytes),
    );
  }

  for (const [url, page] of Object.entries(POLICIES)) {
    app.get(url, OPEN, (request, reply) => {
      const voice = voiceFor(request);
      return sendPage(reply, page(voice, ctx.site), voice, ctx.site);
    });
  }

  app.register(async (scope: Api) => {
    scope.setErrorHandler(errorPageSender(ctx.site));
    // A search engine would keep a report long after its owner has withdrawn it.
    scope.addHook('onRequest', async (_, reply) => {
      reply.header('x-robots-tag', 'noindex');
    });
    sharedDogRoutes(scope, ctx);
  });
}
