import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as illustrations from './illustrations';
import { sheet } from './pen';

export async function buildArt(folder: string): Promise<void> {
  for (const [name, layers] of Object.entries(illustrations)) {
    await writeFile(join(folder, `${name}.svg`), sheet(320, 240, ...layers));
  }
}
