import type { Profile } from '@kapitaso/contract/dogs';
import type { FullMemorial } from '@kapitaso/contract/memorials';

import type { Context } from '../../context';
import { html, type Markup } from '../../html';
import { listRemembrances } from '../../memorials/remembrances';
import type { WebPage } from '../layout';
import type { Voice } from '../voice';
import { dock, gallery, headline, portrait, prose, quote, section } from './parts';
import { inMemory, lifeDatesOf, namelessOf, placeOf, timesOf } from './wording';

const MOST_REMEMBRANCES = 4;

function candlesLit(candles: number, { say, number }: Voice): string {
  if (candles === 0) return say('Be the first to light a candle', 'Mauna kang magsindi ng kandila');
  return say(
    `${number(candles)} ${candles === 1 ? 'candle' : 'candles'} lit`,
    `${number(candles)} kandila ang nasindihan`,
  );
}

function shrine(memorial: FullMemorial, voice: Voice): Markup {
  const { dog } = memorial;
  const [known, passed] = lifeDatesOf(memorial, voice);
  return html`<div class="shrine">
    ${portrait(dog, voice)}
    <p class="overline">${inMemory(voice)}</p>
    ${headline(dog.name ?? namelessOf(dog, voice))}
    <p>${placeOf(dog)}</p>
    <p class="dates"><span>${known}</span> <span>${passed}</span></p>
    <p class="candle">${candlesLit(memorial.candles, voice)}</p>
  </div>`;
}

function fedBy({ life, feeders }: FullMemorial, voice: Voice): string {
  const [times, people] = [timesOf(life.feedings, voice), voice.number(feeders)];
  return voice.say(
    `Fed ${times} by ${feeders > 1 ? `${people} neighbours` : 'a neighbour'}`,
    `Pinakain nang ${times} ng ${feeders > 1 ? people : 'isang'} kapitbahay`,
  );
}

function lifeStory(memorial: FullMemorial, voice: Voice): Markup {
  const { say, date } = voice;
  const { dog, life, naming, firstTagged, passedOn } = memorial;
  const place = placeOf(firstTagged);
  const vetVisits = timesOf(life.vetVisits, voice);
  const moment = (what: string, at?: string, note: string | null = null): Markup =>
    html`<li>
      <i></i>
      <div><b>${what}</b> ${at && html`<small>${date(at)}</small>`}${prose(note)}</div>
    </li>`;

  const moments = [
    dog.kind === 'stray'
      ? moment(
          say(`First tagged in ${place}`, `Unang na-tag sa ${place}`),
          firstTagged.at,
          memorial.firstNote,
        )
      : moment(say(`Went missing in ${place}`, `Nawala sa ${place}`), firstTagged.at),
    dog.foundAt && moment(say('Came home', 'Nakauwi'), dog.foundAt),
    naming &&
      moment(
        say(`Named ${dog.name} by the neighbours`, `Pinangalanang ${dog.name} ng mga kapitbahay`),
        naming.at,
      ),
    life.feedings > 0 && moment(fedBy(memorial, voice)),
    life.vetVisits > 0 &&
      moment(say(`Taken to the vet ${vetVisits}`, `Dinala sa vet nang ${vetVisits}`)),
    passedOn
      ? moment(say('Passed away', 'Pumanaw'), passedOn)
      : moment(
          say('The neighbours said goodbye', 'Nagpaalam ang mga kapitbahay'),
          memorial.createdAt,
        ),
  ];
  return html`<ol class="card trail">
    ${moments}
  </ol>`;
}

export async function keepsakePage(
  ctx: Context,
  dog: Profile,
  memorial: FullMemorial,
  voice: Voice,
): Promise<WebPage> {
  const { say, date } = voice;
  const { story, storyBy } = memorial;
  const { items } = await listRemembrances(ctx, null, dog.id);
  const teller = storyBy && html`<small>${say('Told by', 'Nagkuwento:')} ${storyBy}</small>`;

  const details = [
    story &&
      section(
        say('Their story', 'Ang kuwento niya'),
        html`<div class="story">${prose(story)}${teller}</div>`,
      ),
    section(
      say('A life among neighbours', 'Buhay sa piling ng kapitbahay'),
      lifeStory(memorial, voice),
    ),
    gallery(say('In pictures', 'Sa mga litrato'), dog, voice),
    section(
      say('Remembrances', 'Mga mensahe'),
      items.slice(0, MOST_REMEMBRANCES).map(({ text, by, at }) => quote(text, by, date(at))),
    ),
  ];
  const candle = dock(dog, voice, { screen: '/memorial', icon: 'flame', tone: 'accent' });
  return {
    title: dog.name
      ? say(`Remembering ${dog.name}`, `Inaalala namin si ${dog.name}`)
      : say(
          `Remembering an aspin of ${dog.barangay}`,
          `Inaalala namin ang isang aspin ng ${dog.barangay}`,
        ),
    description: story ?? lifeDatesOf(memorial, voice).join('. '),
    style: 'keepsake',
    body: html`${shrine(memorial, voice)}
      <div class="details">${details}</div>
      ${candle}`,
  };
}
