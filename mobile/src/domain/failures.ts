import type { ErrorCode, ErrorReply } from '@kapitaso/contract/errors';

/** Our server answered, and said no. */
export class Refusal extends Error {
  readonly code: ErrorReply['code'];
  readonly status: number;
  readonly retryAfterMs: number | null;

  constructor(status: number, reply: ErrorReply, retryAfterMs: number | null = null) {
    super(reply.message);
    this.code = reply.code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

/** No answer from our server: no signal, a timeout, or a proxy or Wi-Fi portal in the way. */
export class Unreachable extends Error {}

export function isRefusal(error: unknown, code: ErrorCode): boolean {
  return error instanceof Refusal && error.code === code;
}
