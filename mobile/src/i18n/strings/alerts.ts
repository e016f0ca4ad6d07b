import type { Strings } from '@/i18n/pairs';

export const alerts = {
  title: ['Alerts', 'Mga alert'],
  bellUnread: ['Alerts, {{unread}} unread', 'Mga alert, {{unread}} ang hindi pa nababasa'],
  new: ['New', 'Bago'],
  open: ['Open', 'Buksan'],
  empty: ['All quiet for now', 'Tahimik pa sa ngayon'],
  emptyBody: [
    'Follow a dog to hear when a neighbour checks in. Sightings of your missing pet arrive here too.',
    'Mag-follow ng aso para malaman kapag may kumumusta sa kanya. Dito rin dumarating ang balita sa nawawala mong alaga.',
  ],
  anonymous: ['Hear from your neighbours', 'Makibalita sa mga kapitbahay'],
  anonymousBody: [
    'Sign in to follow dogs and to hear of every sighting of a missing pet. Poll results come here even without an account.',
    'Mag-sign in para makapag-follow ng aso at malaman kapag may nakakita sa nawawala mong alaga. Darating dito ang resulta ng botohan kahit walang account.',
  ],
  channels: {
    alerts: ['Sightings and news of dogs', 'Balita tungkol sa mga aso'],
    reminders: ['Care reminders', 'Mga paalala sa pag-aalaga'],
  },
  access: {
    title: ['Notifications are off', 'Naka-off ang notifications'],
    insideOnly: [
      'Alerts show only inside Kapitaso.',
      'Sa loob lang ng Kapitaso lalabas ang mga alert.',
    ],
    allowInBrowser: [
      'Allow notifications in the browser’s site settings.',
      'Payagan ang notifications sa site settings ng browser.',
    ],
    allow: ['Allow notifications', 'Payagan ang notifications'],
    openSettings: ['Open Settings', 'Buksan ang Settings'],
  },
} as const satisfies Strings;
