import type { Strings } from '@/i18n/pairs';

export const reports = {
  title: ['Report', 'I-report'],
  question: {
    profile: ['What is wrong with this profile?', 'Ano ang mali sa profile niya?'],
    activity: ['What is wrong with this entry?', 'Ano ang mali sa post na ito?'],
    message: ['What is wrong with this message?', 'Ano ang mali sa mensaheng ito?'],
    photo: ['What is wrong with this photo?', 'Ano ang mali sa litratong ito?'],
    story: ['What is wrong with this story?', 'Ano ang mali sa kuwentong ito?'],
    alive: ['Have you seen this dog alive?', 'Nakita mo ba siyang buhay?'],
  },
  reasons: {
    incorrectInfo: ['Incorrect info', 'Maling impormasyon'],
    incorrectSighting: ['Incorrect sighting', 'Maling sighting'],
    fraud: ['Fraud', 'Panloloko'],
    abuse: ['Abuse', 'Pang-aabuso'],
  },
  meanings: {
    incorrectInfo: ['A name, photo or detail is wrong.', 'Mali ang pangalan, litrato o detalye.'],
    incorrectSighting: [
      'There is no such dog here. Three of these hide the profile.',
      'Walang ganitong aso rito. Matatago ang profile kapag tatlo na ang nag-report.',
    ],
    fraud: ['A scam, or someone asking for money.', 'Scam, o may nanghihingi ng pera.'],
    abuse: [
      'Cruelty, threats, hate or someone’s private details.',
      'Pananakit, pananakot, pambabastos o pribadong detalye ng iba.',
    ],
  },
  falseSighting: ['The dog was not seen at this place.', 'Hindi siya nakita sa lugar na ito.'],
  noteExample: ['Tell the moderators what you know', 'Sabihin sa mga moderator ang alam mo'],
  aliveNote: ['This dog is alive.', 'Buhay pa siya.'],
  aliveHint: [
    'Add when and where, if you can. A moderator will bring the profile back.',
    'Idagdag kung kailan at saan, kung kaya. Ibabalik ng moderator ang profile niya.',
  ],
  anonymous: ['Nobody is told who reported.', 'Walang makakaalam kung sino ang nag-report.'],
  send: ['Send report', 'Ipadala ang report'],
  thanks: ['Thank you. A moderator will take a look.', 'Salamat. Titingnan ito ng moderator.'],
  postOptions: ['This post', 'Ang post na ito'],
  mute: ['Hide this person’s posts', 'Itago ang mga post ng taong ito'],
  muteHint: [
    'Only for you. You can undo it in Account.',
    'Para sa iyo lang. Mababawi ito sa Account.',
  ],
  muted: ['You won’t see their posts any more.', 'Hindi mo na makikita ang mga post niya.'],
} as const satisfies Strings;
