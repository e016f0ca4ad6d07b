import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { describe, expect, it, onTestFinished } from 'vitest';

import { DAY_MS } from '@kapitaso/contract/limits';
import { openDatabase, sql } from '@kapitaso/server/db/database';
import { MIGRATIONS } from '@kapitaso/server/db/migrations/index';

import { administer } from '../../dev/postgres';
import { createTestDatabase } from '../support/database';
import { Person } from '../support/person';
import { openTown, times } from '../support/town';

const logLines: string[] = [];
const { server, nobody, passerBy, member, secondServer } = await openTown({
  logLevel: 'debug',
  logStream: { write: (line) => void logLines.push(line) },
});

describe('a request that cannot be served', () => {
  it.each([
    ['broken JSON', '{"displayName":', 'application/json', 422, 'invalid'],
    ['no body', '', 'application/json', 422, 'invalid'],
    ['deep nesting', '['.repeat(20_000) + ']'.repeat(20_000), 'application/json', 422, 'invalid'],
    ['a form', 'displayName=Nena', 'application/x-www-form-urlencoded', 422, 'invalid'],
    [
      'a huge body',
      JSON.stringify({ displayName: 'x'.repeat(70_000) }),
      'application/json',
      413,
      'tooLarge',
    ],
  ])('for %s gets a coded refusal', async (_, body, type, status, code) => {
    const reply = await (
      await passerBy()
    ).send('PATCH', '/account', body, { 'content-type': type });
    expect(reply).toMatchObject({ status, body: { code, message: expect.any(String) } });
  });

  it.each(['/nowhere', '/dogs/not-an-id', '/dogs/%E0%A4%A', `/media/${'k'.repeat(200)}`])(
    'finds nothing at %s',
    async (path) => {
      await expect(nobody.get(path)).rejects.toThrow('404 notFound');
    },
  );

  it('gets 503 while the database is away, and the server recovers by itself', async () => {
    const [name] = await server.ctx.db.column(sql`select current_database()`);
    await administer(server.databaseUrl, async (admin) => {
      await admin.query(`alter database ${name} allow_connections false`);
      await admin.query(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = $1 and usename = current_user`,
        [name],
      );
      try {
        for (const path of ['/health', '/dogs'])
          await expect(nobody.get(path)).rejects.toThrow('503 unavailable');
      } finally {
        await admin.query(`alter database ${name} allow_connections true`);
      }
    });
    expect(await nobody.get('/health')).toEqual({ status: 'ok' });
  });
});

describe('stopping the server', () => {
  it('finishes the request under way, and then hangs up on its connection', async () => {
    const stopping = await secondServer();
    const headers = { 'content-type': 'application/json', 'content-length': 2 };
    const slow = request(`${stopping.url}/session/anonymous`, {
      method: 'POST',
      headers,
      agent: new Agent({ keepAlive: true }),
    });
    slow.write('{');
    await once(stopping.app.server, 'request');

    const closed = stopping.app.close();
    await expect.poll(() => stopping.app.server.listening).toBe(false);
    const [response] = await once(slow.end('}'), 'response');
    expect(await json(response)).toHaveProperty('token');
    await closed;
  });
});

describe('rate limits', () => {
  it('hold one user back without their neighbour, and say for how long', async () => {
    const strict = await secondServer({ limits: { userWritesPerMinute: 2, ipSignUpsPerHour: 2 } });
    const [flooder, neighbour] = await times(2, () => Person.anonymous(strict));
    await times(2, () => flooder.patch('/account', {}));

    const { status, body, headers } = await flooder.send('PATCH', '/account', {});
    expect([status, body.code]).toEqual([429, 'tooManyRequests']);
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    await flooder.get('/dogs');
    await neighbour.patch('/account', {});
    await expect(Person.anonymous(strict)).rejects.toThrow('429');
  });
});

describe('the log', () => {
  it('holds no coordinates, query strings, tokens or addresses, at any level', async () => {
    const person = await member();
    await person.get('/dogs/nearby?lat=14.59951&lng=120.98422');
    await person.send('GET', '/app/verify?token=sikreto');
    server.mailbox.isDown = true;
    await nobody.post('/auth/magic-link', { email: 'nena@example.test' });
    await server.jobs.runDue();
    server.mailbox.isDown = false;

    const log = logLines.filter((line) => !line.includes('listening at')).join('');
    expect(log).toContain('/dogs/nearby');
    expect(log).toContain('The mail server refused');
    for (const secret of ['14.59951', 'sikreto', 'nena@', '127.0.0.1', person.session?.token]) {
      expect(log).not.toContain(secret);
    }
  });
});

describe('the browser build', () => {
  it('is served under /app/, precompressed, with every screen falling back to its page', async () => {
    const webDir = await mkdtemp(join(tmpdir(), 'kapitaso-web-'));
    onTestFinished(() => rm(webDir, { recursive: true }));
    const script = `entry-${'a1'.repeat(16)}.js`;
    const files = {
      'index.html': '<p>app</p>',
      [script]: 'plain',
      [`${script}.br`]: brotliCompressSync('brotli'),
      [`${script}.gz`]: gzipSync('gzip'),
    };
    for (const [name, content] of Object.entries(files))
      await writeFile(join(webDir, name), content);
    const browser = new Person(
      await secondServer({ webDir, mapTileUrl: 'https://{s}.tiles.example/{z}/{x}/{y}.png' }),
    );

    for (const path of ['/app/', '/app/dogs/123', '/app/verify?token=a.b']) {
      const { body, headers } = await browser.send('GET', path);
      expect([String(body), headers.get('cache-control')]).toEqual(['<p>app</p>', 'no-cache']);
      expect(headers.get('content-security-policy')).toContain(
        "img-src 'self' blob: data: https://*.tiles.example",
      );
    }
    for (const [encoding, content] of Object.entries({
      br: 'brotli',
      gzip: 'gzip',
      identity: 'plain',
    })) {
      const { body, headers } = await browser.send('GET', `/app/${script}`, undefined, {
        'accept-encoding': encoding,
      });
      expect([String(body), headers.get('cache-control')]).toEqual([
        content,
        'public, max-age=31536000, immutable',
      ]);
    }
    expect((await browser.send('GET', '/')).headers.get('location')).toBe('/app/');
    const gone = await browser.send('GET', `/app/old-${'b2'.repeat(16)}.js`);
    expect([gone.status, gone.headers.get('cache-control')]).toEqual([404, 'no-store']);
  });

  it('may call the API from another origin, with any method', async () => {
    const { status, headers } = await nobody.send('OPTIONS', '/account', undefined, {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization',
    });
    expect([status, headers.get('access-control-allow-headers')]).toEqual([204, 'authorization']);
    expect(headers.get('access-control-allow-methods')).toContain('PATCH');
  });
});

describe('migrations', () => {
  it('run once when several processes start together', async () => {
    const { url, drop } = await createTestDatabase({ migrated: false });
    const processes = [1, 2, 3].map(() => openDatabase(url));
    onTestFinished(() => Promise.all(processes.map(({ close }) => close())).then(drop));

    await Promise.all(processes.map(({ migrate }) => migrate()));
    const applied = await processes[0].column(sql`select name from kysely_migration order by name`);
    expect(applied).toEqual(Object.keys(MIGRATIONS));
  });
});

describe('the dev routes', () => {
  it('give test logins, the mail, the pushes and a clock that moves', async () => {
    const owner = new Person(server, await nobody.post('/dev/login', { role: 'moderator' }));
    const { role, email } = await owner.get('/account');
    await (await passerBy()).see(await owner.reportMissing());
    const { now } = await nobody.post('/dev/clock', { advanceMs: 2 * DAY_MS });

    expect(role).toBe('moderator');
    expect(Date.parse(now)).toBeGreaterThan(Date.now() + DAY_MS);
    expect((await nobody.get('/dev/pushes')).items.at(-1)).toMatchObject({ userId: owner.id });
    expect((await nobody.get('/dev/mail')).items).toContainEqual({
      to: email,
      subject: 'Someone saw Bantay',
      text: expect.any(String),
    });
    expect(String(await nobody.get('/dev'))).toContain('Someone saw Bantay');
  });

  it('open the app through a real sign-in link', async () => {
    const link = new URL(
      String((await nobody.send('GET', '/dev/login/0')).headers.get('location')),
      server.url,
    );
    expect(link.pathname).toBe('/app/verify');
    expect(await nobody.post('/auth/link', { token: link.searchParams.get('token') })).toEqual({
      email: 'owner@kapitaso.test',
    });
  });

  it('answer on loopback alone, and to no other web page', async () => {
    for (const origin of [{ remoteAddress: '192.168.1.20' }, { authority: 'elsewhere.example' }]) {
      expect((await server.app.inject({ url: '/dev/mail', ...origin })).statusCode).toBe(404);
    }
    const { headers } = await nobody.send('GET', '/dev/mail', undefined, {
      origin: 'https://elsewhere.example',
    });
    expect(headers.get('access-control-allow-origin')).toBeNull();
  });
});
