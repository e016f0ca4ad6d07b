import { useColorScheme } from 'react-native';

import { mapColours, type MapColours } from '@/design/tokens';

export function useMapColours(): MapColours {
  return mapColours[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
