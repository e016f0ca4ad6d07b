import type { Profile } from '@kapitaso/contract/dogs';
import { DAY_MS, HOUR_MS } from '@kapitaso/contract/limits';

import { describe, type Life, logEntry } from './life';
import type { StrayStory } from './story';
import { type Happening, momentAgo, sometimeThatDay } from './timeline';

const MEALTIMES = [
  [6, 8],
  [17, 19],
] as const;

async function holdPoll({ story, neighbours }: Life<StrayStory>, pollId: string): Promise<void> {
  const undecided = [...neighbours];
  for (const [name, votes] of Object.entries(story.poll ?? {})) {
    const backers = undecided.splice(0, votes);
    await backers[0]?.post(`/polls/${pollId}/options`, { name });
    await Promise.all(backers.map((backer) => backer.post(`/polls/${pollId}/votes`, { name })));
  }
}

/** Everyday feedings, spread over the whole days between the tag and `until`. */
function meals(
  { story, id, began, neighbours, chance }: Life<StrayStory>,
  until: Date,
): Happening[] {
  const regulars = Array.from({ length: 3 + story.meals / 6 }, () => chance.pick(neighbours));
  const first = began.getTime() + DAY_MS;
  const gap = Math.max(until.getTime() - DAY_MS - first, 0) / story.meals;
  return Array.from({ length: story.meals }, (_, meal) => {
    const at = sometimeThatDay(first + gap * (meal + 1), chance.pick(MEALTIMES), chance);
    const feeder = chance.pick(regulars);
    return {
      at,
      backdated: true,
      happen: () => feeder.log({ id }, 'feeding', { at }),
    };
  });
}

export async function strayLife(
  life: Life<StrayStory>,
  tagger = life.chance.pick(life.neighbours),
  until = life.now,
): Promise<Happening[]> {
  const { story, id, began, now, neighbours, chance } = life;
  const { name, poll, temperament, note, conditions, reports = [] } = story;
  const dog = {
    ...(await describe(life, tagger)),
    name: poll ? null : name,
    temperament,
    note,
    conditions,
  };
  const entries = await Promise.all(
    (story.entries ?? []).map((entry) => logEntry(life, chance.pick(neighbours), entry)),
  );

  const tagging: Happening = {
    at: began,
    async happen() {
      const profile: Profile = await tagger.post('/dogs', dog);
      if (profile.poll) await holdPoll(life, profile.poll.id);
    },
  };
  const reporting = neighbours.flatMap((reporter, index): Happening[] => {
    if (!reports[index]) return [];
    const { onLastEntry, ...report } = reports[index];
    const activityId = onLastEntry && entries.at(-1)?.id;
    return [
      {
        at: momentAgo(now, chance.between(1, 20) * HOUR_MS, chance),
        happen: () => reporter.report({ id }, { ...report, activityId }),
      },
    ];
  });
  return [tagging, ...entries, ...meals(life, until), ...reporting];
}
