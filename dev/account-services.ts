import type { AccountServices } from '@/services/account/types';

export function createDevAccountServices(): AccountServices {
  return { crashReporter: { reportError: console.error } };
}
