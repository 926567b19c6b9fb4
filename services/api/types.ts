import type { components } from '@/services/api/schema';

type Schemas = components['schemas'];

export type Entitlement = Schemas['Entitlement'];
export type ErrorCode = Schemas['ErrorCode'];
export type PullResponse = Schemas['PullResponse'];
export type PushedRecord = Schemas['PushedRecord'];
export type PushResponse = Schemas['PushResponse'];
export type PushResult = Schemas['PushResult'];
export type Receipt = Schemas['Receipt'];
export type SignInResponse = Schemas['SignInResponse'];
export type SyncConflict = Schemas['SyncConflict'];
export type SyncRecord = Schemas['SyncRecord'];

export type LegalPage = 'terms' | 'privacy';

export interface ChangeListener {
  /** Called when the connection is ready, and each time another device has pushed. */
  onChange: () => void;
  /** Called at most once, and not after unsubscribing. */
  onClose: () => void;
}

/** The Castquill server. Every promise rejects with an `ApiError`. */
export interface Api {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignInResponse>;
  signOut(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
  /** With `token`, also attaches the subscription to that account. */
  verifyReceipt(receipt: Receipt, token?: string): Promise<Entitlement>;
  getEntitlement(token: string): Promise<Entitlement>;
  pushRecords(token: string, records: PushedRecord[]): Promise<PushResponse>;
  pullRecords(token: string, since?: string): Promise<PullResponse>;
  uploadPortrait(token: string, portraitId: string, jpegBase64: string): Promise<void>;
  downloadPortrait(token: string, portraitId: string): Promise<string>;
  deletePortrait(token: string, portraitId: string): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribeToChanges(token: string, listener: ChangeListener): () => void;
  getPageUrl(page: LegalPage): string;
}
