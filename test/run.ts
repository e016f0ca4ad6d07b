// `npm test`: runs the three suites in turn, and ends with their total.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'kapitaso-reports-'));
const report = join(folder, 'report.json');

const jestCounts = ({ numPassedTests, numFailedTests }) => [numPassedTests, numFailedTests];
const playwrightCounts = ({ stats }) => [stats.expected, stats.unexpected];

const SUITES = [
  [`test:server -- --reporter=default --reporter=json --outputFile="${report}"`, jestCounts],
  [`test:mobile -- --json --outputFile="${report}"`, jestCounts],
  ['test:browser -- --reporter=list,json', playwrightCounts],
];

let passed = 0;
let failed = 0;
for (const [script, counts] of SUITES) {
  rmSync(report, { force: true });
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report };
  const { status } = spawnSync(`npm run ${script}`, { shell: true, stdio: 'inherit', env });
  const [passes, failures] = existsSync(report)
    ? counts(JSON.parse(readFileSync(report, 'utf8')))
    : [0, 0];
  passed += passes;
  // A suite that breaks outside any test still counts as a failure.
  failed += status === 0 ? failures : Math.max(1, failures);
}

rmSync(folder, { recursive: true });
console.log(`\n${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
