import { ABILITY_NAMES } from '@/constants/labels';
import { findBestAbility, readScore, readTotal, resolveAbility, resolveDice } from '@/rules/amounts';
import { getBaseWeaponId, listWeaponTargets } from '@/rules/proficiency-targets';
import {
  computeValue,
  createModifierTerm,
  createProficiencyTerm,
  createTerm,
  createUnappliedTerm,
  findInactiveReason,
  sumTerms,
  type ValueSpec,
} from '@/rules/sheet/compute-value';
import { defineValue, listAttackEffects, listEffects, type SheetContext } from '@/rules/sheet/context';
import type { Equipment } from '@/rules/sheet/equipment';
import { defineFormAttacks } from '@/rules/sheet/form-attacks';
import { defineFeatureDc } from '@/rules/sheet/save-dcs';
import type { AttackTag } from '@/types/effect';
import type { Ability, Dice } from '@/types/game';
import type { Weapon } from '@/types/item';
import type { ComputedValue, ResolvedRoll, Sheet, SheetAttack } from '@/types/sheet';

type AttackSource = Pick<SheetAttack, 'id' | 'name' | 'weapon'>;

/** An attack after `attackOption` effects have chosen its ability and dice. */
interface AttackProfile extends AttackSource {
  tags: AttackTag[];
  ability: Ability;
  dice: Dice;
  isProficient: boolean;
}

const UNARMED_STRIKE: AttackSource = { id: 'unarmed-strike', name: 'Unarmed Strike' };
const FLAT_DAMAGE: Dice = { count: 1, size: 1 };
const HEAVY_WEAPON_MIN_SCORE = 13;
const NATURAL_CRITICAL_ROLL = 20;

const ATTACK_COUNT_SPEC: ValueSpec = {
  label: 'Attacks per Attack action',
  format: 'number',
  glossaryId: 'attack',
  terms: [createTerm('Attack action', 1)],
  minimum: 1,
};

function listTags(context: SheetContext, weapon?: Weapon): AttackTag[] {
  if (!weapon) return ['unarmed', 'melee'];
  const weaponId = getBaseWeaponId(weapon);
  const tags: AttackTag[] = ['weapon', weapon.isRanged ? 'ranged' : 'melee', weapon.category, `item:${weaponId}`];
  if (weapon.properties.includes('light')) tags.push('light');
  if (weapon.properties.includes('finesse')) tags.push('finesse');
  if (context.build.chosenWeapons.some(({ id }) => id === weaponId)) tags.push('chosenWeapon');
  return tags;
}

function selectBetterDice(first: Dice, second: Dice): Dice {
  return second.count * (second.size + 1) > first.count * (first.size + 1) ? second : first;
}

function createProfile(context: SheetContext, source: AttackSource): AttackProfile {
  const { weapon } = source;
  const tags = listTags(context, weapon);
  const abilities: Ability[] = tags.includes('finesse') ? ['str', 'dex'] : [weapon?.isRanged ? 'dex' : 'str'];
  let dice = weapon?.damage ?? FLAT_DAMAGE;
  let isProficient = !weapon || listWeaponTargets(weapon).some((target) => context.proficiencies.has(target));

  for (const entry of listAttackEffects(context, source.id, tags, ['attackOption'])) {
    const { effect, owner } = entry;
    if (effect.op !== 'attackOption' || findInactiveReason(entry)) continue;
    if (effect.ability) abilities.push(resolveAbility(effect.ability, context, owner?.spellAbility));
    if (effect.dice) dice = selectBetterDice(dice, resolveDice(effect.dice, context, owner));
    if (effect.grantsProficiency) isProficient = true;
  }

  const ability = findBestAbility(context, abilities);
  if (ability === 'str') tags.push('usesStr');
  if (ability === 'dex') tags.push('usesDex');
  return { ...source, tags, ability, dice, isProficient };
}

/** Returns the score that a Heavy weapon needs and the character lacks, such as "Strength 13". */
function findHeavyWeaponShortfall(context: SheetContext, weapon?: Weapon): string | undefined {
  if (!weapon?.properties.includes('heavy')) return undefined;
  const ability = weapon.isRanged ? 'dex' : 'str';
  if (readScore(context, ability) >= HEAVY_WEAPON_MIN_SCORE) return undefined;
  return `${ABILITY_NAMES[ability]} ${HEAVY_WEAPON_MIN_SCORE}`;
}

function computeAttackRoll(context: SheetContext, profile: AttackProfile, key: string): ComputedValue {
  const proficiencyTerm = profile.isProficient
    ? createProficiencyTerm(context)
    : createUnappliedTerm('Proficiency Bonus', readTotal(context, 'proficiency'), 'Not proficient with this weapon');
  const terms = [createModifierTerm(context, profile.ability), proficiencyTerm];
  const effects = listAttackEffects(context, profile.id, profile.tags, [key, 'attack', 'd20']);
  const shortfall = findHeavyWeaponShortfall(context, profile.weapon);
  if (shortfall) {
    effects.push({ effect: { op: 'disadvantage', target: key }, sourceLabel: `Heavy weapon without ${shortfall}` });
  }
  return computeValue(
    context,
    { label: `${profile.name} attack`, format: 'd20', glossaryId: 'attack-roll', terms },
    effects,
  );
}

