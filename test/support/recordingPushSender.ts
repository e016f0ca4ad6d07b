import type { PushSender } from '@kapitaso/server/notifications/pushSender';

export interface RecordedPush {
  userId: string;
  title: string;
  body: string;
  dogId?: string;
}

/** Keeps every push in memory, oldest first, whether or not its user has a device. */
export class RecordingPushSender implements PushSender {
  readonly sent: RecordedPush[] = [];
  /** While set, it refuses pushes, as a server that is down would. */
  isDown = false;

  async send(userId: string, title: string, body: string, data?: { dogId: string }): Promise<void> {
    if (this.isDown) throw new Error('The push server is down.');
    this.sent.push({ userId, title, body, ...data });
  }
}
