import partition from 'lodash/partition';
import upperFirst from 'lodash/upperFirst';

import { SENSE_KINDS, SPEED_KINDS } from '@/constants/game';
import {
  computeValue,
  createTerm,
  findInactiveReason,
  isNumericEntry,
  resolveEffectAmount,
  type ValueSpec,
} from '@/rules/sheet/compute-value';
import { defineValue, listEffects, type SheetContext } from '@/rules/sheet/context';
import type { Species } from '@/types/character-option';
import type { SpeedKind } from '@/types/game';
import type { SourcedEffect } from '@/types/sheet';

const DEFAULT_SPEED = 30;

/** A granted range is a base whether written as `set` or `max`, so that bonuses and penalties apply on top of it. */
function convertMaxToSet(entry: SourcedEffect): SourcedEffect {
  return entry.effect.op === 'max' ? { ...entry, effect: { ...entry.effect, op: 'set' } } : entry;
}

function isCopiedSpeed(entry: SourcedEffect): boolean {
  if (!isNumericEntry(entry)) return false;
  const { value } = entry.effect;
  return typeof value === 'object' && value.from === 'value' && value.key.startsWith('speed.');
}

function isActiveBase(entry: SourcedEffect): boolean {
  return entry.effect.op === 'set' && !findInactiveReason(entry);
}

/** A speed "equal to your Speed" already holds the effects on all speeds, so those apply only to a fixed speed. */
function defineSpecialSpeed(context: SheetContext, kind: SpeedKind): void {
  const key = `speed.${kind}`;
  const label = `${upperFirst(kind)} Speed`;
  const spec: ValueSpec = { label, format: 'feet', glossaryId: `${kind}-speed`, terms: [], minimum: 0 };
  const [copies, ownEffects] = partition(listEffects(context, [key]).map(convertMaxToSet), isCopiedSpeed);
  const otherBases = copies.filter(isNumericEntry).map((entry) => ({
    sourceLabel: entry.sourceLabel,
    terms: [createTerm(entry.sourceLabel, resolveEffectAmount(context, entry), 'Equal to your Speed')],
    unmetReason: findInactiveReason(entry),
  }));

  if (ownEffects.some(isActiveBase)) {
    const { terms } = computeValue(context, spec, [...ownEffects, ...listEffects(context, ['speed'])]);
    context.computedValues[key] = computeValue(context, { ...spec, terms, otherBases }, []);
  } else {
    context.computedValues[key] = computeValue(context, { ...spec, otherBases }, ownEffects);
  }
}

export function defineSpeeds(context: SheetContext, species?: Species): void {
  const { form } = context;
  const terms = form
    ? [createTerm(form.statBlock.name, form.statBlock.speeds.walk ?? 0, form.actionName)]
    : [createTerm(species?.name ?? 'Base', species?.speed ?? DEFAULT_SPEED)];
  defineValue(context, 'speed.walk', { label: 'Speed', format: 'feet', glossaryId: 'speed', terms, minimum: 0 }, [
    'speed',
  ]);
  SPEED_KINDS.filter((kind) => kind !== 'walk').forEach((kind) => defineSpecialSpeed(context, kind));
}

export function defineSenses(context: SheetContext, species?: Species): void {
  for (const kind of SENSE_KINDS) {
    const key = `sense.${kind}`;
    const terms =
      kind === 'darkvision' && species?.darkvision && !context.form
        ? [createTerm(species.name, species.darkvision)]
        : [];
    const spec: ValueSpec = { label: upperFirst(kind), format: 'feet', glossaryId: kind, terms, minimum: 0 };
    context.computedValues[key] = computeValue(context, spec, listEffects(context, [key]).map(convertMaxToSet));
  }
}
