import maxBy from 'lodash/maxBy';

import { buildEntitlement, type FakeSubscription, parseReceipt } from '@/dev/fakes/receipts';
import { createRecordTable, type RecordTable } from '@/dev/fakes/server/record-table';
import { createSignInCodes } from '@/dev/fakes/server/sign-in-codes';
import { ApiError } from '@/services/api/api-error';
import type { Api, ChangeListener, Entitlement } from '@/services/api/types';

const MAX_PUSH_RECORD_COUNT = 200;
/** The bytes FF D8 FF, with which every JPEG starts. */
const JPEG_BASE64_PREFIX = '/9j/';

interface Account {
  id: string;
  address: string;
  records: RecordTable;
  portraits: Map<string, string>;
}

interface MemoryServerOptions {
  getTime: () => number;
  createId: () => string;
  sendCode: (address: string, code: string) => void;
}

function copyThroughJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

function normalizeAddress(email: string): string {
  return email.trim().toLowerCase();
}

/** The API in memory. It passes the same contract tests as the Django server. */
export function createMemoryServer({ getTime, createId, sendCode }: MemoryServerOptions): Api {
  const codes = createSignInCodes(getTime);
  const accountsByAddress = new Map<string, Account>();
  const accountsByToken = new Map<string, Account>();
  const subscriptions = new Map<string, FakeSubscription & { accountId?: string }>();
  const tokensByListener = new Map<ChangeListener, string>();

  function getAccount(token: string): Account {
    const account = accountsByToken.get(token);
    if (!account) throw new ApiError('unauthenticated');
    return account;
  }

  function getAccountEntitlement({ id }: Account): Entitlement {
    const ownSubscriptions = [...subscriptions.values()].filter(({ accountId }) => accountId === id);
    return buildEntitlement(maxBy(ownSubscriptions, 'expiryTime'), getTime());
  }

  function getSubscribedAccount(token: string): Account {
    const account = getAccount(token);
    if (getAccountEntitlement(account).plan === 'none') throw new ApiError('subscription_inactive');
    return account;
  }

  function revokeToken(token: string): void {
    accountsByToken.delete(token);
    for (const [listener, listenerToken] of tokensByListener) {
      if (listenerToken === token && tokensByListener.delete(listener)) listener.onClose();
    }
  }

  return {
    requestCode: async (email) => sendCode(normalizeAddress(email), codes.issueCode(normalizeAddress(email))),
    async verifyCode(email, code) {
      const address = normalizeAddress(email);
      codes.redeemCode(address, code);
      const account = accountsByAddress.get(address) ?? {
        id: createId(),
        address,
        records: createRecordTable(getTime, createId),
        portraits: new Map(),
      };
      const token = createId();
      accountsByAddress.set(address, account);
      accountsByToken.set(token, account);
      return { token, accountId: account.id, entitlement: getAccountEntitlement(account) };
    },
    async signOut(token) {
      getAccount(token);
      revokeToken(token);
    },
    async deleteAccount(token) {
      const account = getAccount(token);
      accountsByAddress.delete(account.address);
      for (const [otherToken, owner] of accountsByToken) if (owner === account) revokeToken(otherToken);
    },
    async verifyReceipt({ receipt }, token) {
      const account = token ? getAccount(token) : undefined;
      const subscription = parseReceipt(receipt);
      const accountId = account?.id ?? subscriptions.get(subscription.id)?.accountId;
      subscriptions.set(subscription.id, { ...subscription, accountId });
      return account ? getAccountEntitlement(account) : buildEntitlement(subscription, getTime());
    },
    getEntitlement: async (token) => getAccountEntitlement(getAccount(token)),
    async pushRecords(token, records) {
      const account = getSubscribedAccount(token);
      if (records.length > MAX_PUSH_RECORD_COUNT) throw new ApiError('too_many_records');
      const previousChangeTime = account.records.getLastChangeTime();
      const results = copyThroughJson(records).map(account.records.pushRecord);
      const hasChanged = account.records.getLastChangeTime() !== previousChangeTime;
      for (const [listener, listenerToken] of tokensByListener) {
        if (hasChanged && listenerToken !== token && accountsByToken.get(listenerToken) === account) listener.onChange();
      }
      return copyThroughJson({ results, serverTime: new Date(getTime()).toISOString() });
    },
    async pullRecords(token, since) {
      const page = getSubscribedAccount(token).records.pullPage(since);
      return copyThroughJson({ ...page, serverTime: new Date(getTime()).toISOString() });
    },
    async uploadPortrait(token, portraitId, jpegBase64) {
      const account = getSubscribedAccount(token);
      if (!jpegBase64.startsWith(JPEG_BASE64_PREFIX)) throw new ApiError('image_invalid');
      account.portraits.set(portraitId, jpegBase64);
    },
    async downloadPortrait(token, portraitId) {
      const jpegBase64 = getAccount(token).portraits.get(portraitId);
      if (!jpegBase64) throw new ApiError('not_found');
      return jpegBase64;
    },
    deletePortrait: async (token, portraitId) => void getAccount(token).portraits.delete(portraitId),
    subscribeToChanges(token, listener) {
      tokensByListener.set(listener, token);
      return () => void tokensByListener.delete(listener);
    },
    getPageUrl: (page) => `https://castquill.example/${page}`,
  };
}
