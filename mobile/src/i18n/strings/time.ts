import type { Strings } from '@/i18n/pairs';

export const time = {
  justNow: ['just now', 'ngayon lang'],
  minutesAgo: ['{{amount}} min ago', '{{amount}} min na'],
  hoursAgo: ['{{amount}} h ago', '{{amount}} oras na'],
  daysAgo: ['{{amount}} d ago', '{{amount}} araw na'],
  today: ['Today', 'Ngayon'],
  yesterday: ['Yesterday', 'Kahapon'],
  tomorrow: ['Tomorrow', 'Bukas'],
  months: [
    'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
    'Ene Peb Mar Abr May Hun Hul Ago Set Okt Nob Dis',
  ],
} as const satisfies Strings;
