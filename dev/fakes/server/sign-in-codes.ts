import random from 'lodash/random';

import { ApiError } from '@/services/api/api-error';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

export interface SignInCodes {
  issueCode(address: string): string;
  /** Throws an `ApiError` unless `code` is the live code of `address`. */
  redeemCode(address: string, code: string): void;
}

export function createSignInCodes(getTime: () => number): SignInCodes {
  const liveCodes = new Map<string, { code: string; expiryTime: number; attemptsRemaining: number }>();
  return {
    issueCode(address) {
      const code = String(random(999_999)).padStart(6, '0');
      liveCodes.set(address, { code, expiryTime: getTime() + CODE_LIFETIME_MS, attemptsRemaining: MAX_ATTEMPT_COUNT });
      return code;
    },
    redeemCode(address, code) {
      const liveCode = liveCodes.get(address);
      if (!liveCode || liveCode.expiryTime <= getTime()) throw new ApiError('code_expired');
      if (liveCode.attemptsRemaining === 0) throw new ApiError('code_exhausted');
      liveCode.attemptsRemaining -= 1;
      if (liveCode.code !== code) throw new ApiError('code_incorrect', { attemptsRemaining: liveCode.attemptsRemaining });
      liveCodes.delete(address);
    },
  };
}
