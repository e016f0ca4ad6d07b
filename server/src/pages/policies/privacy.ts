import type { ServerInfo } from '@kapitaso/contract/serverInfo';

import { button, type WebPage } from '../layout';
import type { Voice } from '../voice';
import { article, chapter, points, writeToUs } from './article';

/** Follows the operator's settings, so that the page names nobody who gets nothing. */
function recipients({ say }: Voice, { pushEnabled, mapTileUrl }: ServerInfo): string[] {
  return [
    say(
      'Our mail provider carries your sign-in codes and sighting e-mails.',
      'Dumadaan sa mail provider namin ang mga sign-in code at e-mail tungkol sa nawawala mong alaga.',
    ),
    say(
      'In the phone app, Apple or Google draws the map, and so learns which area is on screen.',
      'Sa phone app, Apple o Google ang gumuguhit ng mapa, kaya alam nila kung anong lugar ang nasa screen.',
    ),
    mapTileUrl !== null &&
      say(
        'In a browser, our street-map provider learns which area is on screen.',
        'Sa browser, alam ng provider namin ng mapa kung anong lugar ang nasa screen.',
      ),
    pushEnabled &&
      say(
        'Alerts reach your phone through Apple or Google.',
        'Dumadaan sa Apple o Google ang mga alert papunta sa phone mo.',
      ),
    say(
      'If the phone app crashes, it may send Google’s Firebase Crashlytics the error, the phone’s model and a random installation number. We attach nothing about you.',
      'Kapag nag-crash ang phone app, maaaring ipadala sa Firebase Crashlytics ng Google ang error, ang modelo ng phone at isang random na installation number. Wala kaming isinasamang tungkol sa iyo.',
    ),
  ].filter((line) => line !== false);
}

export function privacyPage(voice: Voice, site: ServerInfo): WebPage {
  const { say, language } = voice;
  const shown = [
    say(
      'What you post about a dog: photos, notes, stories, messages, their times, and the pin that you confirm.',
      'Ang mga post mo tungkol sa aso: litrato, note, kuwento, mensahe, oras ng mga ito, at ang pin na kinumpirma mo.',
    ),
    say(
      'Your display name, if you choose one. It is never shown on a missing pet.',
      'Ang pangalang ipapakita, kung naglagay ka. Hindi ito lumalabas sa nawawalang alaga.',
    ),
    say(
      'Anybody can share a dog’s page. Sites such as Facebook keep their own copy of its preview.',
      'Puwedeng i-share ng kahit sino ang page ng aso. May sariling kopya ng preview nito ang mga site gaya ng Facebook.',
    ),
  ];
  const neverShown = [
    say(
      'Your e-mail address. On a missing pet, we also hide numbers, e-mail addresses and links that anybody types.',
      'Ang e-mail mo. Sa nawawalang alaga, itinatago rin namin ang mga number, e-mail at link na isinulat ng kahit sino.',
    ),
    say(
      'Your movements. The app reads your location only while you use it, and we store only the pins that you confirm.',
      'Ang mga pinupuntahan mo. Binabasa lang ng app ang lokasyon mo habang gamit mo ito, at mga pin lang na kinumpirma mo ang sine-save namin.',
    ),
    say(
      'The place and camera details inside a photo. We remove them from every upload.',
      'Ang lokasyon at detalye ng camera na nasa loob ng litrato. Inaalis namin ang mga ito sa bawat upload.',
    ),
    say(
      'A “Safe with me” message. Only the owner and the finder see it, and moderators if either reports it.',
      'Ang mensaheng “Nasa akin siya”. May-ari at nakapulot lang ang makakakita, at ang mga moderator kung i-report ito ng isa sa kanila.',
    ),
    say(
      'Your own pets and reminders. They stay on your device, and the app keeps them out of its backups, so they do not move to a new phone. We get only what you put in a missing report.',
      'Ang sarili mong mga alaga at paalala. Nasa device mo lang ang mga ito at hindi isinasama ng app sa backup, kaya hindi malilipat sa bagong phone. Ang ilalagay mo lang sa report ng nawawala ang makakarating sa amin.',
    ),
  ];
  const kept = [
    say(
      'A random account number, your language, home barangay and alert choices.',
      'Isang random na account number, ang wika mo, barangay at mga piniling alert.',
    ),
    say(
      'Your e-mail address if you sign in, and your phone’s push token if you allow alerts.',
      'Ang e-mail mo kung nag-sign in ka, at ang push token ng phone mo kung pinayagan mo ang mga alert.',
    ),
    say(
      'Which posts are yours, and your follows, votes, candles, reports, alerts and hidden people.',
      'Kung alin ang mga post mo, at ang mga follow, boto, kandila, report, alert at itinago mong tao.',
    ),
    say(
      'We keep these until you delete your account. Your IP address is used to stop floods of requests, and Kapitaso does not save it.',
      'Nasa amin ang mga ito hanggang burahin mo ang account mo. Ginagamit ang IP address mo para pigilan ang sobrang dami ng request, at hindi ito sine-save ng Kapitaso.',
    ),
  ];

  return article(
    say('Your privacy', 'Ang privacy mo'),
    say(
      'Kapitaso is about the dogs, not about you. It shows no adverts, follows nobody around and sells nothing.',
      'Tungkol sa mga aso ang Kapitaso, hindi tungkol sa iyo. Walang ads, walang sinusundan, at walang ibinebenta.',
    ),
    [
      chapter(
        say('What everyone can see', 'Ang nakikita ng lahat'),
        points('eye', 'primary', shown),
      ),
      chapter(
        say('What stays private', 'Ang nananatiling pribado'),
        points('shield', 'good', neverShown),
      ),
      chapter(
        say('What we keep to run the app', 'Ang sine-save namin para gumana ang app'),
        points('tick', 'primary', kept),
      ),
      chapter(
        say('Who else is involved', 'Sino pa ang may natatanggap'),
        points('arrow', 'primary', recipients(voice, site)),
      ),
      chapter(
        say('Your choices', 'Ang mga puwede mong gawin'),
        writeToUs(
          say(
            'In the app you can change your details, delete your notes and messages, and delete your account. For a copy of your data, a correction or a complaint, write to',
            'Sa app, puwede mong baguhin ang mga detalye mo, at burahin ang mga note, mensahe at account mo. Para sa kopya ng data mo, pagtatama o reklamo, sumulat sa',
          ),
          site,
        ),
        button(
          `/delete-account?lang=${language}`,
          say('How to delete your account', 'Paano burahin ang account'),
          'arrow',
          'soft',
        ),
      ),
    ],
  );
}
