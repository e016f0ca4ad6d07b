import type { Strings } from '@/i18n/pairs';

export const start = {
  start: ['Start', 'Tara na'],
  free: ['Free. No account needed.', 'Libre. Hindi kailangan ng account.'],
  rules: ['By starting you accept the community rules', 'Kapag tumuloy, payag ka sa mga patakaran'],
  slide: ['Page {{number}} of {{total}}', 'Pahina {{number}} sa {{total}}'],
  expired: [
    'You were signed out. Your pets and waiting posts are still here.',
    'Na-sign out ka. Nandito pa rin ang mga alaga at post mong naghihintay.',
  ],
  welcome: {
    title: ['Every dog has a neighbour.', 'Bawat aso, may\u00A0kapitbahay.'],
    first: ['Tag a street dog with a photo and a pin', 'Mag-tag ng aspin gamit ang litrato at pin'],
    second: ['Log feedings and name them together', 'Sama-samang magpakain at magpangalan'],
    third: ['Only the pin you confirm is shared', 'Ang pinili mong pin lang ang makikita'],
  },
  homecoming: {
    title: ['Bring missing pets home.', 'Iuwi ang mga nawawala.'],
    first: ['Your report leads the barangay’s feed', 'Nasa unahan ng feed ang report mo'],
    second: ['Every sighting reaches you at once', 'Malalaman mo agad kapag may nakakita'],
    third: ['Your number is never shown', 'Hindi kailanman ipapakita ang number mo'],
  },
  remembrance: {
    title: ['Remember them always.', 'Hindi natin sila malilimutan.'],
    first: ['Their stories live on in Alaala', 'Buhay ang kuwento nila sa Alaala'],
    second: ['See a life told in every feeding', 'Balikan ang bawat pag-aalaga sa kanila'],
    third: ['Light a candle, leave a message', 'Mag-alay ng kandila at mensahe'],
  },
} as const satisfies Strings;
