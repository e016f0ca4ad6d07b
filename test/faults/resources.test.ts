import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { HOUR_MS } from '@kapitaso/contract/limits';
import { sql } from '@kapitaso/server/db/database';
import { createApi } from '@kapitaso/server/http/api';

import { Person } from '../support/person';
import { plainPhoto } from '../support/photos';
import { beginPost } from '../support/slowRequest';
import { openTown } from '../support/town';

const { server, nobody, passerBy, secondServer } = await openTown({ logLevel: 'silent' });
const { db } = server.ctx;
const carer = await passerBy();

describe('a full disk', () => {
  it('under the photos gives a clear error, and leaves no part of the photo', async () => {
    const { writeFile } = files;
    const disk = vi
      .spyOn(files, 'writeFile')
      .mockImplementationOnce(writeFile)
      .mockImplementationOnce(async (path) => {
        await writeFile(path, 'half');
        throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
      });
    syncBuiltinESMExports();
    onTestFinished(() => {
      disk.mockRestore();
      syncBuiltinESMExports();
    });

    await expect(carer.upload()).rejects.toThrow('507 storageFull');

    const left = await files.readdir(server.mediaDir, { recursive: true, withFileTypes: true });
    expect(left.filter((entry) => entry.isFile())).toEqual([]);
    await nobody.get(`/media/${await carer.upload()}?size=thumb`);
  });

  it('under the database gives the same error, and leaves no part of the dog', async () => {
    const stray = await carer.newStray();
    await db.run(sql`
      create function fill_disk() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger fill_disk before insert on polls execute function fill_disk()`);

    await expect(carer.post('/dogs', stray)).rejects.toThrow('507 storageFull');
    await expect(nobody.profile({ id: stray.clientId })).rejects.toThrow('404');

    await db.run(sql`drop function fill_disk cascade`);
    expect(await carer.post('/dogs', stray)).toMatchObject({ poll: { status: 'open' } });
  });
});

describe('input past a limit', () => {
  it.each([
    ['/media', 'multipart/form-data; boundary=b', 'photoTooLarge'],
    ['/dogs', 'application/json', 'tooLarge'],
  ])('of size is refused by %s before any of it is sent', async (path, type, code) => {
    const { outcome } = await beginPost(carer, path, {
      'content-type': type,
      'content-length': 1e9,
    });
    expect(await outcome).toMatchObject({ status: 413, body: { code } });
  });

  it('of pixels is refused from the header, without decoding a small file into gigabytes', async () => {
    const bomb = await plainPhoto().toBuffer();
    const frame = bomb.indexOf(Buffer.from([0xff, 0xc0]));
    for (const side of [5, 7]) bomb.writeUInt16BE(60_000, frame + side);

    await expect(carer.upload(bomb)).rejects.toThrow('422 photoTooManyPixels');
  });

  it.each([
    ['nesting', '['.repeat(30_000) + ']'.repeat(30_000)],
    ['items', JSON.stringify(Array(30_000).fill(0))],
  ])('of %s is refused in a few words that name the field', async (_, colours) => {
    const stray = JSON.stringify(await carer.newStray({ colours: 0 }));
    const reply = await carer.send('POST', '/dogs', stray.replace(/0}$/, `${colours}}`));

    expect(reply.status).toBe(422);
    expect(reply.body.message).toMatch(/^colours.{1,1000}$/);
  });

  it('of rate says how long to wait, whatever address a client claims', async () => {
    const limits = { userUploadsPerHour: 1, userReadsPerMinute: 1, ipRequestsPerMinute: 4 };
    const strict = await secondServer({ limits });
    const flooder = new Person(strict, carer.session);
    for (const act of [() => flooder.upload(), () => flooder.get('/dogs')]) {
      await act();
      await expect(act()).rejects.toThrow('429 tooManyRequests');
    }

    const disguise = { 'x-forwarded-for': '203.0.113.7' };
    const { status, headers } = await new Person(strict).send('GET', '/dogs', undefined, disguise);
    expect([status, headers.get('retry-after')]).toEqual([429, expect.stringMatching(/^\d+$/)]);
  });
});

it('forgets an expired sign-in link with its address, and keeps a fresh one', async () => {
  await nobody.post('/auth/magic-link', { email: 'old@example.test' });
  server.clock.aheadMs += HOUR_MS;
  await nobody.post('/auth/magic-link', { email: 'new@example.test' });
  await server.advance(1);

  expect(await db.column(sql`select email from sign_in_links`)).toEqual(['new@example.test']);
});

it('does not let a stalled request hold up a shutdown for ever', async () => {
  const app = await createApi(server.ctx.site, { shutdownGraceMs: 1 });
  const url = await app.post('/dogs', async () => ({})).listen({ host: '127.0.0.1', port: 0 });
  const stalled = await beginPost(new Person({ url }), '/dogs');

  await app.close();

  expect(await stalled.outcome).toEqual({ code: 'ECONNRESET' });
});
