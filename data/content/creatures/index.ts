import { beasts } from '@/data/content/creatures/beasts';
import { specialFamiliars } from '@/data/content/creatures/special-familiars';
import {
  animatedObjects,
  arcaneHand,
  draconicSpirit,
  insects,
  phantomSteed,
  steeds,
  unseenServant,
} from '@/data/content/creatures/spell-creatures';
import { undead } from '@/data/content/creatures/undead';
import type { Creature } from '@/types/creature';

export const creatures: Creature[] = [
  ...beasts,
  ...specialFamiliars,
  ...undead,
  ...animatedObjects,
  ...steeds,
  ...insects,
  arcaneHand,
  draconicSpirit,
  phantomSteed,
  unseenServant,
];
