// The server behind the phone tests, in a process of its own. Sends its parent the address and,
// for each platform, a signed-in owner and a dog in every state. Ends when the parent lets go.
import { Person } from './person';
import { plainPhoto } from './photos';
import { startTestServer } from './server';

const server = await startTestServer();
process.once('disconnect', () => server.stop().then(() => process.exit()));

async function cast() {
  const [owner, neighbour] = await Promise.all([
    Person.signedIn(server, 'moderator'),
    Person.signedIn(server),
  ]);
  const [stray, unnamed, missing, neighbours, found, dead, doubted] = await Promise.all([
    owner.tag({ name: 'Tagpi', note: 'Sleeps by the bakery.' }),
    neighbour.tag(),
    owner.reportMissing({ name: 'Bantay' }),
    neighbour.reportMissing({ name: 'Whitey' }),
    owner.reportMissing({ name: 'Kidlat' }),
    owner.tag({ name: 'Lolo Puti' }),
    neighbour.tag({ name: 'Anino' }),
  ]);
  await Promise.all([
    neighbour.post(`/polls/${unnamed.poll?.id}/options`, { name: 'Ube' }),
    neighbour.see(missing, { note: 'Near the chapel.' }),
    neighbour.report(stray, { reason: 'incorrectInfo', note: 'She is a girl.' }),
    owner.post(`/dogs/${found.id}/found`),
    owner.reportDeath(dead),
  ]);
  return { owner: owner.session, stray, unnamed, missing, neighbours, found, dead, doubted };
}

const [ios, android, photo] = await Promise.all([cast(), cast(), plainPhoto().toBuffer()]);
process.send?.({ url: server.url, ios, android, photo: photo.toString('base64') });
