import type { Context } from '../context';

/**
 * Work that falls due. It is found in the database by the Clock's time and claimed there, so any
 * number of processes can run a job, and one that dies loses nothing.
 */
export interface Job {
  everyMs: number;
  /** Does one batch, and resolves to whether more may be waiting. */
  run(ctx: Context): Promise<boolean>;
}

export interface JobRunner<Name extends string> {
  start(): void;
  nudge(name: Name): void;
  /** Runs every job in turn until it has nothing left that is due. */
  runDue(): Promise<void>;
  /** Waits for the batches under way. */
  stop(): Promise<void>;
}

export function createJobRunner<Name extends string>(
  jobs: Record<Name, Job>,
  ctx: Context,
): JobRunner<Name> {
  const names = Object.keys(jobs) as Name[];
  const lastTurn = new Map<Name, Promise<void>>();
  const waiting = new Set<Name>();
  let timers: NodeJS.Timeout[] = [];
  let stopped = false;

  async function drain(name: Name): Promise<void> {
    waiting.delete(name);
    try {
      for (let more = true; more && !stopped;) more = await jobs[name].run(ctx);
    } catch (error) {
      ctx.log.error({ err: error, job: name }, 'A job failed, and will run again');
    }
  }

  /** One turn of a job runs at a time, and at most one more waits behind it. */
  async function takeTurn(name: Name): Promise<void> {
    if (!waiting.has(name)) {
      waiting.add(name);
      lastTurn.set(
        name,
        Promise.resolve(lastTurn.get(name)).then(() => drain(name)),
      );
    }
    await lastTurn.get(name);
  }

  return {
    start() {
      timers = names.map((name) => setInterval(takeTurn, jobs[name].everyMs, name));
    },
    nudge: (name) => void takeTurn(name),
    async runDue() {
      for (const name of names) await takeTurn(name);
    },
    async stop() {
      stopped = true;
      timers.forEach(clearInterval);
      await Promise.all(lastTurn.values());
    },
  };
}
