import { requireOptionalNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';

/** Where photos stay until the server has them; a private pet's stays for good. */
export interface PhotoShelf {
  sizeOf: (temporaryUri: string) => Promise<number>;
  keep: (name: string, temporaryUri: string) => Promise<void>;
  uriOf: (name: string) => Promise<string | null>;
  /** What FormData takes as a file on this platform; null if the photo is gone. */
  formPart: (name: string) => Promise<Blob | null>;
  names: () => Promise<string[]>;
  remove: (name: string) => Promise<void>;
}

/** From modules/backup-exclusion. Android backs up nothing, and Expo Go has no module of ours. */
const backups = requireOptionalNativeModule<{ exclude: (folderUri: string) => Promise<void> }>(
  'BackupExclusion',
);

// Found anew each time: iOS moves the documents folder when the app is updated.
const folder = (): Directory => new Directory(Paths.document, 'photos');
const fileOf = (name: string): File => new File(folder(), name);

export const photoShelf: PhotoShelf = {
  sizeOf: async (temporaryUri) => new File(temporaryUri).size,
  keep: async (name, temporaryUri) => {
    folder().create({ idempotent: true });
    await backups?.exclude(folder().uri);
    await new File(temporaryUri).move(fileOf(name));
  },
  uriOf: async (name) => fileOf(name).uri,
  formPart: async (name) => {
    const { exists, uri } = fileOf(name);
    // React Native streams a file from its address; the DOM's types know only Blob.
    return exists ? ({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob) : null;
  },
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  remove: async (name) => fileOf(name).delete(),
};
