import { type ReactElement, useState } from 'react';

import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { DropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { LevelStepsField } from '@/components/homebrew/fields/level-steps-field';
import { CASTER_CLASS_OPTIONS, CASTING_ABILITY_OPTIONS } from '@/components/homebrew/fields/options';
import { VALUE_SCALES } from '@/components/homebrew/fields/value-scales';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useOptionalFormField } from '@/hooks/homebrew/use-form-field';
import { collapseToSteps, expandSteps } from '@/rules/homebrew/level-steps';
import { createThirdCasting } from '@/rules/homebrew/third-casting';

const COUNT_SCALE = { ...VALUE_SCALES.count, values: VALUE_SCALES.count.values.filter((count) => count <= 30) };

interface CountTableProps {
  label: string;
  initialCounts: number[];
  onChange: (countsByLevel: number[]) => void;
}

/** Keeps the rows in state, because the stored table cannot hold a row that repeats the count before it. */
function CountTable({ label, initialCounts, onChange }: CountTableProps): ReactElement {
  const [steps, setSteps] = useState(() => collapseToSteps(initialCounts));

  function changeSteps(nextSteps: typeof steps): void {
    setSteps(nextSteps);
    onChange(expandSteps(nextSteps));
  }

  return (
    <Card>
      <LevelStepsField label={label} steps={steps} scale={COUNT_SCALE} onChange={changeSteps} />
    </Card>
  );
}

export function ThirdCastingFields(): ReactElement {
  const [casting, setCasting, setIsEnabled] = useOptionalFormField('spellcasting', createThirdCasting());
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="One-third spellcasting"
          subtitle="Spell slots from level 3, up to level 4 spells."
          isOn={casting !== undefined}
          onChange={setIsEnabled}
        />
      </RowGroup>
      {casting && (
        <>
          <DropdownField
            label="Spell list"
            options={CASTER_CLASS_OPTIONS}
            value={casting.spellListClassId}
            onChange={(spellListClassId) => setCasting({ ...casting, spellListClassId })}
          />
          <SingleChipField
            label="Spellcasting ability"
            options={CASTING_ABILITY_OPTIONS}
            value={casting.spellAbility}
            onChange={(spellAbility) => setCasting({ ...casting, spellAbility })}
          />
          <CountTable
            label="Cantrips"
            initialCounts={casting.cantripsByLevel}
            onChange={(cantripsByLevel) => setCasting({ ...casting, cantripsByLevel })}
          />
          <CountTable
            label="Prepared"
            initialCounts={casting.preparedByLevel}
            onChange={(preparedByLevel) => setCasting({ ...casting, preparedByLevel })}
          />
        </>
      )}
    </>
  );
}
