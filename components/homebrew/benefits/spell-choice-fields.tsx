import type { ReactElement } from 'react';

import { FreeUseFields } from '@/components/homebrew/benefits/free-use-fields';
import type { ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { DropdownField, MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import {
  CASTER_CLASS_OPTIONS,
  createCapitalizedOptions,
  SPELL_LEVEL_OPTIONS,
} from '@/components/homebrew/fields/options';
import { SPELL_SCHOOLS } from '@/constants/game';
import type { ChoiceDef, SpellChoiceFilter } from '@/types/feature';

const SCHOOL_OPTIONS = [{ value: undefined, label: 'Any school' }, ...createCapitalizedOptions(SPELL_SCHOOLS)];

export function SpellChoiceFields({
  item,
  onChange,
}: ItemFormProps<Extract<ChoiceDef, { kind: 'spell' }>>): ReactElement {
  const { classIds = [], school, minLevel, maxLevel } = item.filter;
  const changeFilter = (changes: Partial<SpellChoiceFilter>): void =>
    onChange({ ...item, filter: { ...item.filter, ...changes } });

  function changeMinLevel(level: number): void {
    changeFilter({ minLevel: level, maxLevel: maxLevel === 'castable' ? maxLevel : Math.max(level, maxLevel) });
  }

  return (
    <>
      <MultiDropdownField
        label="Spell lists"
        placeholder="Any list"
        options={CASTER_CLASS_OPTIONS}
        values={classIds}
        onChange={(ids) => changeFilter({ classIds: ids.length > 0 ? ids : undefined })}
      />
      <DropdownField label="Lowest level" options={SPELL_LEVEL_OPTIONS} value={minLevel} onChange={changeMinLevel} />
      <DropdownField<SpellChoiceFilter['maxLevel']>
        label="Highest level"
        placeholder="The highest that the class can prepare"
        options={SPELL_LEVEL_OPTIONS.slice(minLevel)}
        value={maxLevel}
        onChange={(level) => changeFilter({ maxLevel: level })}
      />
      <DropdownField
        label="School"
        options={SCHOOL_OPTIONS}
        value={school}
        onChange={(value) => changeFilter({ school: value })}
      />
      {item.use === 'prepared' && maxLevel !== 0 && (
        <FreeUseFields terms={item} onChange={(terms) => onChange({ ...item, ...terms })} />
      )}
    </>
  );
}
