import { access, constants, mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { RENDITION_NAMES, RENDITIONS, type Rendition, type Renditions } from './renditions';

export interface PhotoStore {
  /** Keeps every rendition or none. */
  write(key: string, renditions: Renditions): Promise<void>;
  read(key: string, rendition: Rendition): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
}

const UNFINISHED = '.part';

/** A file's new name outlasts a power cut only once its folder is flushed, which Windows cannot do. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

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
        const shelf = dirname(pathOf(key, 'full'));
        await mkdir(shelf, { recursive: true });
        for (const rendition of RENDITION_NAMES) {
          const path = pathOf(key, rendition);
          await writeFile(path + UNFINISHED, renditions[rendition], { flush: true });
          await rename(path + UNFINISHED, path);
        }
        await flushFolder(shelf);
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
