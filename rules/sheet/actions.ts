import { resolveActionRolls } from '@/rules/action-rolls';
import { resolveAbility } from '@/rules/amounts';
import { findOwnerClass, SPECIES_OWNER_ID, type Sourced } from '@/rules/progression/build';
import { listKnownForms, LOST_IN_FORM_REASON } from '@/rules/sheet/beast-form';
import { findUnmetStateReason, type SheetContext } from '@/rules/sheet/context';
import { defineFeatureDc, defineSpellNumbers } from '@/rules/sheet/save-dcs';
import type { SlotCounts } from '@/rules/slot-tables';
import type { ActionDef } from '@/types/feature';
import type { SheetAction } from '@/types/sheet';

function findLowestSlotLevel(definition: ActionDef, { spellSlots, pactSlots }: SlotCounts): number | undefined {
  const cost = definition.costs?.find((entry) => entry.kind === 'slot');
  if (!cost) return undefined;
  const minLevel = cost.minLevel ?? 1;
  const hasSpellSlot = !cost.isPactOnly && spellSlots[minLevel] > 0;
  return hasSpellSlot ? minLevel : Math.max(minLevel, pactSlots.level);
}

/** An action that names `spellcasting` inside a casting class uses that class's spell save DC. */
function defineActionDc(context: SheetContext, { definition, source }: Sourced<ActionDef>): string | undefined {
  if (!definition.save) return undefined;
  const { dcAbility } = definition.save;
  const ability = resolveAbility(dcAbility, context, source.owner.spellAbility);
  const ownerClass = findOwnerClass(context.build, source.owner);
  return dcAbility === 'spellcasting' && ownerClass?.spellcasting
    ? defineSpellNumbers(context, ability, ownerClass.classId).dcKey
    : defineFeatureDc(context, definition.id, definition.name, ability);
}

export function defineActions(context: SheetContext, slots: SlotCounts): SheetAction[] {
  return [...context.build.actions.values()].map((action) => {
    const { definition, source } = action;
    const { spellAbility } = source.owner;
    const isLostInForm = context.form !== undefined && source.owner.id === SPECIES_OWNER_ID;
    return {
      definition,
      sourceLabel: source.sourceLabel,
      text: source.text,
      classId: source.owner.classId,
      spellAbility,
      dcKey: defineActionDc(context, action),
      unmetReason: isLostInForm ? LOST_IN_FORM_REASON : findUnmetStateReason(context, definition.requires),
      rolls: resolveActionRolls({ definition, spellAbility }, context, findLowestSlotLevel(definition, slots)),
      forms: listKnownForms(context.build, definition),
    };
  });
}
