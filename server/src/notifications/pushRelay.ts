import { z } from 'zod';

import { SECOND_MS } from '@kapitaso/contract/limits';

import { selectPushTokens } from '../accounts/queries';
import type { Db } from '../db/database';
import type { PushSender } from './pushSender';

const PATIENCE_MS = 15 * SECOND_MS;

const replySchema = z.object({
  logs: z.array(z.object({ error: z.string().optional() })).nullish(),
});

// Apple's and Google's words for a device that is gone, which no retry will reach.
const DEVICE_GONE =
  /BadDeviceToken|NotForTopic|Unregistered|not.?registered|not found|not a valid/i;

/** Hands alerts to the operator's own push server, which speaks the protocol of gorush. */
export function createPushRelay(db: Db, pushUrl: string, iosBundleId: string): PushSender {
  const endpoint = pushUrl.replace(/(\/api\/push)?\/*$/, '/api/push');

  return {
    async send(userId, title, message, data) {
      const devices = await selectPushTokens(db, userId);
      if (devices.length === 0) return;

      const notifications = devices.map(({ platform, tokens }) => ({
        tokens,
        title,
        message,
        priority: 'high',
        sound: 'default',
        // On Android `topic` would broadcast the alert; on iOS the app sees only `data.body`.
        ...(platform === 'ios'
          ? { platform: 1, topic: iosBundleId, data: { body: data } }
          : { platform: 2, data }),
      }));
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications }),
        signal: AbortSignal.timeout(PATIENCE_MS),
      });
      const reply = await response.text();
      if (!response.ok) throw new Error(`The push server answered ${response.status}.`);

      // It answers 200 even when sending fails.
      const { logs } = replySchema.parse(JSON.parse(reply));
      const errors = logs?.flatMap(({ error }) => error || []) ?? [];
      // Once one of the user's phones has it, each retry would ring that phone again.
      if (errors.length < devices.flatMap(({ tokens }) => tokens).length) return;
      const failure = errors.find((error) => !DEVICE_GONE.test(error));
      if (failure) throw new Error(`The push server could not send: ${failure}`);
    },
  };
}
