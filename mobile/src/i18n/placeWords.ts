import type { TFunction } from 'i18next';

export function placeName({ barangay, city }: { barangay: string; city: string }): string {
  return `${barangay}, ${city}`;
}

export function distanceText(t: TFunction, metres: number): string {
  return metres < 1000
    ? t('common.metresAway', { metres: Math.round(metres) })
    : t('common.kilometresAway', { kilometres: (metres / 1000).toFixed(1) });
}
