import { SKILL_IDS } from '@/constants/game';
import type { Build } from '@/rules/progression/build';
import { collectBuild } from '@/rules/progression/collect-build';
import { calculateCarriedWeight } from '@/rules/inventory';
import { findMulticlassProblem } from '@/rules/multiclassing';
import { defineAbilityScores, defineCapacities, defineProficiencyBonus } from '@/rules/sheet/abilities';
import { defineActions } from '@/rules/sheet/actions';
import { defineArmorClass } from '@/rules/sheet/armor-class';
import { defineAttacks } from '@/rules/sheet/attacks';
import { findActiveForm, listFormEffects, mergeEquipment, suppressSpeciesEffects } from '@/rules/sheet/beast-form';
import { createSheetContext, listEffects, registerEffect, type SheetContext } from '@/rules/sheet/context';
import { defineAbilityChecks, defineSavingThrows } from '@/rules/sheet/d20-tests';
import { applyArmorPenalties, collectEquipment, type Equipment } from '@/rules/sheet/equipment';
import { collectFlags, collectProficiencies, listDefenses } from '@/rules/sheet/grants';
import { defineMaxHitPoints, listHitDice } from '@/rules/sheet/hit-points';
import { listOpenItems, listSheetChoices } from '@/rules/sheet/open-items';
import { collectPlayEffects, type PlayEffects } from '@/rules/sheet/play-effects';
import { defineResources } from '@/rules/sheet/resources';
import { defineSenses, defineSpeeds } from '@/rules/sheet/speeds-and-senses';
import { defineSpellSlots } from '@/rules/sheet/spell-slots';
import { defineSpellcasting } from '@/rules/sheet/spellcasting';
import type { Adjustment, Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { StateRequirement } from '@/types/effect';
import type { Sheet, SheetClass, SheetForm, SheetPlayInput, SourcedEffect } from '@/types/sheet';

function collectStates({ armor, shield }: Equipment, play: PlayEffects): Set<StateRequirement> {
  const states = new Set<StateRequirement>([armor ? 'armored' : 'unarmored']);
  if (!shield) states.add('noShield');
  if (armor?.item.category !== 'heavy') states.add('noHeavyArmor');
  if (!play.conditions.includes('incapacitated')) states.add('notIncapacitated');
  play.activeEffects.forEach(({ id }) => states.add(`active:${id}`));
  return states;
}

function convertAdjustment({ id, target, label, value }: Adjustment): SourcedEffect {
  return { effect: { op: 'add', target, value }, sourceLabel: label, detail: 'Your adjustment', adjustmentId: id };
}

function prepareContext(build: Build, equipment: Equipment, play: PlayEffects, form?: SheetForm): SheetContext {
  const context = createSheetContext(build, collectStates(equipment, play), form);
  const bodyEffects = form ? [...suppressSpeciesEffects(build), ...listFormEffects(build, form)] : build.effects;
  const adjustments = build.character.adjustments.map(convertAdjustment);
  for (const entry of [...bodyEffects, ...equipment.effects, ...adjustments, ...play.effects]) {
    registerEffect(context, entry);
  }
  collectProficiencies(context);
  return context;
}

/** A Beast form keeps the Hit Points of the character's own body, so `ownContext` has no form. */
function defineOwnMaxHitPoints(context: SheetContext, ownContext: SheetContext): number {
  defineProficiencyBonus(ownContext);
  defineAbilityScores(ownContext);
  const baseMaxHp = defineMaxHitPoints(ownContext);
  context.computedValues['hp.max'] = ownContext.computedValues['hp.max'];
  return baseMaxHp;
}

function listSheetClasses({ classes }: Build): SheetClass[] {
  return classes.map(({ classId, definition, level, subclass }) => ({
    classId,
    name: definition.name,
    level,
    subclassId: subclass?.id,
    subclassName: subclass?.name,
  }));
}

function listMulticlassWarnings(build: Build): string[] {
  if (build.classes.length < 2) return [];
  return build.classes.flatMap(({ definition }) => findMulticlassProblem(build, definition) ?? []);
}

/** Computes everything that follows from the character's decisions. Missing content and incomplete drafts never throw. */
export function deriveSheet(character: Character, content: Content, playState?: SheetPlayInput): Sheet {
  const build = collectBuild(character, content);
  const species = build.index.species.get(character.speciesId);
  const play = collectPlayEffects(build, playState);
  const form = findActiveForm(build, play.activeEffects);
  const ownEquipment = collectEquipment(build);
  const equipment = form ? mergeEquipment(ownEquipment) : ownEquipment;
  const context = prepareContext(build, equipment, play, form);

  // Each step can read the values of the steps above it.
  defineProficiencyBonus(context);
  defineAbilityScores(context);
  const armorWarnings = applyArmorPenalties(context, equipment);
  const baseMaxHp = form
    ? defineOwnMaxHitPoints(context, prepareContext(build, ownEquipment, play))
    : defineMaxHitPoints(context);
  defineSpeeds(context, species);
  defineSenses(context, species);
  defineArmorClass(context, equipment);
  defineCapacities(context);
  defineSavingThrows(context);
  defineAbilityChecks(context);
  const flags = collectFlags(context);
  const { attacks, equipmentWarnings: weaponWarnings } = defineAttacks(context, equipment, flags);
  const slots = defineSpellSlots(context);
  const resources = defineResources(context);
  const { spellcasting, spells, resources: freeUseResources } = defineSpellcasting(context, flags);
  const actions = defineActions(context, slots);

  return {
    characterId: character.id,
    level: build.level,
    classes: listSheetClasses(build),
    species,
    background: build.index.backgrounds.get(character.backgroundId),
    size: form?.statBlock.size ?? build.size,
    featIds: build.feats.map(({ definition }) => definition),
    invocationIds: build.invocationIds,
    skillProfs: SKILL_IDS.filter((skillId) => context.proficiencies.has(`skill.${skillId}`)),
    baseMaxHp,
    computedValues: context.computedValues,
    features: build.features,
    proficiencies: [...context.proficiencies.values()],
    defenses: listDefenses(context),
    flags,
    hitDice: listHitDice(build.classes),
    ...slots,
    spellcasting,
    spells,
    spellRollEffects: listEffects(context, ['spell.damage', 'spell.damageDie', 'spell.healing']),
    resources: [...resources, ...freeUseResources],
    actions,
    attacks,
    conditions: play.conditions,
    activeEffects: play.activeEffects,
    form,
    bestiary: { creatures: build.index.creatures, summons: build.index.summons },
    choices: listSheetChoices(build),
    openItems: listOpenItems(build, spellcasting),
    equipmentWarnings: [...armorWarnings, ...weaponWarnings],
    multiclassWarnings: listMulticlassWarnings(build),
    carriedWeightLb: calculateCarriedWeight(character, build.index),
  };
}
