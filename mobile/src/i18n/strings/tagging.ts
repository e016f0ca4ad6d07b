import type { Strings } from '@/i18n/pairs';

export const tagging = {
  title: ['Tag a dog', 'Mag-tag ng aso'],
  brief: ['Tag', 'I-tag'],
  submit: ['Tag this dog', 'I-tag siya'],
  startOver: ['Start over', 'Magsimula ulit'],
  startOverTitle: ['Discard this draft?', 'Itapon ang draft na ito?'],
  startOverBody: [
    'Its photos, pin and text will be removed.',
    'Mawawala ang mga litrato, pin at isinulat mo.',
  ],
  discard: ['Discard', 'Itapon'],
  photoHint: ['A clear look at the face helps most.', 'Mas maganda kung kita ang mukha niya.'],
  nameHint: [
    'Leave it blank and the neighbours will vote on one.',
    'Iwanang blangko at pagbobotohan ng mga kapitbahay.',
  ],
  nameExample: ['What does the street call them?', 'Ano’ng tawag sa kanya?'],
  noteExample: [
    'Limping, left hind leg. Sleeps behind the bakery.',
    'Pilay ang kaliwang paa. Sa likod ng bakery natutulog.',
  ],
  tagged: ['Tagged. Salamat, neighbour!', 'Na-tag na. Salamat, kapitbahay!'],
  checkMatches_one: ['Check 1 similar dog nearby', 'Silipin ang {{count}} kahawig sa malapit'],
  checkMatches_other: [
    'Check {{count}} similar dogs nearby',
    'Silipin ang {{count}} kahawig sa malapit',
  ],
  nearby: ['Already tagged nearby?', 'Na-tag na ba siya?'],
  nearbyBody: [
    'If it’s one of these, add to their profile. If not, just carry on.',
    'Kung isa siya sa kanila, idagdag sa profile niya. Kung hindi, tuloy lang.',
  ],
  missingNearby: ['Could this be a missing pet?', 'Siya kaya ang nawawalang alaga?'],
  missingNearbyBody: [
    'If so, your photo and pin go to the owner as a sighting.',
    'Kung oo, makakarating sa may-ari ang litrato at pin mo.',
  ],
  sameDog: ['Same dog', 'Siya nga'],
  sameDogAs: ['Same dog: {{name}}', 'Siya nga: {{name}}'],
  sameStray: [
    'Your photos and note go on this profile, and the pin moves to your spot.',
    'Mapupunta sa profile niya ang litrato at note mo, at lilipat ang pin.',
  ],
  sameMissing: [
    'Your photos, note and pin are sent to the owner as a sighting.',
    'Ipapadala sa may-ari ang litrato, note at pin mo.',
  ],
  addToProfile: ['Add to this profile', 'Idagdag sa profile niya'],
  sendSighting: ['Send sighting', 'Ipadala sa may-ari'],
  alsoCalled: ['Also called {{name}}.', 'Tinatawag ding {{name}}.'],
  marksLine: ['Marks: {{marks}}', 'Palatandaan: {{marks}}'],
} as const satisfies Strings;
