import type { WebSocket } from '@fastify/websocket';

import { MINUTE_MS } from '@kapitaso/contract/limits';
import { subscriptionSchema, type Subscription } from '@kapitaso/contract/realtime';

import type { Context } from '../context';
import { refusalOfInput, toRefusal } from '../http/errors';
import { Refusal } from '../refusal';
import type { Audience } from './audience';

/** WebSocket close codes. */
export const CLOSE = { policyViolation: 1008, serviceRestart: 1012, tryAgainLater: 1013 };

// Under the minute after which most proxies drop a silent connection.
const HEARTBEAT_MS = MINUTE_MS / 2;

function readSubscription(text: string): Subscription {
  let message: unknown;
  try {
    message = JSON.parse(text);
  } catch {
    throw new Refusal('invalid', 'A message must be JSON.');
  }
  const parsed = subscriptionSchema.safeParse(message);
  if (!parsed.success) throw refusalOfInput(parsed.error);
  return parsed.data;
}

/** A phone that loses its signal never says goodbye. */
function dropWhenSilent(socket: WebSocket): void {
  let answered = true;
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (answered = true)).on('close', () => clearInterval(heartbeat));
}

/** Answers one socket's messages, in the order in which they came, until it closes. */
export function attend(socket: WebSocket, audience: Audience, ctx: Context): void {
  let lastAnswer = Promise.resolve();
  let minute = { endsAt: 0, messages: 0 };

  function refuse(error: Error): void {
    const { code, message } = toRefusal(error);
    audience.send(socket, { type: 'error', code, message });
    if (error instanceof Refusal) return;
    ctx.log.error({ err: error }, 'A subscription failed');
    socket.close(CLOSE.tryAgainLater);
  }

  socket.on('message', (data) => {
    const now = ctx.clock.now().getTime();
    if (now >= minute.endsAt) minute = { endsAt: now + MINUTE_MS, messages: 0 };
    minute.messages += 1;
    if (minute.messages > ctx.limits.socketMessagesPerMinute) {
      return socket.close(CLOSE.policyViolation, 'Too many messages');
    }
    lastAnswer = lastAnswer
      .then(() => audience.subscribe(socket, readSubscription(String(data))))
      .catch(refuse);
  });
  socket.on('close', () => audience.remove(socket));
  dropWhenSilent(socket);
}
