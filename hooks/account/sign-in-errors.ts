import { ApiError } from '@/services/api/api-error';
import { formatCount } from '@/utils/format';

/** `field` belongs beside the input. `server` is not the player's doing, and comes with Retry. */
export type SignInError = { kind: 'field'; message: string } | { kind: 'server'; title: string; message: string };

export const INVALID_EMAIL_ERROR: SignInError = { kind: 'field', message: 'Enter an address like you@example.com.' };

const UNREACHABLE_ERROR: SignInError = {
  kind: 'server',
  title: "Can't reach the server",
  message: 'Check your connection. Everything on this device keeps working.',
};

function describeIncorrectCode(attemptsRemaining = 0): string {
  return attemptsRemaining > 0
    ? `That code isn't right. ${formatCount(attemptsRemaining, 'try', 'tries')} left.`
    : "That code isn't right, and that was the last try. Ask for a new code.";
}

export function describeSignInError(error: unknown): SignInError {
  if (!(error instanceof ApiError))
    return {
      kind: 'server',
      title: "Couldn't sign in",
      message: 'This device may be full. Free up some space, then ask for a new code.',
    };
  switch (error.code) {
    case 'invalid_request':
      return INVALID_EMAIL_ERROR;
    case 'code_incorrect':
      return { kind: 'field', message: describeIncorrectCode(error.details.attemptsRemaining) };
    case 'code_expired':
      return { kind: 'field', message: 'That code has expired. Ask for a new one.' };
    case 'code_exhausted':
      return { kind: 'field', message: 'Too many tries. Ask for a new code.' };
    case 'rate_limited': {
      const minuteCount = Math.ceil((error.details.retryAfterSeconds ?? 60) / 60);
      return {
        kind: 'field',
        message: `Too many codes requested. Try again in ${formatCount(minuteCount, 'minute')}.`,
      };
    }
    case 'mail_unavailable':
      return { kind: 'server', title: "Couldn't send the email", message: 'Try again in a moment.' };
    default:
      return UNREACHABLE_ERROR;
  }
}
