import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** Words from the /dev routes, the test logins, the stand-ins and the demo neighbourhood. */
export const DEV_TRACES = [
  '/dev/mail',
  '/dev/login',
  '/dev/clock',
  '/dev/tiles',
  '@kapitaso.test',
  'RecordingMailer',
  'RecordingPushSender',
  'MovableClock',
  'seedDemo',
  'Best in Attendance',
];

/** Which of them the code in these folders holds. */
export async function devTracesIn(...folders: string[]) {
  let code = '';
  for (const folder of folders) {
    for (const file of await readdir(folder, { recursive: true })) {
      if (/(?<!devTraces)\.(ts|js|map|json|html|css)$/.test(file))
        code += await readFile(join(folder, file));
    }
  }
  if (!code) throw new Error(`There is no code in ${folders}.`);
  return DEV_TRACES.filter((trace) => code.includes(trace));
}
