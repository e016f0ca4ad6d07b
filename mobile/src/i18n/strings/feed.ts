import type { Strings } from '@/i18n/pairs';

export const feed = {
  filter: ['Show dogs from', 'Ipakita ang mga aso mula sa'],
  filters: {
    all: ['All', 'Lahat'],
    barangay: ['My barangay', 'Barangay ko'],
    followed: ['Followed', 'Fina-follow'],
  },
  empty: ['No dogs tagged near you yet', 'Wala pang naka-tag na aso malapit sa iyo'],
  emptyBody: [
    'Know a dog on your street? A photo and a pin is all it takes.',
    'May kilala kang aso sa kalye ninyo? Litrato at pin lang ang kailangan.',
  ],
  emptyFollowed: ['You’re not following any dogs yet', 'Wala ka pang fina-follow'],
  emptyFollowedBody: [
    'Follow a dog from their profile to hear when a neighbour checks in.',
    'I-follow ang aso sa profile niya para malaman kapag may kumumusta.',
  ],
  tagFirst: ['Tag the first one', 'I-tag ang una'],
  seeAll: ['See all dogs', 'Tingnan ang lahat'],
  chooseHome: ['Which is your barangay?', 'Alin ang barangay mo?'],
  changeHome: ['Change my barangay', 'Palitan ang barangay ko'],
  newActivity: ['New activity', 'May bago'],
} as const satisfies Strings;
