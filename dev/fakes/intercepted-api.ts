import type { Api } from '@/services/api/types';

export type RequestName = Exclude<keyof Api, 'subscribeToChanges' | 'getPageUrl'>;

/** Wraps one request. It may delay, fail or answer it, or choose the server that `send` goes to. */
export type Interceptor = <Result>(send: (api: Api) => Promise<Result>, name: RequestName) => Promise<Result>;

export function interceptRequests(intercept: Interceptor): Pick<Api, RequestName> {
  return {
    requestCode: (...values) => intercept((api) => api.requestCode(...values), 'requestCode'),
    verifyCode: (...values) => intercept((api) => api.verifyCode(...values), 'verifyCode'),
    signOut: (...values) => intercept((api) => api.signOut(...values), 'signOut'),
    deleteAccount: (...values) => intercept((api) => api.deleteAccount(...values), 'deleteAccount'),
    verifyReceipt: (...values) => intercept((api) => api.verifyReceipt(...values), 'verifyReceipt'),
    getEntitlement: (...values) => intercept((api) => api.getEntitlement(...values), 'getEntitlement'),
    pushRecords: (...values) => intercept((api) => api.pushRecords(...values), 'pushRecords'),
    pullRecords: (...values) => intercept((api) => api.pullRecords(...values), 'pullRecords'),
    uploadPortrait: (...values) => intercept((api) => api.uploadPortrait(...values), 'uploadPortrait'),
    downloadPortrait: (...values) => intercept((api) => api.downloadPortrait(...values), 'downloadPortrait'),
    deletePortrait: (...values) => intercept((api) => api.deletePortrait(...values), 'deletePortrait'),
  };
}
