import { access, constants, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { RENDITION_NAMES, RENDITIONS, type Rendition, type Renditions } from './renditions';

export interface PhotoStore {
  /** Keeps every rendition or none. */
  write(key: string, renditions: Renditions): Promise<void>;
  read(key: string, rendition: Rendition): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
}

const UNFINISHED = '.part';

export async function openDiskPhotoStore(folder: string): Promise<PhotoStore> {
  await mkdir(folder, { recursive: true });
  await access(folder, constants.W_OK);

  const pathOf = (key: string, rendition: Rendition): string =>
    join(folder, key.slice(0, 3), `${key}.${rendition}.${RENDITIONS[rendition].format}`);

  async function remove(key: string): Promise<void> {
    const paths = RENDITION_NAMES.map((rendition) => pathOf(key, rendition));
    const files = paths.flatMap((path) => [path, path + UNFINISHED]);
    await Promise.all(files.map((file) => rm(file, { force: true })));
  }

  return {
    remove,
    async write(key, renditions) {
      try {
        await mkdir(dirname(pathOf(key, 'full')), { recursive: true });
        for (const rendition of RENDITION_NAMES) {
          const path = pathOf(key, rendition);
          await writeFile(path + UNFINISHED, renditions[rendition], { flush: true });
          await rename(path + UNFINISHED, path);
        }
      } catch (error) {
        await remove(key);
        throw error;
      }
    },
    read: (key, rendition) =>
      readFile(pathOf(key, rendition)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
  };
}
