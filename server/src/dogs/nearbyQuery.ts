import { bboxAround, type Point } from '@kapitaso/contract/geo';
import type { CoatColour } from '@kapitaso/contract/vocabulary';

import { allAsJson, sql, when, type Db } from '../db/database';
import { boxOf, pointOf } from '../db/geometry';
import { CARD_COLUMNS, type CardRow } from './card';

const AMONG = {
  strays: sql`status = 'active'`,
  missingPets: sql`status = 'missing'`,
  all: sql`status in ('active', 'missing')`,
};

export interface NearbySearch {
  around: Point;
  radiusM: number;
  among: keyof typeof AMONG;
  colours: CoatColour[];
  /** Whether a dog also matches when either side has no colour. */
  orColourless: boolean;
}

/** The nearest matches in the square around the circle, by degrees, which only roughly are metres. */
export function selectDogsAround(db: Db, search: NearbySearch): Promise<CardRow[]> {
  const { around, colours } = search;
  return allAsJson(
    db,
    sql`
    select ${CARD_COLUMNS} from (
      select * from dogs
      where ${AMONG[search.among]} and point(lng, lat) <@ ${boxOf(bboxAround(around, search.radiusM))}
        and (
          colours && ${colours}
          ${when(search.orColourless, () => sql`or colours = '{}' or ${colours.length === 0}`)}
        )
      order by point(lng, lat) <-> ${pointOf(around)} limit 30
    ) d`,
  );
}