/** Flat weapon damage (the Blowgun) takes no ability modifier, while the Unarmed Strike's does. */
function computeDamageBonus(context: SheetContext, profile: AttackProfile, key: string): ComputedValue {
  const isFlat = profile.dice.size === 1;
  const terms = isFlat ? [createTerm('Base damage', profile.dice.count)] : [];
  if (!isFlat || !profile.weapon) terms.push(createModifierTerm(context, profile.ability));
  const effects = listAttackEffects(context, profile.id, profile.tags, [key, 'damage']);
  return computeValue(
    context,
    {
      label: `${profile.name} damage`,
      format: 'bonus',
      glossaryId: 'damage-roll',
      terms,
      minimum: isFlat ? 0 : undefined,
    },
    effects,
  );
}

/** The Light property's extra attack drops a positive ability modifier. */
function removeModifier(context: SheetContext, damage: ResolvedRoll, ability: Ability): ResolvedRoll {
  const { sourceLabel, value } = createModifierTerm(context, ability);
  const terms = damage.terms.map((term) =>
    term.sourceLabel === sourceLabel && value > 0
      ? createUnappliedTerm(sourceLabel, value, 'Not on the extra attack')
      : term,
  );
  return { ...damage, terms, bonus: sumTerms(terms) };
}

function defineAttack(context: SheetContext, profile: AttackProfile, flags: Sheet['flags']): SheetAttack {
  const { id, name, weapon, tags, ability, dice } = profile;
  const attackKey = `attack.roll.${id}`;
  const damageKey = `damage.${id}`;
  context.computedValues[attackKey] = computeAttackRoll(context, profile, attackKey);
  context.computedValues[damageKey] = computeDamageBonus(context, profile, damageKey);

  const { total: bonus, terms, bonusDice } = context.computedValues[damageKey];
  const damage: ResolvedRoll = {
    kind: 'damage',
    dice: dice.size === 1 ? undefined : dice,
    bonus,
    terms,
    bonusDice,
    damageTypes: [weapon?.damageType ?? 'bludgeoning'],
    repeatCount: 1,
  };
  const mastery = weapon && context.build.masteredWeaponIds.has(getBaseWeaponId(weapon)) ? weapon.mastery : undefined;
  const dcName = !weapon ? 'Grapple and Shove' : mastery === 'topple' ? `${name} Topple` : undefined;
  const isVersatileBetter = weapon?.versatileDamage && selectBetterDice(dice, weapon.versatileDamage) !== dice;
  const extraAttackDamage = flags.twoWeaponFighting ? damage : removeModifier(context, damage, ability);
  const countEffects = listAttackEffects(context, id, tags, ['attack.count']);
  return {
    id,
    name,
    weapon,
    attackKey,
    damageKey,
    dcKey: dcName && defineFeatureDc(context, id, dcName, ability),
    damage,
    lightAttackDamage: tags.includes('light') ? extraAttackDamage : undefined,
    versatileDice: isVersatileBetter ? weapon.versatileDamage : undefined,
    mastery,
    attackCount: computeValue(context, ATTACK_COUNT_SPEC, countEffects).total,
  };
}

/** Effects state how far the range widens. The value is the lowest Critical Hit roll of every `SheetAttack`. */
function defineCriticalRange(context: SheetContext): void {
  const spec: ValueSpec = {
    label: 'Lowest Critical Hit roll',
    format: 'number',
    glossaryId: 'critical-hit',
    terms: [],
  };
  const widening = computeValue(context, spec, listEffects(context, ['attack.critical']));
  const terms = widening.terms.map((term) => ({ ...term, value: 0 - term.value }));
  terms.unshift(createTerm('Natural 20', NATURAL_CRITICAL_ROLL));
  context.computedValues['attack.critical'] = computeValue(context, { ...spec, terms }, []);
}

function listWeaponWarnings(
  context: SheetContext,
  { id, weapon, isProficient }: AttackProfile,
): Sheet['equipmentWarnings'] {
  const shortfall = findHeavyWeaponShortfall(context, weapon);
  const messages: string[] = [];
  if (!isProficient) messages.push("You aren't proficient with it, so its attacks don't add your Proficiency Bonus.");
  if (shortfall) messages.push(`Needs ${shortfall}, so its attacks have Disadvantage.`);
  return messages.map((message) => ({ inventoryId: id, message }));
}

/** Returns the attacks of a Beast form, of equipped weapons, of chosen weapons not carried (a conjured pact weapon), and the Unarmed Strike. */
export function defineAttacks(
  context: SheetContext,
  { weapons }: Equipment,
  flags: Sheet['flags'],
): Pick<Sheet, 'attacks' | 'equipmentWarnings'> {
  defineValue(context, 'attack.count', ATTACK_COUNT_SPEC);
  defineCriticalRange(context);

  const equipped = weapons.map(({ inventoryId, name, item }) =>
    createProfile(context, { id: inventoryId, name, weapon: item }),
  );
  const conjured = (context.form ? [] : context.build.chosenWeapons)
    .filter((weapon) => !weapons.some(({ item }) => getBaseWeaponId(item) === weapon.id))
    .map((weapon) => createProfile(context, { id: `chosen-${weapon.id}`, name: weapon.name, weapon }));
  const profiles = [...equipped, ...conjured, createProfile(context, UNARMED_STRIKE)];
  return {
    attacks: [...defineFormAttacks(context), ...profiles.map((profile) => defineAttack(context, profile, flags))],
    equipmentWarnings: equipped.flatMap((profile) => listWeaponWarnings(context, profile)),
  };
}
