import { DAY_MS, HOUR_MS } from '@kapitaso/contract/limits';
import { manilaDate } from '@kapitaso/contract/manila';

import type { Life } from './life';
import { neighbourCalled } from './people';
import type { MemorialStory } from './story';
import { strayLife } from './strayLife';
import { type Happening, momentAgo } from './timeline';

function sinceThisDayLastYear(now: Date): number {
  const today = new Date(manilaDate(now));
  return today.getTime() - today.setUTCFullYear(today.getUTCFullYear() - 1);
}

export async function rememberedLife(life: Life<MemorialStory>): Promise<Happening[]> {
  const { story, id, now, neighbours, chance } = life;
  const tagger = chance.pick(neighbours);
  const passed = momentAgo(
    now,
    story.passed === 'aYearAgoToday' ? sinceThisDayLastYear(now) : story.passed,
    chance,
  );

  /** Visits start on the day after the death and end within the last hours. */
  const visit = (index: number, visits: number): Date => {
    const [first, last] = [passed.getTime() + DAY_MS, now.getTime() - HOUR_MS];
    return new Date(first + (last - first) * (index / Math.max(visits - 1, 1)) ** 3);
  };

  const farewell: Happening = {
    at: passed,
    happen: () =>
      tagger.reportDeath(life, { story: story.story.join('\n\n'), passedOn: manilaDate(passed) }),
  };
  const remembrances = story.remembrances.map(([by, text], index, all): Happening => {
    const mourner = neighbourCalled(neighbours, by);
    return {
      at: visit(index, all.length),
      happen: () => mourner.add(life, 'memorial/messages', { text }),
    };
  });
  // A person lights one candle a day, so a large count takes several vigils.
  const vigilCount = Math.ceil(story.candles / neighbours.length);
  const vigils = Array.from({ length: vigilCount }, (_, index): Happening => {
    const mourners = neighbours.slice(0, story.candles - index * neighbours.length);
    return {
      at: visit(index, vigilCount),
      happen: () =>
        Promise.all(mourners.map((mourner) => mourner.post(`/dogs/${id}/memorial/candles`))),
    };
  });
  return [...(await strayLife(life, tagger, passed)), farewell, ...remembrances, ...vigils];
}
