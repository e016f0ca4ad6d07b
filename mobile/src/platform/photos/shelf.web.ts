import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoShelf } from './shelf';

const store = createStore('kapitaso', 'photos');
const objectUrls = new Map<string, string>();

const bytesAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();
const read = async (name: string): Promise<Blob | null> => (await get<Blob>(name, store)) ?? null;

export const photoShelf: PhotoShelf = {
  sizeOf: async (temporaryUri) => (await bytesAt(temporaryUri)).size,
  keep: async (name, temporaryUri) => set(name, await bytesAt(temporaryUri), store),
  uriOf: async (name) => {
    const photo = objectUrls.has(name) ? null : await read(name);
    if (photo) objectUrls.set(name, URL.createObjectURL(photo));
    return objectUrls.get(name) ?? null;
  },
  formPart: read,
  names: () => keys<string>(store),
  remove: (name) => del(name, store),
};
