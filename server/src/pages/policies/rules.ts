import { REPORTERS_TO_HIDE } from '@kapitaso/contract/limits';
import type { ServerInfo } from '@kapitaso/contract/serverInfo';

import type { WebPage } from '../layout';
import type { Voice } from '../voice';
import { article, chapter, points, steps, writeToUs } from './article';

export function rulesPage({ say }: Voice, site: ServerInfo): WebPage {
  const welcome = [
    say(
      'Post dogs that you saw yourself, where you saw them, with your own photos.',
      'I-post ang mga asong ikaw mismo ang nakakita, kung saan mo sila nakita, gamit ang sarili mong litrato.',
    ),
    say(
      'Log only the feedings, vet visits and sightings that happened. A worried owner follows up every one.',
      'Itala lang ang totoong pagpapakain, pagpapa-vet at pagkakita. Pinupuntahan ng nag-aalalang may-ari ang bawat isa.',
    ),
    say(
      'Choose kind names. The winner stays with the dog for good.',
      'Pumili ng maayos na pangalan. Habambuhay niyang dadalhin ang mananalo.',
    ),
    say(
      'Be gentle in Alaala. Somebody loved that dog.',
      'Maging mahinahon sa Alaala. May nagmahal sa asong iyon.',
    ),
  ];
  const forbidden = [
    say(
      'Using Kapitaso to harm, steal, sell or fight a dog.',
      'Paggamit ng Kapitaso para manakit, magnakaw, magbenta o magsabong ng aso.',
    ),
    say(
      'Asking for money, load or a reward, or claiming a pet that isn’t yours.',
      'Panghihingi ng pera, load o pabuya, o pag-angkin ng alagang hindi sa iyo.',
    ),
    say(
      'Threats, harassment, hate, sexual content, or cruelty shown to shock.',
      'Pananakot, panggigipit, pambabastos, malalaswang post, o pagpapakita ng kalupitan para manggulat.',
    ),
    say(
      'Posting somebody’s face, home address or number without their consent.',
      'Pag-post ng mukha, tirahan o number ng iba nang walang pahintulot.',
    ),
    say(
      'Adverts, spam, false reports, or marking a living dog as deceased.',
      'Ads, spam, pekeng report, o pagmamarkang pumanaw sa asong buhay pa.',
    ),
  ];
  const enforcement = [
    say(
      'Tap Report on any profile, note, photo, story or message. Its author is never told who reported it.',
      'Pindutin ang I-report sa kahit anong profile, note, litrato, kuwento o mensahe. Hindi malalaman ng nag-post kung sino ang nag-report.',
    ),
    say(
      'To stop seeing somebody, choose “Hide this person’s posts”.',
      'Para hindi mo na makita ang isang tao, piliin ang “Itago ang mga post ng taong ito”.',
    ),
    say(
      'Moderators read the reports. They can remove a post, hide a profile and ban its author.',
      'Binabasa ng mga moderator ang mga report. Puwede silang mag-alis ng post, magtago ng profile at mag-ban ng nag-post.',
    ),
    say(
      `A stray that ${REPORTERS_TO_HIDE} different people report as an incorrect sighting is hidden at once. A moderator can restore it.`,
      `Agad na natatago ang aspin kapag ${REPORTERS_TO_HIDE} magkakaibang tao ang nag-report ng maling sighting. Maibabalik siya ng moderator.`,
    ),
  ];

  return article(
    say('Community rules', 'Mga patakaran'),
    say(
      'Kapitaso works because neighbours trust each other. By using it you agree to these rules. Abuse is not tolerated.',
      'Gumagana ang Kapitaso dahil may tiwala ang magkakapitbahay. Sa paggamit nito, sumasang-ayon ka sa mga patakarang ito. Bawal ang anumang pang-aabuso.',
    ),
    [
      chapter(
        say('Be a good neighbour', 'Maging mabuting kapitbahay'),
        points('tick', 'good', welcome),
      ),
      chapter(say('Never allowed', 'Mga bawal'), points('cross', 'missing', forbidden)),
      chapter(say('When something is wrong', 'Kapag may mali'), steps(enforcement)),
      chapter(
        say('Getting help', 'Paghingi ng tulong'),
        writeToUs(
          say(
            'Kapitaso is not a rescue service. If a dog or a person is in danger, go to your barangay hall or call 911. For anything else, or to question a moderator’s decision, write to',
            'Hindi rescue service ang Kapitaso. Kung may aso o taong nasa panganib, pumunta sa barangay hall o tumawag sa 911. Para sa iba pa, o kung tutol ka sa pasya ng moderator, sumulat sa',
          ),
          site,
        ),
      ),
    ],
  );
}
