import { act, renderHook } from '@testing-library/react-native';
import { disk, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';

import { photoShelf } from '@/platform/photos/shelf';
import { recoverCameraPhoto, sweepAbandonedPhotos } from '@/services/devicePhotos';
import { awaitPhoto, readDraft, saveDraft } from '@/stores/drafts';

import { usePhotoIntake } from './usePhotoIntake';

const mockExclude = jest.fn();
jest.mock('expo', () => ({
  requireOptionalNativeModule: () => ({ exclude: (uri) => mockExclude(uri) }),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => {
  const picked = async () => ({ assets: [{ uri: 'file:///cache/IMG_1.heic' }] });
  return {
    getCameraPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: picked,
    launchImageLibraryAsync: picked,
    getPendingResultAsync: picked,
  };
});

let editor;

async function take(source) {
  const { result } = renderHook(() => usePhotoIntake(null));
  let photos;
  await act(async () => {
    photos = await result.current.take(source, 4);
  });
  return { ...result.current, photos };
}

beforeEach(() => {
  disk.clear();
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const saveAsync = async ({ compress, format }) => {
    const uri = `file:///cache/${compress}.${format}`;
    disk.set(uri, compress * 4_000_000);
    return { uri };
  };
  editor = {
    crop: jest.fn(() => editor),
    resize: jest.fn(() => editor),
    release() {},
    renderAsync: async () => ({ width: 3000, height: 4000, saveAsync, release() {} }),
  };
  ImageManipulator.manipulate.mockReturnValue(editor);
});

test('a photo becomes a square JPEG within the limits, kept out of the cache and of backups', async () => {
  const { photos } = await take('camera');
  expect(editor.crop).toHaveBeenCalledWith({ originX: 0, originY: 500, width: 3000, height: 3000 });
  expect(editor.resize).toHaveBeenCalledWith({ width: 1600, height: 1600 });
  expect(disk.get(`${Paths.document}/photos/${photos[0]}`)).toBe(2_000_000);
  expect(mockExclude).toHaveBeenCalledWith(`${Paths.document}/photos`);
});

test('a waiting photo still uploads after the documents folder has moved', async () => {
  const [photo] = (await take('gallery')).photos;
  Paths.document = 'file:///moved';
  disk.clear();
  disk.set(`file:///moved/photos/${photo}`, 1);
  expect(await photoShelf.formPart(photo)).toEqual({
    uri: `file:///moved/photos/${photo}`,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test('with the camera denied, only the gallery is offered', async () => {
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await take('camera')).toMatchObject({
    photos: [],
    sources: ['gallery'],
    problem: 'cameraDenied',
  });
});

test('a photo taken while Android ended the app returns to its draft', async () => {
  saveDraft('tag', { note: 'Limping', photoKeys: ['earlier'] });
  awaitPhoto({ draftKey: 'tag', field: 'photoKeys' });
  await recoverCameraPhoto();
  const recovered = await photoShelf.names();
  expect(recovered).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  expect(readDraft('tag')).toEqual({ note: 'Limping', photoKeys: ['earlier', ...recovered] });
});

test('only photos that no store names are swept away', async () => {
  const [kept] = (await take('gallery')).photos;
  await take('gallery');
  saveDraft('tag', { photoKeys: [kept] });
  await sweepAbandonedPhotos();
  expect(await photoShelf.names()).toHaveLength(2);

  const aMonthOn = Date.now() + 30 * 24 * 3_600_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(aMonthOn);
  await sweepAbandonedPhotos();
  clock.mockRestore();
  expect(await photoShelf.names()).toEqual([kept]);
});
