import type { SystemSearch } from '@/services/system-search/types';

export function createSystemSearch(): SystemSearch {
  throw new Error('createSystemSearch is not implemented');
}
