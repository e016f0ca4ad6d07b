import type { Strings } from '@/i18n/pairs';

export const outbox = {
  title: ['Waiting to send', 'Ipapadala pa'],
  waiting_one: ['{{count}} post waiting to send', '{{count}} post ang ipapadala pa'],
  waiting_other: ['{{count}} posts waiting to send', '{{count}} post ang ipapadala pa'],
  offlineWaiting_one: [
    'You’re offline. {{count}} post will send later.',
    'Offline ka. {{count}} post ang ipapadala mamaya.',
  ],
  offlineWaiting_other: [
    'You’re offline. {{count}} posts will send later.',
    'Offline ka. {{count}} post ang ipapadala mamaya.',
  ],
  attention_one: [
    '{{count}} post needs your attention',
    '{{count}} post ang kailangan mong tingnan',
  ],
  attention_other: [
    '{{count}} posts need your attention',
    '{{count}} post ang kailangan mong tingnan',
  ],
  savedOffline: [
    'Saved. It will send when you’re back online.',
    'Naka-save na. Ipapadala pagbalik ng signal.',
  ],
  refusedTitle: ['This wasn’t posted', 'Hindi ito na-post'],
  refusedSection: ['Not accepted', 'Hindi tinanggap'],
  waitingSection: ['Waiting', 'Naghihintay'],
  empty: ['Everything is sent', 'Naipadala na lahat'],
  emptyBody: [
    'Whatever you post without a signal waits here, safe, until it can go.',
    'Dito ligtas na naghihintay ang mga post mo habang walang signal.',
  ],
  sendNow: ['Send now', 'Ipadala na'],
  copy: ['Copy text', 'Kopyahin'],
  copied: ['Text copied', 'Nakopya na'],
  discard: ['Discard', 'Itapon'],
  discardTitle: ['Discard this post?', 'Itapon ang post na ito?'],
  discardBody: [
    'It hasn’t been sent, and can’t be brought back.',
    'Hindi pa ito naipapadala, at hindi na maibabalik.',
  ],
  replacePhoto: ['Replace photo', 'Palitan ang litrato'],
  editAgain: ['Edit and resend', 'I-edit at ipadala ulit'],
  signIn: ['Sign in', 'Mag-sign in'],
  kinds: {
    stray: ['New tag', 'Bagong tag'],
    missingPet: ['Missing-pet report', 'Report ng nawawalang alaga'],
    remembrance: ['Remembrance', 'Mensahe ng pag-alaala'],
    report: ['Report', 'Report'],
    retraction: ['Deleting an entry', 'Pagbura ng tala'],
    withdrawal: ['Withdrawing a report', 'Pagbawi ng report'],
  },
} as const satisfies Strings;
