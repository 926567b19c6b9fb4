import uniqBy from 'lodash/uniqBy';

import type { ResolvedRoll, Sheet } from '@/types/sheet';

/** Damage that the player may add to a hit. `note` says when, in the player's words. */
export interface ExtraDamage {
  name: string;
  note: string;
  roll: ResolvedRoll;
}

/** The dice that an active effect adds to any attack roll's hit in a circumstance, such as against a cursed target. */
export function listEffectDamage({ activeEffects }: Sheet): ExtraDamage[] {
  return activeEffects.flatMap(({ name, definition }) =>
    definition.effects.flatMap((effect): ExtraDamage[] => {
      if (effect.op !== 'bonusDie' || effect.target !== 'damage' || !effect.circumstance) return [];
      const damageTypes = effect.damageType ? [effect.damageType] : [];
      const roll: ResolvedRoll = {
        kind: 'damage',
        dice: effect.dice,
        bonus: 0,
        terms: [],
        bonusDice: [],
        damageTypes,
        repeatCount: 1,
      };
      return [{ name, note: `Add it ${effect.circumstance}.`, roll }];
    }),
  );
}

/** The riders that cost nothing, then `listEffectDamage`. Riders that share a label, and an effect that a rider is named after, appear once. */
export function listWeaponExtraDamage(sheet: Sheet): ExtraDamage[] {
  const riderDamage = sheet.actions
    .filter(({ definition, unmetReason }) => definition.isRider && !definition.costs?.length && !unmetReason)
    .filter(({ rolls }) => rolls[0]?.kind === 'damage')
    .map(({ definition, rolls: [roll] }) => ({ name: roll.label ?? definition.name, note: definition.summary, roll }));
  const effectDamage = listEffectDamage(sheet).filter(
    (entry) => !riderDamage.some(({ name }) => name.startsWith(entry.name)),
  );
  return [...uniqBy(riderDamage, 'name'), ...effectDamage];
}
