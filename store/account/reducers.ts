import { entitlementReducer, entitlementSchema } from '@/store/entitlement/slice';
import { portraitsStatusReducer } from '@/store/sync/portraits-status';

export const accountReducers = { entitlement: entitlementReducer, portraitsStatus: portraitsStatusReducer };

/** The slices of `accountReducers` that are stored on the device. */
export const accountSliceSchemas = { entitlement: entitlementSchema };
