import { ERROR_STATUS } from '@kapitaso/contract/errors';
import { MINUTE_MS } from '@kapitaso/contract/limits';
import type { PhotoSize } from '@kapitaso/contract/vocabulary';

import { API_URL } from '@/config/settings';
import { Refusal } from '@/domain/failures';
import { photoShelf } from '@/platform/photos/shelf';

import { write } from './api';

/** Long enough for a full-size photo on 2G. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export function photoUrl(key: string, size?: PhotoSize): string {
  return `${API_URL}/media/${encodeURIComponent(key)}${size ? `?size=${size}` : ''}`;
}

/** Sends a device photo, and gives the server's key for it. */
export async function uploadPhoto(photo: string): Promise<string> {
  const part = await photoShelf.formPart(photo);
  if (!part)
    throw new Refusal(ERROR_STATUS.photoUnreadable, {
      code: 'photoUnreadable',
      message: 'The photo is no longer on this device.',
    });
  const form = new FormData();
  form.append('photo', part);
  const { key } = await write<{ key: string }>('POST', '/media', form, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return key;
}
