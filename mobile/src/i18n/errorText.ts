import { isErrorCode, type ErrorReply } from '@kapitaso/contract/errors';

import { Refusal, Unreachable } from '@/domain/failures';

import { i18n } from './setup';

export function refusalText({ code, message }: ErrorReply): string {
  return isErrorCode(code) ? i18n.t(`errors.${code}`, { detail: message }) : message;
}

export function errorText(error: unknown): string {
  if (error instanceof Refusal) return refusalText(error);
  return i18n.t(error instanceof Unreachable ? 'errors.unreachable' : 'errors.unexpected');
}
