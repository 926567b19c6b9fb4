import type { AccountServices } from '@/services/account/types';
import type { FileService } from '@/services/files/types';
import type { PagerComponent } from '@/services/pager/types';
import type { PhotoPicker, PortraitStore } from '@/services/portraits/types';
import type { KeyValueStorage } from '@/services/storage';
import type { SystemSearch } from '@/services/system-search/types';

/** Everything outside the app's own process. The entry point decides which implementations the app gets. */
export interface Services extends AccountServices {
  storage: KeyValueStorage;
  createId: () => string;
  /** A cryptographic hash of `text`. */
  calculateDigest: (text: string) => Promise<string>;
  /** The device's clock, in epoch milliseconds. */
  getTime: () => number;
  /** A number from 0 up to, but not including, 1. */
  getRandom: () => number;
  Pager: PagerComponent;
  photoPicker: PhotoPicker;
  portraits: PortraitStore;
  files: FileService;
  systemSearch: SystemSearch;
}
