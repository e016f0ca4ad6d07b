import type { Strings } from '@/i18n/pairs';

export const pets = {
  absentTitle: ['This pet isn’t on this device', 'Wala sa device na ito ang alagang iyan'],
  absentBody: [
    'Pets stay on the device where they were added. This one is on another, or was deleted.',
    'Nasa device lang kung saan idinagdag ang mga alaga. Baka nasa iba siya, o nabura na.',
  ],
  toList: ['Go to My Aspins', 'Pumunta sa Mga Aspin Ko'],
} as const satisfies Strings;
