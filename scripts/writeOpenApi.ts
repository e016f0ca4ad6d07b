import { writeFile } from 'node:fs/promises';

import { describeApi } from './openapi/describeApi';

await writeFile(new URL('../docs/openapi.json', import.meta.url), await describeApi());
