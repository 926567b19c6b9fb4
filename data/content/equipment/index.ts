import { ammunition } from '@/data/content/equipment/ammunition';
import { armor } from '@/data/content/equipment/armor';
import { artisanTools } from '@/data/content/equipment/artisan-tools';
import { focuses } from '@/data/content/equipment/focuses';
import { adventuringGear } from '@/data/content/equipment/gear';
import { martialWeapons } from '@/data/content/equipment/martial-weapons';
import { gamingSets, instruments, otherTools } from '@/data/content/equipment/other-tools';
import { packs } from '@/data/content/equipment/packs';
import { simpleWeapons } from '@/data/content/equipment/simple-weapons';
import type { Item } from '@/types/item';

export const items: Item[] = [
  ...simpleWeapons,
  ...martialWeapons,
  ...armor,
  ...artisanTools,
  ...otherTools,
  ...gamingSets,
  ...instruments,
  ...adventuringGear,
  ...ammunition,
  ...focuses,
  ...packs,
];
