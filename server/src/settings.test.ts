import { describe, expect, it } from 'vitest';

import { readSettings, settingsSchema } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/kapitaso',
  PORT: '3000',
  HOST: '127.0.0.1',
  PUBLIC_URL: 'https://kapitaso.example/',
  MEDIA_DIR: '/srv/photos',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Kapitaso <hello@kapitaso.example>',
};

describe('settings', () => {
  it('need seven, and take a blank one for unset', () => {
    const settings = readSettings(settingsSchema, { ...REQUIRED, PUSH_URL: ' ' });
    expect(settings).toMatchObject({ PORT: 3000, PUBLIC_URL: 'https://kapitaso.example' });
    expect(settings.PUSH_URL).toBeUndefined();
  });

  it.each(Object.keys(REQUIRED))('name %s when it is missing', (name) => {
    expect(() => readSettings(settingsSchema, { ...REQUIRED, [name]: '' })).toThrow(
      `The setting ${name} is missing.`,
    );
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'kapitaso.example'],
    ['SMTP_URL', 'https://mail.example'],
    ['MAIL_FROM', 'Kapitaso'],
    ['MAP_TILE_URL', 'https://tiles.example/map.png'],
    ['PUSH_URL', 'http://user:secret@localhost:8088'],
    ['TRUST_PROXY', 'true'],
    ['IOS_TEAM_ID', 'ph.kapitaso.app'],
    ['ANDROID_CERT_SHA256', '14:6D:E9'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['PUBLIC_URL', 'https://example.test/kapitaso'],
    ['MAIL_FROM', 'Kapitaso hello@kapitaso.example'],
    ['DATABASE_CONNECTIONS', '1'],
    ['DATABASE_CONNECTIONS', '2.5'],
  ])('name %s when it is %s', (name, value) => {
    expect(() => readSettings(settingsSchema, { ...REQUIRED, [name]: value })).toThrow(
      `The setting ${name} must`,
    );
  });
});
