import type { Profile } from '@kapitaso/contract/dogs';

import { html } from '../../html';
import { icon } from '../icons';
import type { WebPage } from '../layout';
import type { Voice } from '../voice';
import { dock, fact, figures, headline, profileFrame } from './parts';

export function foundPage(pet: Profile, voice: Voice): WebPage {
  const { say, date } = voice;
  const title = say(`${pet.name} is home!`, `Nakauwi na si ${pet.name}!`);
  const thanks = say(
    'Salamat to every neighbour who kept an eye out.',
    'Salamat sa bawat kapitbahay na nag-abang.',
  );
  const posters = say(
    'Came here from a poster? You can take it down now.',
    'Galing ka ba sa poster? Puwede mo na iyong tanggalin.',
  );
  const barangays = new Set(pet.trail.map(({ barangay }) => barangay)).size;
  const found = date(pet.foundAt ?? pet.lastActivityAt);

  const details = [
    headline(title),
    fact(
      'home',
      'good',
      say('The search is over', 'Tapos na ang paghahanap'),
      say(`Found ${found}`, `Nahanap noong ${found}`),
      thanks,
    ),
    pet.sightings > 0 &&
      figures(
        [
          [pet.sightings, say(pet.sightings === 1 ? 'sighting' : 'sightings', 'beses nakita')],
          [barangays, say(barangays === 1 ? 'barangay' : 'barangays', 'barangay')],
        ],
        voice,
      ),
    html`<ul class="card points">
      <li>${icon('print')}${posters}</li>
    </ul>`,
    dock(pet, voice, { icon: 'arrow', tone: 'good' }),
  ];
  return {
    title,
    description: thanks,
    style: 'dog',
    body: profileFrame(pet, 'good', voice, html`${details}`),
  };
}
