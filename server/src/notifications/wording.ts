import type { Language } from '@kapitaso/contract/vocabulary';

export type CheckInType = 'feeding' | 'vetVisit' | 'sighting';

/** What an alert tells. `name` is the dog's, where it has one. */
export type News = { name: string | null } & (
  | { kind: 'sighting' | 'safeWithFinder'; barangay: string; at: Date }
  | { kind: 'lookAlike'; barangay: string }
  | { kind: 'checkIn'; type: CheckInType }
  | { kind: 'named' | 'found' | 'deceased' | 'hidden' }
);

export interface AlertText {
  title: string;
  body: string;
}

const TIME_STYLE: Intl.DateTimeFormatOptions = {
  timeZone: 'Asia/Manila',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

function manilaTime(at: Date, language: Language): string {
  return at.toLocaleString(`${language}-PH`, TIME_STYLE).replace(/\s/g, ' ');
}

const text = (title: string, body: string): AlertText => ({ title, body });

function inEnglish(news: News): AlertText {
  const name = news.name ?? 'an unnamed dog';
  const subject = news.name ?? 'An unnamed dog';
  switch (news.kind) {
    case 'sighting':
      return text(
        `Someone saw ${name}`,
        `New sighting of ${name}, ${news.barangay}, ${manilaTime(news.at, 'en')}`,
      );
    case 'safeWithFinder':
      return text(
        `Someone says ${name} is safe with them`,
        `${subject} may be safe with a finder in ${news.barangay}, ${manilaTime(news.at, 'en')}. Only you can see their note. Never pay to get a pet back.`,
      );
    case 'lookAlike':
      return text(
        `Could this be ${name}?`,
        `A stray that looks like ${name} was just tagged in ${news.barangay}.`,
      );
    case 'checkIn': {
      const deeds = {
        feeding: `fed ${name}`,
        vetVisit: `took ${name} to the vet`,
        sighting: `saw ${name}`,
      };
      return text(`News of ${name}`, `A neighbour ${deeds[news.type]}.`);
    }
    case 'named':
      return text(`Meet ${name}!`, `The neighbours have voted, and the name ${name} won.`);
    case 'found':
      return text(`${subject} is home!`, `${subject} has been found. Thank you for looking out.`);
    case 'deceased':
      return text(
        `${subject} has passed away`,
        `Light a candle for ${name}, or leave a remembrance in Alaala.`,
      );
    case 'hidden':
      return text(
        'A dog you posted was hidden',
        `The profile of ${name} was reported, and is hidden unless a moderator restores it.`,
      );
  }
}

function inFilipino(news: News): AlertText {
  const unnamed = 'asong wala pang pangalan';
  const si = news.name ? `si ${news.name}` : `ang ${unnamed}`;
  const ni = news.name ? `ni ${news.name}` : `ng ${unnamed}`;
  const kay = news.name ? `kay ${news.name}` : `sa ${unnamed}`;
  switch (news.kind) {
    case 'sighting':
      return text(
        `May nakakita ${kay}`,
        `May bagong nakakita ${kay}, ${news.barangay}, ${manilaTime(news.at, 'fil')}`,
      );
    case 'safeWithFinder':
      return text(
        `May nagsabing ligtas sa kanila ${si}`,
        `Baka ligtas na ${si} sa nakakita sa kanya sa ${news.barangay}, ${manilaTime(news.at, 'fil')}. Ikaw lang ang makakakita ng note nila. Huwag magbayad para maibalik ang alaga.`,
      );
    case 'lookAlike':
      return text(
        `Siya kaya ${si}?`,
        `May bagong na-tag na aspin na kamukha ${ni} sa ${news.barangay}.`,
      );
    case 'checkIn': {
      const deeds = { feeding: 'Pinakain', vetVisit: 'Dinala sa vet', sighting: 'Nakita' };
      return text(`Balita tungkol ${kay}`, `${deeds[news.type]} ng isang kapitbahay ${si}.`);
    }
    case 'named':
      return text(`Siya na ${si}!`, `Tapos na ang botohan. ${news.name} ang nanalong pangalan.`);
    case 'found':
      return text(`Nakauwi na ${si}!`, `Nahanap na ${si}. Salamat sa pagtulong.`);
    case 'deceased':
      return text(
        `Pumanaw na ${si}`,
        `Magsindi ng kandila para ${kay}, o mag-iwan ng mensahe sa Alaala.`,
      );
    case 'hidden':
      return text(
        'Itinago ang asong na-post mo',
        `Na-report ang profile ${ni}. Nakatago muna, maliban kung ibalik ng moderator.`,
      );
  }
}

export function wordAlert(news: News): Record<Language, AlertText> {
  return { en: inEnglish(news), fil: inFilipino(news) };
}
