import sharp from 'sharp';

export function plainPhoto(width = 32, height = 32) {
  return sharp({ create: { width, height, channels: 3, background: '#cf9552' } }).jpeg();
}

/** Static, which is as hard to compress as a picture gets. */
export function noisyPhoto(side: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 70 } as const;
  return sharp({ create: { width: side, height: side, channels: 3, background: '#000', noise } });
}

const smallPhoto = plainPhoto().toBuffer();

/** The body of POST /media. */
export async function photoForm(photo?: Buffer) {
  const form = new FormData();
  form.set('photo', new Blob([photo ?? (await smallPhoto)], { type: 'image/jpeg' }), 'dog.jpg');
  return form;
}
