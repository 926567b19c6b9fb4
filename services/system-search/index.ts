import { NativeModule, requireNativeModule } from 'expo';

import type { SearchItem, SystemSearch } from '@/services/system-search/types';

declare class SystemSearchModule extends NativeModule<{ onOpenUrl: (event: { url: string }) => void }> {
  replaceItems(items: SearchItem[]): Promise<void>;
  takeLaunchUrl(): string | null;
}

/** Core Spotlight on iOS and AppSearch on Android, through `modules/system-search`. */
export function createSystemSearch(): SystemSearch {
  const nativeModule = requireNativeModule<SystemSearchModule>('SystemSearch');
  return {
    replaceItems: (items) => nativeModule.replaceItems(items),
    takeLaunchUrl: () => nativeModule.takeLaunchUrl() ?? undefined,
    subscribeToOpenedUrls(listener) {
      const subscription = nativeModule.addListener('onOpenUrl', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
