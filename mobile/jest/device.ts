// A phone whose GPS, camera and gallery all say yes, and which has a map. Import it before the app.
import { View } from 'react-native';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', extra: { hasAndroidMapsKey: true } } },
}));

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 10.33102, longitude: 123.89841 } }),
}));

jest.mock('expo-image-picker', () => {
  const allowed = async () => ({ granted: true });
  const picked = async () => ({ assets: [{ uri: 'file:///cache/IMG_1.heic' }] });
  return {
    getCameraPermissionsAsync: allowed,
    requestCameraPermissionsAsync: allowed,
    launchCameraAsync: picked,
    launchImageLibraryAsync: picked,
  };
});

jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => {
    const uri = 'file:///cache/square.jpg';
    require('expo-file-system').disk.set(uri, 1000);
    return { uri };
  };
  const editor = {
    crop: () => editor,
    resize: () => editor,
    release() {},
    renderAsync: async () => ({ width: 3000, height: 4000, saveAsync, release() {} }),
  };
  return { ImageManipulator: { manipulate: () => editor }, SaveFormat: { JPEG: 'jpeg' } };
});

// There is no layout here, and a list draws only the rows that it measures as fitting.
View.prototype.measureLayout = function (_relativeTo, report) {
  report(0, 0, 390, 'index' in this.props ? 40 : 844);
};
