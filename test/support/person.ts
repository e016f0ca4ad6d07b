import { randomUUID } from 'node:crypto';

import type { Session } from '@kapitaso/contract/accounts';
import type { Activity } from '@kapitaso/contract/activity';
import type { Profile } from '@kapitaso/contract/dogs';

import { signInNewAccount } from '../../dev/logins';
import type { DevServer } from '../../dev/server';
import { photoForm } from './photos';
import { freshPlace } from './places';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on a reply's shape
export type Json = any;

interface Reply {
  status: number;
  headers: Headers;
  body: Json;
}

type Fields = Record<string, unknown>;
type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Somebody using the API over HTTP. All but `send` throw unless the call succeeds. */
export class Person {
  constructor(
    readonly server: Pick<DevServer, 'url'>,
    readonly session?: Session,
  ) {}

  static async anonymous(server: Pick<DevServer, 'url'>) {
    return new Person(server, await new Person(server).post('/session/anonymous'));
  }

  static async signedIn(server: DevServer, role: 'user' | 'moderator' = 'user') {
    return new Person(server, await signInNewAccount(server, role));
  }

  get id() {
    return this.session?.userId;
  }

  async send(method: Method, path: string, body?: unknown, headers = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.server.url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(this.session && { authorization: `Bearer ${this.session.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : (body as Json),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gaveJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: gaveJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** A failure rejects with "STATUS code: message". */
  async call(method: Method, path: string, body?: unknown): Promise<Json> {
    const reply = await this.send(method, path, body);
    if (reply.status < 300) return reply.body;
    throw new Error(`${reply.status} ${reply.body.code}: ${reply.body.message}`);
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body?: unknown) => this.call('POST', path, body);
  put = (path: string, body?: unknown) => this.call('PUT', path, body);
  patch = (path: string, body?: unknown) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  /** Every item of a list, page after page. */
  async list(path: string, after?: string): Promise<Json[]> {
    const page = await this.get(
      after ? `${path}${path.includes('?') ? '&' : '?'}after=${after}` : path,
    );
    return page.next ? [...page.items, ...(await this.list(path, page.next))] : page.items;
  }

  /** Signs in through the mailed link, and gives the person who comes out of it. */
  async signIn(server: DevServer, email: string) {
    await this.post('/auth/magic-link', { email });
    await server.jobs.runDue();
    const { token } = server.mailbox.signInFor(email);
    return new Person(server, await this.post('/auth/verify', { token }));
  }

  async upload(photo?: Buffer): Promise<string> {
    return (await this.post('/media', await photoForm(photo))).key;
  }

  async newStray(fields: Fields = {}) {
    const photoKeys = fields.photoKeys ?? [await this.upload()];
    const place = fields.lat && fields.barangayCode ? {} : freshPlace();
    return { clientId: randomUUID(), photoKeys, ...place, ...fields };
  }

  async newMissingPet(fields: Fields = {}) {
    return this.newStray({
      kind: 'missingPet',
      name: 'Bantay',
      ownerPetId: randomUUID(),
      lastSeenAt: new Date(Date.now() - 6 * 3_600_000).toISOString(),
      description: 'Red collar, answers to his name.',
      ...fields,
    });
  }

  async tag(fields?: Fields): Promise<Profile> {
    return this.post('/dogs', await this.newStray(fields));
  }

  async reportMissing(fields?: Fields): Promise<Profile> {
    return this.post('/dogs', await this.newMissingPet(fields));
  }

  profile(dog: { id: string }): Promise<Profile> {
    return this.get(`/dogs/${dog.id}`);
  }

  activity(dog: { id: string }, query = ''): Promise<Activity[]> {
    return this.list(`/dogs/${dog.id}/activities${query}`);
  }

  /** Posts a new record, with a fresh clientId, under a dog. */
  add(dog: { id: string }, path: string, fields: Fields) {
    return this.post(`/dogs/${dog.id}/${path}`, { clientId: randomUUID(), ...fields });
  }

  log(dog: { id: string }, type: string, fields: Fields = {}): Promise<Activity> {
    return this.add(dog, 'activities', { type, ...fields });
  }

  /** A sighting, where the dog was unless `fields` say otherwise. */
  see(dog: Profile, fields: Fields = {}) {
    const { lat, lng, barangayCode } = dog;
    return this.log(dog, 'sighting', { lat, lng, barangayCode, ...fields });
  }

  reportDeath(dog: { id: string }, fields: Fields = {}) {
    return this.add(dog, 'memorial', { story: 'Mabait siya sa lahat.', ...fields });
  }

  report(dog: { id: string }, fields: Fields = {}) {
    return this.add(dog, 'reports', { reason: 'incorrectSighting', ...fields });
  }
}
