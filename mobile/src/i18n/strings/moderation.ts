import type { Strings } from '@/i18n/pairs';

export const moderation = {
  title: ['Moderation', 'Moderation'],
  view: ['Show', 'Ipakita'],
  views: {
    open: ['Reported', 'Na-report'],
    hidden: ['Hidden', 'Nakatago'],
    log: ['History', 'History'],
  },
  empty: {
    open: ['No open reports', 'Walang bukas na report'],
    hidden: ['No hidden profiles', 'Walang nakatagong profile'],
    log: ['No actions yet', 'Wala pang aksyon'],
  },
  emptyBody: {
    open: [
      'The neighbourhood is quiet. New reports will show here.',
      'Tahimik ang barangay. Dito lalabas ang mga bagong report.',
    ],
    hidden: [
      'Profiles hidden by a moderator or by three reports can be restored here.',
      'Dito maibabalik ang mga profile na itinago ng moderator o ng tatlong report.',
    ],
    log: [
      'Everything a moderator does is recorded here.',
      'Dito nakatala ang bawat ginagawa ng moderator.',
    ],
  },
  closedTitle: ['For moderators only', 'Para sa mga moderator lang'],
  closedBody: [
    'To flag something, use Report on the dog’s profile.',
    'Para mag-flag, gamitin ang I-report sa profile ng aso.',
  ],
  reports_one: ['1 open report', '{{count}} bukas na report'],
  reports_other: ['{{count}} open reports', '{{count}} bukas na report'],
  posts: {
    activity: ['Reported entry', 'Na-report na post'],
    message: ['Reported message', 'Na-report na mensahe'],
    photo: ['Reported photo', 'Na-report na litrato'],
    story: ['Reported story', 'Na-report na kuwento'],
  },
  actions: {
    hide: ['Hide', 'Itago'],
    restore: ['Restore', 'Ibalik'],
    dismiss: ['Dismiss', 'I-dismiss'],
    remove: ['Remove post', 'Alisin ang post'],
    ban: ['Ban author', 'I-ban ang nag-post'],
  },
  done: {
    hide: ['Profile hidden', 'Itinago ang profile'],
    restore: ['Profile restored', 'Ibinalik ang profile'],
    dismiss: ['Reports dismissed', 'Na-dismiss ang mga report'],
    remove: ['Post removed', 'Inalis ang post'],
    ban: ['Post removed, author banned', 'Inalis ang post at na-ban ang nag-post'],
  },
  warnings: {
    remove: [
      'Its text and photos are deleted for good.',
      'Tuluyang mabubura ang text at mga litrato nito.',
    ],
    ban: [
      'The post is deleted for good, and its author can no longer post.',
      'Tuluyang mabubura ang post, at hindi na makakapag-post ang sumulat nito.',
    ],
  },
  aModerator: ['a moderator', 'isang moderator'],
} as const satisfies Strings;
