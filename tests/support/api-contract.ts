import { randomUUID } from 'node:crypto';

import times from 'lodash/times';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import type { TestServer } from '@/tests/support/account-services';
import {
  createPushedRecord,
  createReceipt,
  DAY_MS,
  requestSession,
  subscribeAccount,
} from '@/tests/support/sync-devices';

const [FIRST_TIME, SECOND_TIME, THIRD_TIME] = ['01', '02', '03'].map((day) => `2026-02-${day}T00:00:00.000Z`);

function createEmail() {
  return `${randomUUID()}@example.com`;
}

function createVersion(name: string, updatedAt: string, baseUpdatedAt: string | null = null) {
  return createPushedRecord({ data: { name }, updatedAt, baseUpdatedAt });
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

/** What the app relies on in a server. It runs against the in-memory fake and against Django. */
export function describeApiContract(getServer: () => TestServer) {
  async function openSubscriber() {
    const { api } = getServer();
    const token = await subscribeAccount(getServer(), createEmail());
    return { api, token };
  }

  async function mailCode() {
    const { api, readCode } = getServer();
    const email = createEmail();
    await api.requestCode(email);
    return { api, email, code: await readCode(email) };
  }

  describe('sign-in', () => {
    test('a wrong code reports the remaining attempts', async () => {
      const { api, email, code } = await mailCode();
      await expect(api.verifyCode(email, getWrongCode(code))).rejects.toMatchObject({
        code: 'code_incorrect',
        details: { attemptsRemaining: 4 },
      });
    });

    test('five wrong codes exhaust the right one', async () => {
      const { api, email, code } = await mailCode();
      for (let count = 0; count < 5; count += 1) await api.verifyCode(email, getWrongCode(code)).catch(() => undefined);
      await expect(api.verifyCode(email, code)).rejects.toMatchObject({ code: 'code_exhausted' });
    });

    test('a code works once', async () => {
      const { api, email, code } = await mailCode();
      await api.verifyCode(email, code);
      await expect(api.verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
    });

    test('signing out revokes only that token', async () => {
      const { api } = getServer();
      const email = createEmail();
      const phone = await requestSession(getServer(), email);
      const tablet = await requestSession(getServer(), email);
      await api.signOut(phone.token);
      await expect(api.getEntitlement(phone.token)).rejects.toMatchObject({ code: 'unauthenticated' });
      await expect(api.getEntitlement(tablet.token)).resolves.toMatchObject({ plan: 'none' });
    });

    test('an address gets a new account after deletion', async () => {
      const email = createEmail();
      const deleted = await requestSession(getServer(), email);
      await getServer().api.deleteAccount(deleted.token);
      expect((await requestSession(getServer(), email)).accountId).not.toBe(deleted.accountId);
    });
  });

  describe('billing', () => {
    test('a receipt verifies without an account', async () => {
      await expect(getServer().api.verifyReceipt(createReceipt())).resolves.toMatchObject({ plan: 'yearly' });
    });

    test('an expired receipt gives no plan', async () => {
      const entitlement = await getServer().api.verifyReceipt(createReceipt(Date.now() - DAY_MS));
      expect(entitlement).toMatchObject({ plan: 'none', expiresAt: null });
    });

    test('a malformed receipt is refused', async () => {
      const verification = getServer().api.verifyReceipt({ platform: 'android', receipt: 'malformed' });
      await expect(verification).rejects.toMatchObject({ code: 'receipt_invalid' });
    });

    test('a second device gets the subscription at sign-in', async () => {
      const email = createEmail();
      await subscribeAccount(getServer(), email);
      expect((await requestSession(getServer(), email)).entitlement.plan).toBe('yearly');
    });

    test('sync needs a subscription', async () => {
      const { token } = await requestSession(getServer(), createEmail());
      await expect(getServer().api.pullRecords(token)).rejects.toMatchObject({ code: 'subscription_inactive' });
    });
  });

  describe('sync', () => {
    test('a pull returns a pushed record as it was sent', async () => {
      const { api, token } = await openSubscriber();
      const { baseUpdatedAt, ...record } = createPushedRecord();
      await api.pushRecords(token, [{ ...record, baseUpdatedAt }]);
      expect((await api.pullRecords(token)).records).toEqual([record]);
    });

    test("an account does not see another's records", async () => {
      const { api, token } = await openSubscriber();
      await api.pushRecords(token, [createPushedRecord()]);
      expect((await api.pullRecords((await openSubscriber()).token)).records).toEqual([]);
    });

    test('repeating a push changes nothing', async () => {
      const { api, token } = await openSubscriber();
      const { results } = await api.pushRecords(token, [createPushedRecord(), createPushedRecord()]);
      expect(results.map(({ status }) => status)).toEqual(['applied', 'unchanged']);
    });

    test('an older version gets the winner back and becomes a conflict', async () => {
      const { api, token } = await openSubscriber();
      await api.pushRecords(token, [createVersion('newer', SECOND_TIME)]);
      const { results } = await api.pushRecords(token, [createVersion('older', FIRST_TIME)]);
      expect(results).toMatchObject([{ status: 'superseded', record: { data: { name: 'newer' } } }]);
      expect((await api.pullRecords(token)).conflicts).toMatchObject([{ record: { data: { name: 'older' } } }]);
    });

    test('only a version that the winner never saw becomes a conflict', async () => {
      const { api, token } = await openSubscriber();
      await api.pushRecords(token, [
        createVersion('seen', FIRST_TIME),
        createVersion('unseen', SECOND_TIME, FIRST_TIME),
        createVersion('winner', THIRD_TIME, FIRST_TIME),
      ]);
      expect((await api.pullRecords(token)).conflicts).toMatchObject([{ record: { data: { name: 'unseen' } } }]);
    });

    test('a losing play state is not kept', async () => {
      const { api, token } = await openSubscriber();
      const versions = [createVersion('newer', SECOND_TIME), createVersion('older', FIRST_TIME)];
      await api.pushRecords(
        token,
        versions.map((version) => ({ ...version, kind: 'playState' })),
      );
      expect((await api.pullRecords(token)).conflicts).toEqual([]);
    });

    test('an old edit that is pushed late still follows the cursor', async () => {
      const { api, token } = await openSubscriber();
      await api.pushRecords(token, [createPushedRecord({ id: 'recent', updatedAt: THIRD_TIME })]);
      const { nextSince } = await api.pullRecords(token);
      await api.pushRecords(token, [createPushedRecord({ id: 'late', updatedAt: FIRST_TIME })]);
      expect((await api.pullRecords(token, nextSince)).records).toMatchObject([{ id: 'late' }]);
    });

    test('pages hold every record once', async () => {
      const { api, token } = await openSubscriber();
      const records = times(250, (index) => createPushedRecord({ id: `record-${index}`, data: {} }));
      await api.pushRecords(token, records.slice(0, 200));
      await api.pushRecords(token, records.slice(200));
      const firstPage = await api.pullRecords(token);
      const lastPage = await api.pullRecords(token, firstPage.nextSince);
      expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
      expect([...firstPage.records, ...lastPage.records].map(({ id }) => id)).toEqual(records.map(({ id }) => id));
    });

    test.each([
      ['record_future_dated', { updatedAt: new Date(Date.now() + DAY_MS).toISOString() }],
      ['record_too_large', { data: { notes: 'é'.repeat(200_000) } }],
      ['record_too_deep', { data: { items: JSON.parse('['.repeat(32) + ']'.repeat(32)) } }],
      ['record_invalid', { data: { notes: '\0' } }],
      ['record_invalid', { data: { notes: '\uD83D' } }],
    ])('%s rejects one record and no other', async (code, overrides) => {
      const { api, token } = await openSubscriber();
      const { results } = await api.pushRecords(token, [createPushedRecord(overrides), createPushedRecord()]);
      expect(results).toMatchObject([{ status: 'rejected', error: { code } }, { status: 'applied' }]);
    });
  });

  describe('portraits', () => {
    test('a portrait can be downloaded until it is deleted', async () => {
      const { api, token } = await openSubscriber();
      const portraitId = randomUUID();
      const image = sharp({ create: { width: 24, height: 24, channels: 3, background: 'gold' } });
      await api.uploadPortrait(token, portraitId, (await image.jpeg().toBuffer()).toString('base64'));

      const download = Buffer.from(await api.downloadPortrait(token, portraitId), 'base64');
      expect(await sharp(download).metadata()).toMatchObject({ format: 'jpeg', width: 24 });
      await api.deletePortrait(token, portraitId);
      await expect(api.downloadPortrait(token, portraitId)).rejects.toMatchObject({ code: 'not_found' });
    });

    test('a file that is no image is refused', async () => {
      const { api, token } = await openSubscriber();
      await expect(api.uploadPortrait(token, randomUUID(), btoa('text'))).rejects.toMatchObject({
        code: 'image_invalid',
      });
    });
  });
}
