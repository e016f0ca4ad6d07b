import { useIsDark } from '@/design/theme';
import { mapColours, type MapColours } from '@/design/tokens';

export function useMapColours(): MapColours {
  return mapColours[useIsDark() ? 'dark' : 'light'];
}
