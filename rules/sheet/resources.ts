import { resolveAmount } from '@/rules/amounts';
import type { BenefitSource } from '@/rules/progression/build';
import { createTerm } from '@/rules/sheet/compute-value';
import { defineValue, type SheetContext } from '@/rules/sheet/context';
import { describeAmount } from '@/rules/describe-amount';
import type { ResourceDef } from '@/types/feature';
import type { SheetResource } from '@/types/sheet';

type ResourceSource = Pick<BenefitSource, 'sourceLabel'> & Partial<Pick<BenefitSource, 'owner' | 'text'>>;

/** Defines `resource.<id>` and returns the evaluated resource. */
export function defineResource(
  context: SheetContext,
  definition: ResourceDef,
  origin: SheetResource['origin'],
  { sourceLabel, owner, text }: ResourceSource,
): SheetResource {
  const { id, name, kind, refresh, shortRestAmount = 0, dieSize } = definition;
  const detail = describeAmount(definition.max, context, owner);
  const { total: max } = defineValue(context, `resource.${id}`, {
    label: name,
    format: 'number',
    glossaryId: 'limited-use-features',
    terms: [createTerm(sourceLabel, resolveAmount(definition.max, context, owner), detail)],
    minimum: 0,
  });
  return {
    id,
    name,
    kind,
    max,
    refresh,
    shortRestAmount: resolveAmount(shortRestAmount, context, owner),
    dieSize: dieSize === undefined ? undefined : resolveAmount(dieSize, context, owner),
    sourceLabel,
    origin,
    text,
  };
}

/** Returns the resources of features, item charges and the player's counters. A feature's is left out while its maximum is 0. */
export function defineResources(context: SheetContext): SheetResource[] {
  const { resources, character } = context.build;
  const featureResources = [...resources.values()]
    .map(({ definition, source }) => defineResource(context, definition, 'feature', source))
    .filter(({ max }) => max > 0);
  const itemCharges = character.items.flatMap(({ id, custom }) => {
    if (!custom?.charges) return [];
    const definition: ResourceDef = { ...custom.charges, id: `item/${id}`, name: custom.name, kind: 'counter' };
    return [defineResource(context, definition, 'item', { sourceLabel: 'Item charges', text: custom.notes })];
  });
  const customCounters = character.customCounters.map((definition) =>
    defineResource(context, definition, 'custom', { sourceLabel: 'Your counter' }),
  );
  return [...featureResources, ...itemCharges, ...customCounters];
}
