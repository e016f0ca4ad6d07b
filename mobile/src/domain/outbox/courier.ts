import { firstInLine, photosToUpload, swapPhotos, type OutboxItem } from './items';
import { judgeFailure, type Verdict } from './verdict';

interface CourierWorld {
  items: () => OutboxItem[];
  record: (item: OutboxItem, verdict: Verdict) => void;
  upload: (photo: string) => Promise<string>;
  deliver: (item: OutboxItem) => Promise<void>;
  now: () => number;
}

interface Courier {
  /** Sends all that is due, and resolves once nothing is due or under way. */
  sendDue: () => Promise<void>;
}

/** Items go one at a time to spare a thin connection, but a slow one is overtaken after this. */
const HEAD_START_MS = 3000;

export function createCourier(world: CourierWorld): Courier {
  const underWay = new Map<string, Promise<void>>();

  async function send(item: OutboxItem): Promise<Verdict> {
    let { uploaded } = item;
    const isDiscarded = (): boolean => !world.items().some(({ id }) => id === item.id);
    for (const photo of photosToUpload(item)) {
      if (isDiscarded()) break;
      try {
        uploaded = { ...uploaded, [photo]: await world.upload(photo) };
      } catch (error) {
        return judgeFailure(item, error, world.now(), photo);
      }
      world.record(item, { outcome: 'waiting', progress: { uploaded } });
    }
    if (isDiscarded()) return { outcome: 'waiting', progress: {} };
    try {
      await world.deliver(swapPhotos(item, uploaded));
      return { outcome: 'sent' };
    } catch (error) {
      return judgeFailure(item, error, world.now());
    }
  }

  function nextDue(): OutboxItem | undefined {
    return firstInLine(world.items()).find(
      ({ dogId, dueAt }) => !underWay.has(dogId) && dueAt !== null && dueAt <= world.now(),
    );
  }

  function giveHeadStart(item: OutboxItem): Promise<void> {
    return new Promise((moveOn) => {
      const timer = setTimeout(moveOn, HEAD_START_MS);
      const sending = send(item).then((verdict) => {
        clearTimeout(timer);
        underWay.delete(item.dogId);
        world.record(item, verdict);
        moveOn();
      });
      underWay.set(item.dogId, sending);
    });
  }

  async function sendDue(): Promise<void> {
    for (let item = nextDue(); item || underWay.size > 0; item = nextDue()) {
      await (item ? giveHeadStart(item) : Promise.race(underWay.values()));
    }
  }

  return { sendDue };
}
