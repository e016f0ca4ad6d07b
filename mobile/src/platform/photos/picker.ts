import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

export type PhotoSource = 'camera' | 'gallery';

const SQUARE: ImagePickerOptions = { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] };

const urisOf = ({ assets }: ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? [];

export async function isCameraBlocked(): Promise<boolean> {
  const { granted, canAskAgain } = await getCameraPermissionsAsync();
  return !granted && !canAskAgain;
}

/** The temporary addresses of what the user chose: none if they backed out. */
export async function choosePhotos(
  source: PhotoSource,
  room: number,
): Promise<string[] | 'cameraDenied'> {
  if (source === 'gallery') {
    // Choosing several turns the system's cropper off; those are cut to their centre later.
    const several: ImagePickerOptions = {
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: room,
    };
    return urisOf(await launchImageLibraryAsync(room > 1 ? several : SQUARE));
  }
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? urisOf(await launchCameraAsync(SQUARE)) : 'cameraDenied';
}

/** What the camera took if Android ended the app while it was open. */
export async function photosFromBeforeRestart(): Promise<string[]> {
  const result = Platform.OS === 'android' ? await getPendingResultAsync() : null;
  return result && 'assets' in result ? urisOf(result) : [];
}
