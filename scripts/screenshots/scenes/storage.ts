import { tapControl } from '@/scripts/browser/device';
import type { Scene } from '@/scripts/screenshots/scene';

export const scenes: Scene[] = [
  {
    name: 'storage',
    storageEntries: [['record/character/damaged', '{"schemaVersion":1,"data":']],
    async run({ page, capture }) {
      await capture('damaged');
      await tapControl(page, 'OK');
      await tapControl(page, /^Acid Splash,/);
      await page.evaluate('Storage.prototype.setItem = () => { throw new Error("The storage is full"); }; undefined');
      await tapControl(page, 'Add Acid Splash to favorites');
      await capture('full');
    },
  },
];
