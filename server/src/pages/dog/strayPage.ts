import type { Profile } from '@kapitaso/contract/dogs';
import type { Poll } from '@kapitaso/contract/polls';

import { listActivity } from '../../activity/reading';
import type { Context } from '../../context';
import { html, type Markup } from '../../html';
import type { WebPage } from '../layout';
import type { Voice } from '../voice';
import {
  chips,
  dock,
  fact,
  figures,
  gallery,
  headline,
  marks,
  profileFrame,
  quote,
  section,
} from './parts';
import { namelessOf, placeOf } from './wording';

const MOST_NOTES = 3;

function ballot({ options, closesAt }: Poll, { say, time }: Voice): Markup {
  const allVotes = options.reduce((sum, { votes }) => sum + votes, 0);
  const rows = options.map(({ name, votes }) => {
    const share = Math.round((100 * votes) / Math.max(allVotes, 1));
    const unit = say(votes === 1 ? 'vote' : 'votes', 'boto');
    return html`<li style="--share:${share}%"><b dir="auto">${name}</b> ${votes} ${unit}</li>`;
  });
  const list =
    rows.length > 0
      ? html`<ul class="ballot">
          ${rows}
        </ul>`
      : html`<p>${say('No names yet. Suggest the first!', 'Wala pang mungkahi. Mauna ka na!')}</p>`;
  return html`${list}<small>${say('Voting closes', 'Hanggang')} ${time(closesAt)}</small>`;
}

export async function strayPage(ctx: Context, dog: Profile, voice: Voice): Promise<WebPage> {
  const { say, time, date } = voice;
  const { items } = await listActivity(ctx, null, dog.id, { type: ['tagNote'] });
  const notes = items
    .filter(({ note }) => note)
    .slice(0, MOST_NOTES)
    .map(({ note, by, at }) =>
      quote(note, by ?? say('A community member', 'Isang kapitbahay'), date(at)),
    );
  const poll = dog.poll?.status === 'open' && dog.poll;
  const place = placeOf(dog);
  const since = date(dog.createdAt);

  const details = [
    headline(dog.name ?? namelessOf(dog, voice)),
    fact(
      'pin',
      'primary',
      say('Lives around', 'Tambayan niya'),
      place,
      say(`Known since ${since}`, `Kilala mula ${since}`),
    ),
    chips(dog, voice),
    marks(dog, voice),
    poll && section(say('Help choose a name', 'Ano ang ipapangalan natin?'), ballot(poll, voice)),
    section(say('Looked after by neighbours', 'Alaga ng mga kapitbahay'), [
      figures(
        [
          [dog.life.feedings, say('Feedings', 'Pagpapakain')],
          [dog.life.vetVisits, say('Vet visits', 'Pagpapa-vet')],
          [dog.life.carers, say('Carers', 'Nag-aalaga')],
        ],
        voice,
      ),
      fact(
        'bowl',
        dog.lastFedAt ? 'good' : 'accent',
        say('Last fed', 'Huling kain'),
        dog.lastFedAt ? time(dog.lastFedAt) : say('No feeding logged yet', 'Wala pang nagpapakain'),
      ),
    ]),
    section(say('What neighbours say', 'Sabi ng mga kapitbahay'), notes),
    gallery(say('More photos', 'Iba pang litrato'), dog, voice),
    dock(dog, voice, poll ? { icon: 'tick', tone: 'accent' } : { icon: 'arrow', tone: 'primary' }),
  ];
  return {
    title: dog.name
      ? say(`Meet ${dog.name} of ${dog.barangay}`, `Kilalanin si ${dog.name} ng ${dog.barangay}`)
      : say(
          `Help name this aspin of ${dog.barangay}`,
          `Pangalanan natin ang aspin ng ${dog.barangay}`,
        ),
    description:
      dog.firstNote?.text ??
      say(
        `An aspin looked after by the neighbours of ${place}.`,
        `Aspin na inaalagaan ng mga kapitbahay sa ${place}.`,
      ),
    style: 'dog',
    body: profileFrame(dog, 'primary', voice, html`${details}`),
  };
}
