import { hash, randomBytes, randomInt } from 'node:crypto';

import { SIGN_IN_RULES } from '@kapitaso/contract/limits';

export function drawToken(): string {
  return randomBytes(32).toString('hex');
}

export function drawCode(): string {
  const { codeDigits } = SIGN_IN_RULES;
  return String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
}

/** The only form in which a token or a code is stored. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
