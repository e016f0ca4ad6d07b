import { expect, test } from '@playwright/test';

import { devTracesIn } from '../support/devTraces';
import { WEB_BUILD } from './support/buildApp';

test('the browser build holds no dev route, test login, demo data or stand-in', async () => {
  expect(await devTracesIn(WEB_BUILD)).toEqual([]);
});
