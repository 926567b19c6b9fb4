import { arcaneSwordToMirageArcane } from '@/data/content/spells/level-7/arcane-sword-to-mirage-arcane';
import { planeShiftToTeleport } from '@/data/content/spells/level-7/plane-shift-to-teleport';
import type { SpellEntry } from '@/types/spell';

export const level7Spells: SpellEntry[] = [...arcaneSwordToMirageArcane, ...planeShiftToTeleport];
