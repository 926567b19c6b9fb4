import { entitlementReducer, entitlementSchema } from '@/store/entitlement/slice';

export const accountReducers = { entitlement: entitlementReducer };

/** The slices of `accountReducers` that are stored on the device. */
export const accountSliceSchemas = { entitlement: entitlementSchema };
