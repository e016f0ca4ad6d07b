import type { ServerInfo } from '@kapitaso/contract/serverInfo';

import { button, type WebPage } from '../layout';
import type { Voice } from '../voice';
import { article, chapter, points, steps, writeToUs } from './article';

export function deleteAccountPage({ say }: Voice, site: ServerInfo): WebPage {
  const confirm = say(
    'Choose “Delete account”, and confirm.',
    'Piliin ang “Burahin ang account”, at kumpirmahin.',
  );
  const inTheApp = [
    say(
      'Tap the Account button at the top of the feed. This works even if you never signed in.',
      'Pindutin ang Account sa itaas ng feed. Puwede ito kahit hindi ka nag-sign in.',
    ),
    confirm,
  ];
  const inTheBrowser = [
    say(
      'Open your account in this browser, with the button below.',
      'Buksan ang account mo sa browser na ito, gamit ang button sa ibaba.',
    ),
    say(
      'Sign in with your e-mail address and the code that we send.',
      'Mag-sign in gamit ang e-mail mo at ang code na ipapadala namin.',
    ),
    confirm,
  ];
  const goes = [
    say(
      'Your e-mail address, and your sign-in and push token on every device.',
      'Ang e-mail mo, at ang sign-in at push token mo sa lahat ng device.',
    ),
    say(
      'Your display name, home barangay, follows, votes, alerts and hidden people.',
      'Ang pangalan, barangay, mga follow, boto, alert at itinago mong tao.',
    ),
    say(
      'Your open missing-pet reports are withdrawn, with their photos, sightings, pages and posters.',
      'Babawiin ang mga bukas mong report ng nawawala, kasama ang mga litrato, sighting, page at poster.',
    ),
  ];
  const stays = [
    say(
      'Your tags, notes, photos, feedings, stories and messages, from “a community member”. Delete any notes or messages that you don’t want kept first: you can’t afterwards.',
      'Ang mga tag, note, litrato, pagpapakain, kuwento at mensahe mo, mula sa “isang kapitbahay”. Burahin muna ang mga note o mensaheng ayaw mong maiwan: hindi mo na ito magagawa pagkatapos.',
    ),
    say(
      'The pages of your pets that were found or have passed away, and reports that you sent to moderators, no longer linked to you.',
      'Ang page ng mga alaga mong nakauwi o pumanaw na, at ang mga report mo sa moderator, na hindi na nakaugnay sa iyo.',
    ),
    say(
      'Your own pets and reminders, on your device. They go when you uninstall the app or clear the browser’s data.',
      'Ang sarili mong mga alaga at paalala, sa device mo. Mabubura ang mga ito kapag in-uninstall mo ang app o binura ang data ng browser.',
    ),
  ];

  return article(
    say('Delete your account', 'Burahin ang account mo'),
    say(
      'You can delete your Kapitaso account yourself, with or without the app. It happens at once, and can’t be undone.',
      'Puwede mong burahin ang Kapitaso account mo, may app ka man o wala. Agad itong mabubura, at hindi na mababawi.',
    ),
    [
      chapter(say('In the app', 'Sa app'), steps(inTheApp)),
      chapter(
        say('With nothing installed', 'Kung wala kang app'),
        steps(inTheBrowser),
        button('/app/account', say('Open my account', 'Buksan ang account ko'), 'arrow', 'primary'),
      ),
      chapter(say('What goes', 'Ang mabubura'), points('cross', 'missing', goes)),
      chapter(say('What stays', 'Ang maiiwan'), points('tick', 'good', stays)),
      chapter(
        say('Can’t sign in?', 'Hindi makapag-sign in?'),
        writeToUs(
          say(
            'Write from the address that you signed in with to',
            'Gamit ang e-mail na ipinang-sign in mo, sumulat sa',
          ),
          site,
        ),
      ),
    ],
  );
}
