import type * as native from './mapApps';

/** A browser cannot see what is installed; on a phone these addresses open the apps. */
export const mapAppsFor: typeof native.mapAppsFor = async ({ lat, lng }, label) => [
  { name: 'google', url: `https://www.google.com/maps/search/?api=1&query=${lat},${lng}` },
  { name: 'waze', url: `https://waze.com/ul?ll=${lat},${lng}` },
  { name: 'apple', url: `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(label)}` },
  { name: 'openStreetMap', url: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=18` },
];
