import { createDice, getClassLevel } from '@/data/content/classes/builders/amounts';
import type { ActionDef, FeatureRoll } from '@/types/feature';
import type { Ability } from '@/types/game';

/** Returns the Sneak Attack damage that remains after `forgoneDiceCount` dice pay for Cunning Strike effects. */
export function createSneakAttackRoll(forgoneDiceCount = 0): FeatureRoll {
  const diceCount = getClassLevel('rogue', { multiplier: 0.5, roundsUp: true, offset: -forgoneDiceCount });
  return { kind: 'damage', label: 'Sneak Attack', dice: createDice(diceCount, 6) };
}

interface CunningStrikeOptions {
  id: string;
  name: string;
  diceCost: number;
  summary: string;
  saveAbility?: Ability;
}

export function createCunningStrike({ id, name, diceCost, summary, saveAbility }: CunningStrikeOptions): ActionDef {
  return {
    id: `cunning-strike-${id}`,
    name: `Cunning Strike: ${name}`,
    actionType: 'free',
    isRider: true,
    summary: `Costs ${diceCost}d6 of Sneak Attack. ${summary}`,
    save: saveAbility && { ability: saveAbility, dcAbility: 'dex' },
    rolls: [createSneakAttackRoll(diceCost)],
  };
}
