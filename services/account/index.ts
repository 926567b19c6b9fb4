import type { AccountServices } from '@/services/account/types';

export function createAccountServices(): AccountServices {
  return { crashReporter: { reportError: console.error } };
}
