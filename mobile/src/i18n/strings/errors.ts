import type { Strings } from '@/i18n/pairs';

export const errors = {
  unreachable: [
    'This needs a connection. Try again when you’re online.',
    'Kailangan nito ng koneksyon. Subukan ulit kapag online ka na.',
  ],
  unauthorized: [
    'Your sign-in has ended. Press Start to go on.',
    'Natapos na ang sign-in mo. Pindutin ang Tara na para magpatuloy.',
  ],
  forbidden: ['You’re not allowed to do that.', 'Hindi mo ito puwedeng gawin.'],
  signInRequired: ['Sign in to do that.', 'Mag-sign in muna para magawa ito.'],
  banned: [
    'A moderator has stopped this account from posting.',
    'Pinatigil ng moderator ang pag-post ng account na ito.',
  ],
  ownerOnly: [
    'Only the person who posted this dog can do that.',
    'Ang nag-post lang sa kanya ang puwedeng gumawa nito.',
  ],
  authorOnly: ['Only its author can change this.', 'Ang sumulat lang ang puwedeng magbago nito.'],
  notFound: ['This is no longer available.', 'Hindi na ito available.'],
  idTaken: ['This was already sent.', 'Naipadala na ito.'],
  tooLarge: ['That is too large to send.', 'Masyadong malaki para maipadala.'],
  photoTooLarge: ['The photo is larger than 2 MB.', 'Lampas sa 2 MB ang litrato.'],
  invalid: ['Something in this isn’t valid: {{detail}}', 'May hindi tama rito: {{detail}}'],
  photoUnknown: ['The photo has to be uploaded again.', 'Kailangang i-upload ulit ang litrato.'],
  photoUnreadable: [
    'That photo can’t be read. Choose another.',
    'Hindi mabasa ang litrato. Pumili ng iba.',
  ],
  photoTooManyPixels: ['The photo is wider than 1600 pixels.', 'Lampas sa 1600 pixel ang litrato.'],
  outsidePhilippines: ['The pin must be in the Philippines.', 'Dapat nasa Pilipinas ang pin.'],
  barangayRequired: ['Choose the barangay.', 'Piliin ang barangay.'],
  barangayUnknown: ['That barangay isn’t on our list.', 'Wala sa listahan ang barangay na iyon.'],
  nameNotAllowed: [
    'That name isn’t allowed. Choose a kinder one.',
    'Bawal ang pangalang iyon. Pumili ng mas maayos.',
  ],
  nameLocked: [
    'The neighbours chose this name, so it can’t change.',
    'Mga kapitbahay ang pumili ng pangalan niya, kaya hindi na mababago.',
  ],
  dogDeceased: [
    'This dog has passed away. You can leave a remembrance in Alaala.',
    'Pumanaw na siya. Puwede kang mag-iwan ng mensahe sa Alaala.',
  ],
  dateInFuture: [
    'The date can’t be in the future.',
    'Hindi puwedeng petsa na hindi pa dumarating.',
  ],
  alreadyMissing: ['This pet already has an open report.', 'May bukas na report na para sa kanya.'],
  alreadyFound: ['Good news: this pet is already home.', 'Magandang balita: nakauwi na siya.'],
  signInFailed: [
    'That link or code is wrong, used or expired.',
    'Mali, nagamit na o expired ang link o code.',
  ],
  pollClosed: ['This poll has closed.', 'Sarado na ang botohan.'],
  pollFull: [
    'This poll already has five names. Vote for one of them.',
    'Lima na ang pangalan sa botohan. Bumoto sa isa sa mga iyon.',
  ],
  alreadySuggested: ['You’ve already suggested a name.', 'Nakapagmungkahi ka na ng pangalan.'],
  alreadyVoted: ['You’ve already voted.', 'Nakaboto ka na.'],
  tooManyRequests: [
    'That’s a lot at once. Wait a moment and try again.',
    'Sunod-sunod masyado. Maghintay sandali at subukan ulit.',
  ],
  tooManyMails: [
    'We’ve sent several mails to that address. Use the newest, or try later.',
    'Ilang e-mail na ang naipadala roon. Gamitin ang pinakabago, o subukan mamaya.',
  ],
  dailyTagLimit: [
    'Without an account you can tag 5 dogs a day. This one goes out tomorrow, or as soon as you sign in.',
    'Hanggang 5 aso bawat araw kapag walang account. Maipapadala ang tag bukas, o pagka-sign in mo.',
  ],
  serverError: [
    'Something went wrong on our side. Try again.',
    'Nagkaproblema sa amin. Subukan ulit.',
  ],
  unavailable: [
    'Kapitaso is busy right now. Try again shortly.',
    'Abala ang Kapitaso ngayon. Subukan ulit mamaya.',
  ],
  storageFull: [
    'Our server has no room for photos right now. Try again later.',
    'Puno ang server para sa mga litrato ngayon. Subukan ulit mamaya.',
  ],
  unexpected: ['That didn’t work. Try again.', 'Hindi gumana. Subukan ulit.'],
} as const satisfies Strings;
