// The native halves of React Native's own XMLHttpRequest and WebSocket, on Node's sockets, so that
// the app talks to the real server. Import it first.
import { Buffer } from 'node:buffer';
import { request } from 'node:http';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import NodeSocket from 'ws';

const { photo, ...casts } = JSON.parse(process.env.PHONE_TOWN);
/** The owner and the dogs that test/support/phoneTown.ts made for this platform. */
export const town = casts[Platform.OS];

export const network = {
  /** Takes a request to the server, and brings back its reply. */
  carry: overSockets,
  /** Every request that was answered, oldest first. */
  answered: [],
  /** Awaited before a reply is handed to the app, so that a test can hold one back. */
  beforeReply: async (_exchange) => undefined,
  /** Whether the server has confirmed a subscription that names this dog's id or this token. */
  isWatching: (name) => confirmed.includes(name),
  /** Hands the app a socket message, as if from the server. */
  say: (message) => sockets.forEach((_, id) => passOn(id, JSON.stringify(message))),
};

const BOUNDARY = 'phone-boundary';
const sockets = new Map();
const requests = new Map();
const unconfirmed = new Map();
let confirmed = '';
let switchedOn = true;
const emit = (event, payload) => switchedOn && DeviceEventEmitter.emit(event, payload);
const passOn = (id, data) => emit('websocketMessage', { id, type: 'text', data });
const asRecord = (headers) => (Array.isArray(headers) ? Object.fromEntries(headers) : headers);

/** Every file on the phone holds the same small JPEG. */
function multipart(parts) {
  const pieces = parts.flatMap(({ uri, string, headers }) => {
    const lines = Object.entries(asRecord(headers)).map((header) => header.join(': '));
    if (uri && !asRecord(headers)['content-type']) throw new Error('Android needs a file’s type.');
    const head = [`--${BOUNDARY}`, ...lines, '', ''].join('\r\n');
    return [head, uri ? Buffer.from(photo, 'base64') : string, '\r\n'];
  });
  return Buffer.concat([...pieces, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)));
}

function overSockets({ method, url, headers, formData, body }, signal) {
  if (formData)
    headers['content-type'] =
      `${headers['content-type'] ?? 'multipart/form-data'}; boundary=${BOUNDARY}`;
  return new Promise((resolve, reject) => {
    request(url, { method, headers, signal, agent: false }, (reply) => {
      const handOver = (chunks) =>
        resolve({
          status: reply.statusCode,
          headers: reply.headers,
          text: Buffer.concat(chunks).toString(),
        });
      reply.toArray().then(handOver, reject);
    })
      .on('error', reject)
      .end(formData ? multipart(formData) : body);
  });
}

function send(id, { method, url, headers, data }) {
  const path = url.replace(process.env.EXPO_PUBLIC_API_URL, '');
  const asked = { method, url, path, headers, formData: data.formData, body: data.string };
  async function handOver(reply) {
    const exchange = { method, path, headers, body: data.string, status: reply.status };
    await network.beforeReply(exchange);
    emit('didReceiveNetworkResponse', [id, reply.status, reply.headers, url]);
    emit('didReceiveNetworkData', [id, reply.text]);
    emit('didCompleteNetworkResponse', [id, null, false]);
    network.answered.push(exchange);
  }
  requests.set(id, new AbortController());
  network
    .carry(asked, requests.get(id).signal)
    .then(handOver, (error) => emit('didCompleteNetworkResponse', [id, error.message, false]));
}

Object.assign(NativeModules.Networking, {
  abortRequest: (id) => requests.get(id).abort(),
  sendRequest: Platform.select({
    android: (method, url, id, headers, data) =>
      send(id, { method, url, headers: asRecord(headers), data }),
    ios: (query, takeId) => {
      takeId(requests.size + 1);
      send(requests.size + 1, query);
    },
  }),
});

Object.assign(NativeModules.WebSocketModule, {
  connect(url, _protocols, _options, id) {
    const socket = new NodeSocket(url)
      .on('open', () => emit('websocketOpen', { id }))
      .on('error', ({ message }) => emit('websocketFailed', { id, message }))
      .on('close', (code) => emit('websocketClosed', { id, code }))
      .on('message', (data) => {
        passOn(id, String(data));
        if (JSON.parse(data).type === 'subscribed') confirmed = unconfirmed.get(id).shift();
      });
    sockets.set(id, socket);
    unconfirmed.set(id, []);
    confirmed = '';
  },
  send(text, id) {
    unconfirmed.get(id).push(text);
    sockets.get(id).send(text);
  },
  close: (_code, _reason, id) => sockets.get(id).terminate(),
});

// jest-expo skips the start-up code that installs these.
Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: require('react-native/Libraries/Network/FormData').default,
  WebSocket: require('react-native/Libraries/WebSocket/WebSocket').default,
});

afterAll(() => void (switchedOn = false));
