import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { ERROR_STATUS } from '@kapitaso/contract/errors';

import { describeApi } from './describeApi';

const published = JSON.parse(await readFile('docs/openapi.json', 'utf8'));

it('docs/openapi.json is what `npm run openapi` would write', async () => {
  expect(published).toEqual(JSON.parse(await describeApi()));
});

it('every route has a summary and an access rule', () => {
  for (const [path, operations] of Object.entries<object>(published.paths)) {
    for (const operation of Object.values(operations)) {
      expect(operation, path).toMatchObject({
        summary: expect.any(String),
        'x-access': expect.any(String),
      });
    }
  }
});

it('docs/api.md lists every error code beside its status', async () => {
  const manual = await readFile('docs/api.md', 'utf8');
  for (const [code, status] of Object.entries(ERROR_STATUS)) {
    expect(manual).toMatch(new RegExp(`^\\| ${status} .*\`${code}\``, 'm'));
  }
});
