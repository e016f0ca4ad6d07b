import type { ErrorReply } from '@kapitaso/contract/errors';
import { SECOND_MS } from '@kapitaso/contract/limits';
import { create, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { API_URL } from '@/config/settings';
import { Refusal, Unreachable } from '@/domain/failures';
import { setOnline } from '@/stores/connection';
import { noteServerTime } from '@/stores/serverClock';

const transport = create({ baseURL: API_URL, timeout: 15 * SECOND_MS, validateStatus: null });

function isErrorReply(body: unknown): body is ErrorReply {
  const { code, message } = Object(body) as Partial<ErrorReply>;
  return typeof code === 'string' && typeof message === 'string';
}

/** A Wi-Fi portal or a carrier's top-up page also answers, even with 200, but never in our JSON. */
function isOurs({ status, data }: AxiosResponse<unknown>): boolean {
  return status < 300 ? typeof data === 'object' || (status !== 200 && !data) : isErrorReply(data);
}

/** One request. Gives the reply's body, or throws a `Refusal` or `Unreachable`. */
export async function exchange<Reply>(config: AxiosRequestConfig, token?: string): Promise<Reply> {
  const headers = {
    Authorization: token && `Bearer ${token}`,
    // axios would label a missing body as a form, which the server refuses.
    ...(config.data === undefined && { 'Content-Type': false }),
    ...config.headers,
  };
  const response = await transport
    .request<unknown>({ ...config, headers })
    .catch((error: unknown) => {
      if (isCancel(error)) throw error;
      return null;
    });
  const answered = response !== null && isOurs(response);
  setOnline(answered);
  if (!answered) throw new Unreachable('The server did not answer.');
  noteServerTime(Date.parse(String(response.headers.date)));
  if (response.status < 300) return response.data as Reply;
  const retryAfterMs = Number(response.headers['retry-after']) * SECOND_MS || null;
  throw new Refusal(response.status, response.data as ErrorReply, retryAfterMs);
}
