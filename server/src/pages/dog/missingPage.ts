import type { Activity } from '@kapitaso/contract/activity';
import type { Profile } from '@kapitaso/contract/dogs';

import { listActivity } from '../../activity/reading';
import type { Context } from '../../context';
import { html, type Markup } from '../../html';
import { icon } from '../icons';
import { button, type WebPage } from '../layout';
import type { Voice } from '../voice';
import {
  chips,
  dock,
  fact,
  gallery,
  headline,
  marks,
  profileFrame,
  prose,
  quote,
  section,
} from './parts';
import { lastSeenOf, placeOf } from './wording';

const MOST_SIGHTINGS = 5;

/** The newest sightings, and under them the owner's own pin, numbered as in the app. */
function trail(pet: Profile, sightings: Activity[], voice: Voice): Markup {
  const { say, time } = voice;
  const stops = pet.trail
    .map((point, index) => ({ ...point, number: index + 1 }))
    .filter(({ number }) => number === 1 || number > pet.trail.length - MOST_SIGHTINGS)
    .reverse()
    .map(({ number, barangay, at, activityId }) => {
      const note = activityId
        ? sightings.find(({ id }) => id === activityId)?.note
        : say('Last seen by the owner', 'Huling nakita ng may-ari');
      return html`<li>
        <i>${number}</i>
        <div><b>${barangay}</b> <small>${time(at)}</small>${prose(note ?? null)}</div>
      </li>`;
    });
  return html`<ol class="card trail" reversed>
      ${stops}
    </ol>
    ${button(`/app/dogs/${pet.id}`, say('See it on the map', 'Tingnan sa mapa'), 'pin', 'soft')}`;
}

function howToHelp(pet: Profile, { say, language }: Voice): Markup {
  const approach = say(
    'Don’t chase: a frightened dog runs further. Take a photo, and tell the owner where.',
    'Huwag siyang habulin: lalong lumalayo ang takot na aso. Kunan ng litrato, at sabihin sa may-ari kung saan.',
  );
  const scams = say(
    'The owner is told at once, and nobody’s contact details are shown. Never send or ask for money.',
    'Malalaman agad ng may-ari, at walang ipinapakitang contact details. Huwag magpadala o humingi ng pera.',
  );
  const poster = `/d/${pet.id}/poster.pdf?lang=${language}`;
  return html`<ul class="card points">
      <li>${icon('eye')}${approach}</li>
      <li>${icon('shield')}${scams}</li>
    </ul>
    ${button(poster, say('Print a poster', 'Mag-print ng poster'), 'print', 'soft')}`;
}

export async function missingPage(ctx: Context, pet: Profile, voice: Voice): Promise<WebPage> {
  const { say, time } = voice;
  const [sightings, updates] = await Promise.all([
    listActivity(ctx, null, pet.id, { type: ['sighting'] }),
    listActivity(ctx, null, pet.id, { type: ['tagNote'] }),
  ]);
  const update = updates.items.find(({ note }) => note);
  const title = say(`${pet.name} is missing`, `Nawawala si ${pet.name}`);
  const lastSeen = say('Last seen', 'Huling nakita');
  const [place, when] = [placeOf(pet), lastSeenOf(pet, voice)];

  const details = [
    headline(title),
    fact('pin', 'missing', lastSeen, place, when),
    update &&
      section(
        say('Update from the owner', 'Update mula sa may-ari'),
        quote(update.note, null, time(update.at)),
      ),
    section(
      say('What to look for', 'Paano siya makikilala'),
      html`${chips(pet, voice)}${prose(pet.description)}${marks(pet, voice)}`,
    ),
    gallery(say('More photos', 'Iba pang litrato'), pet, voice),
    section(say('The trail so far', 'Mga dinaanan niya'), trail(pet, sightings.items, voice)),
    section(say('How to help', 'Paano makakatulong'), howToHelp(pet, voice)),
    dock(pet, voice, { screen: '/sighting', icon: 'eye', tone: 'missing' }),
  ];
  return {
    title,
    description: `${lastSeen}: ${place}, ${when}. ${pet.description}`,
    style: 'dog',
    body: profileFrame(pet, 'missing', voice, html`${details}`),
  };
}
