import { accountReducer, accountSchema } from '@/store/account/slice';
import { entitlementReducer, entitlementSchema } from '@/store/entitlement/slice';
import { syncActivityReducer } from '@/store/sync/activity';
import { portraitsStatusReducer } from '@/store/sync/portraits-status';
import { syncReducer, syncSchema } from '@/store/sync/slice';

export const accountReducers = {
  account: accountReducer,
  entitlement: entitlementReducer,
  sync: syncReducer,
  syncActivity: syncActivityReducer,
  portraitsStatus: portraitsStatusReducer,
};

/** The slices of `accountReducers` that are stored on the device. */
export const accountSliceSchemas = { account: accountSchema, entitlement: entitlementSchema, sync: syncSchema };
