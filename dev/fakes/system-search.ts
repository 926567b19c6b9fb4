import type { SearchItem, SystemSearch } from '@/services/system-search/types';

export interface FakeSystemSearch extends SystemSearch {
  items: SearchItem[];
  replaceCount: number;
  /** Simulates a tap on a result while the app runs. */
  openUrl(url: string): void;
}

export function createFakeSystemSearch(launchUrl?: string): FakeSystemSearch {
  const listeners = new Set<(url: string) => void>();
  const search: FakeSystemSearch = {
    items: [],
    replaceCount: 0,
    async replaceItems(items) {
      search.items = items;
      search.replaceCount += 1;
    },
    takeLaunchUrl: () => launchUrl,
    subscribeToOpenedUrls(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
  return search;
}
