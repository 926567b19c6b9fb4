import type { Creature, CreatureAction } from '@/types/creature';
import type { Ability, ActionType, SpeedKind } from '@/types/game';
import type { ResolvedRoll } from '@/types/sheet';

export interface StatBlockAction extends Pick<CreatureAction, 'name' | 'limit' | 'text'> {
  actionType: ActionType;
  attack?: { kind: 'melee' | 'ranged'; bonus: number; range: string };
  save?: { ability: Ability; dc: number };
  attackCount?: number;
  rolls: ResolvedRoll[];
}

/** A `Creature` with every formula evaluated. */
export interface StatBlock extends Omit<Creature, 'ac' | 'hp' | 'speeds' | 'actions'> {
  ac: number;
  hp: number;
  speeds: Partial<Record<SpeedKind, number>>;
  actions: StatBlockAction[];
}
