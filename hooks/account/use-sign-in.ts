import { useState } from 'react';
import { z } from 'zod';

import { describeSignInError, INVALID_EMAIL_ERROR, type SignInError } from '@/hooks/account/sign-in-errors';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { signIn } from '@/store/account/thunks';

export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;
const RESEND_DELAY_MS = 30_000;

export interface SignInFlow {
  email: string;
  code: string;
  /** When another code may be requested. `undefined` until the first is sent. */
  resendTime?: number;
  isBusy: boolean;
  error?: SignInError;
  changeEmail: (email: string) => void;
  /** Keeps the digits of `text`, and submits once there are six. */
  changeCode: (text: string) => void;
  requestCode: () => void;
  submitCode: () => void;
  /** Repeats the last request. */
  retry: () => void;
  returnToEmail: () => void;
}

export function useSignIn(): SignInFlow {
  const dispatch = useAppDispatch();
  const { api, getTime } = useServices();
  const previousEmail = useAppSelector((state) => state.account.session?.email);
  const [email, setEmail] = useState(previousEmail ?? '');
  const [code, setCode] = useState('');
  const [resendTime, setResendTime] = useState<number>();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<SignInError>();
  const [lastRequest, setLastRequest] = useState<'requestCode' | 'submitCode'>('requestCode');

  function startRequest(name: typeof lastRequest, sendRequest: () => Promise<void>): void {
    if (isBusy) return;
    setLastRequest(name);
    setError(undefined);
    setIsBusy(true);
    void sendRequest()
      .catch((cause: unknown) => {
        const signInError = describeSignInError(cause);
        if (name === 'submitCode' && signInError.kind === 'field') setCode('');
        setError(signInError);
      })
      .finally(() => setIsBusy(false));
  }

  function requestCode(): void {
    if (!z.email().safeParse(email.trim()).success) return setError(INVALID_EMAIL_ERROR);
    startRequest('requestCode', async () => {
      await api.requestCode(email.trim());
      setCode('');
      setResendTime(getTime() + RESEND_DELAY_MS);
    });
  }

  function submitDigits(digits: string): void {
    if (digits.length === CODE_LENGTH) startRequest('submitCode', () => dispatch(signIn(email.trim(), digits)));
  }

  return {
    email,
    code,
    resendTime,
    isBusy,
    error,
    requestCode,
    submitCode: () => submitDigits(code),
    retry: () => (lastRequest === 'requestCode' ? requestCode() : submitDigits(code)),
    changeEmail(text) {
      if (isBusy) return;
      setEmail(text);
      setError(undefined);
    },
    changeCode(text) {
      if (isBusy) return;
      const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
      setCode(digits);
      setError(undefined);
      submitDigits(digits);
    },
    returnToEmail() {
      setResendTime(undefined);
      setError(undefined);
    },
  };
}
