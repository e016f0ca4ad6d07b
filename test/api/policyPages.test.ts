import { describe, expect, it } from 'vitest';

import { readPage } from '../support/pages';
import { openTown } from '../support/town';

const { nobody } = await openTown();

describe('the language', () => {
  it.each([
    ['', 'de', 'en'],
    ['', 'fil-PH,fil;q=0.9,en;q=0.8', 'fil'],
    ['', 'ceb,tl;q=0.9,en;q=0.8', 'fil'],
    ['', 'fil;q=0.2,en-PH', 'en'],
    ['?lang=en', 'fil', 'en'],
    ['?lang=FIL', 'en', 'fil'],
  ])('with "%s" in a browser that takes %s is %s', async (query, accepted, language) => {
    const page = await readPage(nobody, `/rules${query}`, { 'accept-language': accepted });
    expect(page.html).toContain(`<html lang="${language}">`);
    expect(page.text).toContain(language === 'en' ? 'Never allowed' : 'Mga bawal');
    expect(page.links).toContain(language === 'en' ? '?lang=fil' : '?lang=en');
    expect(page.headers.get('vary')).toContain('accept-language');
  });
});

describe('what the app stores ask for', () => {
  it.each(['/rules', '/privacy', '/delete-account'])(
    '%s names the support address',
    async (path) => {
      expect((await readPage(nobody, path)).text).toContain('support@kapitaso.test');
      expect(String(await nobody.get('/robots.txt'))).toContain(`Allow: ${path}\n`);
    },
  );

  it.each(['apple-app-site-association', 'assetlinks.json'])(
    '%s vouches for no app unless told to',
    async (file) => {
      await expect(nobody.get(`/.well-known/${file}`)).rejects.toThrow('404');
    },
  );
});
