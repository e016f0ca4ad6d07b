import { Platform } from 'react-native';

import { mapAppsFor } from './mapApps';

jest.mock('expo-linking', () => ({ canOpenURL: async (url) => url.startsWith('waze:') }));

test('iOS lists the installed apps, and Android leaves the choice to the system', async () => {
  const apps = await mapAppsFor({ lat: 14.59951, lng: 120.98422 }, 'Niño & (Puti)');
  expect(apps.map(({ url }) => url)).toEqual(
    Platform.select({
      ios: [
        'maps://?ll=14.59951,120.98422&q=Ni%C3%B1o%20%26%20Puti',
        'waze://?ll=14.59951,120.98422',
      ],
      android: ['geo:14.59951,120.98422?q=14.59951,120.98422(Ni%C3%B1o%20%26%20Puti)'],
    }),
  );
});
