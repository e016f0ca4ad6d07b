import type { Clock } from '@kapitaso/server/clock';

/** Runs with real time, and can be moved ahead of it. */
export class MovableClock implements Clock {
  aheadMs = 0;

  now(): Date {
    return new Date(Date.now() + this.aheadMs);
  }
}
