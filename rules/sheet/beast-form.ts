import { SENSE_KINDS, SPEED_KINDS } from '@/constants/game';
import { listCreatureDefenses, resolveStatBlock } from '@/rules/creatures/stat-block';
import { SPECIES_OWNER_ID, type Build } from '@/rules/progression/build';
import { findInlineOption } from '@/rules/progression/selection-checks';
import type { Equipment } from '@/rules/sheet/equipment';
import type { Effect } from '@/types/effect';
import type { ActionDef } from '@/types/feature';
import type { SheetActiveEffect, SheetForm, SourcedEffect } from '@/types/sheet';
import type { StatBlock } from '@/types/stat-block';

const PHYSICAL_ABILITIES = ['str', 'dex', 'con'] as const;

export const LOST_IN_FORM_REASON = 'Not while you are a Beast';

/** Returns the forms that the character knows for `definition`, or undefined when it is not a shape-shifting action. */
export function listKnownForms(build: Build, { formChoiceId }: ActionDef): StatBlock[] | undefined {
  if (formChoiceId === undefined) return undefined;
  const choice = build.choices.find(({ id }) => id === formChoiceId);
  if (!choice) return [];
  return choice.selectedIds.flatMap((optionId) => {
    const creature = build.index.creatures.get(findInlineOption(choice.definition, optionId)?.creatureId ?? '');
    return creature ? [resolveStatBlock(creature)] : [];
  });
}

/** A form that the character stops knowing while in it lasts until it ends. */
export function findActiveForm(build: Build, activeEffects: SheetActiveEffect[]): SheetForm | undefined {
  for (const { id, name, sourceKind, variantId = '' } of activeEffects) {
    const isShapeShift = sourceKind === 'action' && build.actions.get(id)?.definition.formChoiceId !== undefined;
    const creature = isShapeShift && build.index.creatures.get(variantId);
    if (creature) return { actionId: id, actionName: name, statBlock: resolveStatBlock(creature) };
  }
  return undefined;
}

/** Gear merges into the form, so its effects are listed without being applied. */
export function mergeEquipment({ effects }: Equipment): Equipment {
  return { weapons: [], effects: effects.map((entry) => ({ ...entry, unmetReason: LOST_IN_FORM_REASON })) };
}

/** A form replaces the species' traits, but proficiencies and languages stay. */
export function suppressSpeciesEffects({ effects }: Build): SourcedEffect[] {
  return effects.map((entry) => {
    const isKept = entry.ownerId !== SPECIES_OWNER_ID || ['proficiency', 'expertise'].includes(entry.effect.op);
    return isKept ? entry : { ...entry, unmetReason: LOST_IN_FORM_REASON };
  });
}

function createSetEffects(
  prefix: string,
  kinds: readonly string[],
  values: Record<string, number | undefined> = {},
): Effect[] {
  return kinds.flatMap((kind): Effect[] => {
    const value = values[kind];
    return value ? [{ op: 'set', target: `${prefix}.${kind}`, value }] : [];
  });
}

/** The form's part of the sheet, other than the bases that it replaces: Speed, Armor Class and attacks. */
export function listFormEffects(build: Build, { actionName, statBlock }: SheetForm): SourcedEffect[] {
  const { name, abilities, speeds, senses, saves = {}, skills = {} } = statBlock;
  const proficiencyTargets = [
    ...Object.keys(saves).map((ability) => `save.${ability}`),
    ...Object.keys(skills).map((skillId) => `skill.${skillId}`),
  ];
  const effects: Effect[] = [
    ...PHYSICAL_ABILITIES.map((ability): Effect => ({
      op: 'override',
      target: `ability.${ability}`,
      value: abilities[ability] ?? 0,
    })),
    ...createSetEffects(
      'speed',
      SPEED_KINDS.filter((kind) => kind !== 'walk'),
      speeds,
    ),
    ...createSetEffects('sense', SENSE_KINDS, senses),
    ...proficiencyTargets.map((target): Effect => ({ op: 'proficiency', target })),
    ...listCreatureDefenses(statBlock).map(({ kind, target }): Effect => ({ op: kind, target })),
  ];
  const entries = effects.map((effect) => ({ effect, sourceLabel: name, detail: actionName }));
  const canCast = build.effects.some(({ effect }) => effect.op === 'flag' && effect.target === 'castsInBeastForm');
  const castingLock: SourcedEffect = { effect: { op: 'flag', target: 'noSpellcasting' }, sourceLabel: actionName };
  return canCast ? entries : [...entries, castingLock];
}
