export interface PushSender {
  /** Rejects unless the alert was taken, so that the job which sent it tries again. */
  send(userId: string, title: string, body: string, data?: { dogId: string }): Promise<void>;
}
