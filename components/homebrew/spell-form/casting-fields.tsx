import type { ReactElement } from 'react';

import { MultiChipField, SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { FieldPair } from '@/components/homebrew/fields/field-pair';
import { FormSwitch } from '@/components/homebrew/fields/form-controls';
import { createOptions } from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { FormTextField, WholeNumberField } from '@/components/homebrew/fields/text-fields';
import { RowGroup } from '@/components/ui/row-group';
import { CASTING_KIND_NAMES } from '@/constants/labels';
import { useFormField } from '@/hooks/homebrew/use-form-field';
import type { CastingKind } from '@/types/game';
import type { SpellComponents } from '@/types/spell';
import { formatCount } from '@/utils/format';

const CASTING_KIND_OPTIONS = createOptions(CASTING_KIND_NAMES);
const COMPONENT_OPTIONS = createOptions({ v: 'Verbal', s: 'Somatic', m: 'Material' });

function isTimed(kind: CastingKind): boolean {
  return kind === 'minute' || kind === 'hour';
}

function CastingTimeFields(): ReactElement {
  const [kind, setKind] = useFormField<CastingKind>('castingKind');
  const [castingTime, setCastingTime] = useFormField<string>('castingTime');

  function changeKind(nextKind: CastingKind): void {
    if (nextKind === kind) return;
    setKind(nextKind);
    setCastingTime(isTimed(nextKind) ? formatCount(1, nextKind) : CASTING_KIND_NAMES[nextKind]);
  }

  return (
    <>
      <SingleChipField label="Casting time" options={CASTING_KIND_OPTIONS} value={kind} onChange={changeKind} />
      {isTimed(kind) && (
        <StepperRow
          label={`${CASTING_KIND_NAMES[kind]} to cast`}
          value={parseInt(castingTime, 10) || 1}
          min={1}
          max={60}
          onChange={(count) => setCastingTime(formatCount(count, kind))}
        />
      )}
      {(kind === 'reaction' || kind === 'bonus') && (
        <FormTextField path="trigger" label="Trigger" limit="sentence" hint="Optional. When it can be cast." />
      )}
    </>
  );
}

function ComponentFields(): ReactElement {
  const [components, setComponents] = useFormField<SpellComponents>('components');
  const letters = COMPONENT_OPTIONS.map(({ value }) => value).filter((letter) => components[letter]);

  function changeLetters(selected: typeof letters): void {
    setComponents({ ...components, v: selected.includes('v'), s: selected.includes('s'), m: selected.includes('m') });
  }

  return (
    <>
      <MultiChipField label="Components" options={COMPONENT_OPTIONS} values={letters} onChange={changeLetters} />
      {components.m && (
        <>
          <FormTextField path="components.material" label="Materials" limit="sentence" autoCapitalize="none" />
          <WholeNumberField
            label="Worth in GP"
            value={components.costGp ?? 0}
            onChange={(costGp) => setComponents({ ...components, costGp: costGp || undefined })}
          />
          <RowGroup>
            <FormSwitch path="components.isConsumed" title="Casting uses them up" />
          </RowGroup>
        </>
      )}
    </>
  );
}

export function CastingFields(): ReactElement {
  return (
    <>
      <CastingTimeFields />
      <FieldPair>
        <FormTextField path="range" label="Range" limit="phrase" />
        <FormTextField path="duration" label="Duration" limit="phrase" />
      </FieldPair>
      <RowGroup>
        <FormSwitch path="concentration" title="Concentration" />
        <FormSwitch path="ritual" title="Ritual" />
        <FormSwitch path="cannotTargetCaster" title="Only targets others" />
      </RowGroup>
      <ComponentFields />
    </>
  );
}
