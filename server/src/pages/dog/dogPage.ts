import { cleanLine } from '@kapitaso/contract/text';

import type { Context } from '../../context';
import { html } from '../../html';
import type { WebPage } from '../layout';
import { PREVIEW_SIZE, previewOf } from '../pictures/preview';
import { fingerprint } from '../pictures/studio';
import type { Voice } from '../voice';
import { foundPage } from './foundPage';
import { keepsakePage } from './keepsakePage';
import { missingPage } from './missingPage';
import { strayPage } from './strayPage';
import type { Subject } from './subject';

/** Link previews show about 200 characters. */
function excerpt(text: string): string {
  return cleanLine(text).replace(/(?<=^.{199}).{2,}/u, '…');
}

function pageForStatus(
  ctx: Context,
  { dog, memorial }: Subject,
  voice: Voice,
): Promise<WebPage> | WebPage {
  if (memorial) return keepsakePage(ctx, dog, memorial, voice);
  if (dog.status === 'missing') return missingPage(ctx, dog, voice);
  return dog.status === 'found' ? foundPage(dog, voice) : strayPage(ctx, dog, voice);
}

/** The page behind a shared link, with the tags from which Facebook and Messenger preview it. */
export async function dogPage(ctx: Context, subject: Subject, voice: Voice): Promise<WebPage> {
  const page = await pageForStatus(ctx, subject, voice);
  const description = excerpt(page.description);
  const address = `${ctx.site.publicUrl}/d/${subject.dog.id}`;
  // Facebook keeps a picture for as long as its address stays the same.
  const version = fingerprint(previewOf(subject, voice));

  const openGraph = {
    type: 'website',
    site_name: 'Kapitaso',
    locale: voice.say('en_US', 'tl_PH'),
    title: page.title,
    description,
    url: address + voice.say('', '?lang=fil'),
    image: `${address}/preview.jpg?v=${version}${voice.say('', '&lang=fil')}`,
    'image:type': 'image/jpeg',
    'image:width': PREVIEW_SIZE.width,
    'image:height': PREVIEW_SIZE.height,
    'image:alt': page.title,
  };
  const tags = Object.entries(openGraph).map(
    ([name, content]) => html`<meta property="og:${name}" content="${content}" />`,
  );
  return {
    ...page,
    description,
    head: html`${tags}<meta name="twitter:card" content="summary_large_image" />`,
  };
}
