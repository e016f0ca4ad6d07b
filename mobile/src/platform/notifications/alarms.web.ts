import type { Alarm, AlarmClock } from './alarms';
import { showBanner } from './banners';
import { checkNotificationAccess } from './permission';

/** Short, since a timer stands still while a laptop sleeps, and overflows after 24 days. */
const LONGEST_WAIT_MS = 15_000;

const listeners = new Set<() => void>();
let pending: Alarm[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

async function notify(alarms: Alarm[]): Promise<void> {
  if ((await checkNotificationAccess()) === 'granted') await Promise.all(alarms.map(showBanner));
}

function ringDue(): void {
  const now = new Date();
  const due = pending.filter(({ at }) => at <= now);
  if (due.length === 0) return;
  pending = pending.filter(({ at }) => at > now);
  void notify(due)
    .catch(console.warn)
    .then(() => listeners.forEach((listener) => listener()));
}

function wait(): void {
  clearTimeout(timer);
  if (pending.length === 0) return;
  const delay = Math.min(LONGEST_WAIT_MS, ...pending.map(({ at }) => +at - Date.now()));
  timer = setTimeout(() => {
    ringDue();
    wait();
  }, delay);
}

export const alarmClock: AlarmClock = {
  async set(alarms) {
    // On waking, the app can come back before the timer does.
    ringDue();
    pending = alarms;
    wait();
  },
  onRing(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
