import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { SECOND_MS } from '@kapitaso/contract/limits';

import type { Commission, Outcome } from './painter';

interface Painter {
  /** One at a time. */
  draw(commission: Commission): Promise<Buffer>;
  dismiss(): void;
}

const IDLE_MS = 30 * SECOND_MS;
const LONGEST_DRAWING_MS = 45 * SECOND_MS;
const DRAWINGS_A_PROCESS = 200;

/**
 * Satori and PDFKit hold more memory than the rest of the server, never give it back, and block
 * while they work. So they run in a process that starts with an order and ends when orders stop.
 */
export function hirePainter(nodeArguments: string[]): Painter {
  let hired: { child: ChildProcess; ended: AbortSignal; drawings: number } | undefined;
  let timer: NodeJS.Timeout | undefined;

  function start(): NonNullable<typeof hired> {
    const child = spawn(process.execPath, ['--max-semi-space-size=2', ...nodeArguments], {
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
      serialization: 'advanced',
      // Else glibc keeps a picture's worth of freed memory for each of several threads.
      env: { UV_THREADPOOL_SIZE: '1', MALLOC_MMAP_THRESHOLD_: String(128 * 1024) },
    });
    const end = new AbortController();
    child.on('error', (error) => end.abort(error));
    child.on('exit', (code, signal) =>
      end.abort(new Error(`The painter ended: ${signal ?? code}`)),
    );
    return { child, ended: end.signal, drawings: 0 };
  }

  function dismiss(): void {
    clearTimeout(timer);
    hired?.child.kill('SIGKILL');
    hired = undefined;
  }

  function dismissIn(ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(dismiss, ms).unref();
  }

  return {
    dismiss,
    async draw(commission) {
      if (hired?.ended.aborted || hired?.drawings === DRAWINGS_A_PROCESS) dismiss();
      hired ??= start();
      hired.drawings += 1;
      dismissIn(LONGEST_DRAWING_MS);
      hired.child.send(commission);

      const [outcome] = (await once(hired.child, 'message', { signal: hired.ended })) as [Outcome];
      dismissIn(IDLE_MS);
      if ('error' in outcome) throw outcome.error;
      return outcome.picture;
    },
  };
}
