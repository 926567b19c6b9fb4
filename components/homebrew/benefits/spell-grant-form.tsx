import type { ReactElement } from 'react';

import { FreeUseFields } from '@/components/homebrew/benefits/free-use-fields';
import type { ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { DropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { createSpellOptions } from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { useFieldError } from '@/hooks/homebrew/use-form-field';
import { useAppSelector } from '@/hooks/use-store';
import { selectSpells } from '@/store/content';
import type { SpellGrant } from '@/types/feature';

export function SpellGrantForm({ path, item, onChange }: ItemFormProps<SpellGrant>): ReactElement {
  const options = createSpellOptions(useAppSelector(selectSpells));
  const error = useFieldError(path);
  return (
    <>
      <DropdownField
        label="Spell"
        options={options}
        value={item.spellId}
        error={error}
        onChange={(spellId) => onChange({ ...item, spellId })}
      />
      <StepperRow
        label="From level"
        value={item.minLevel ?? 1}
        min={1}
        max={MAX_CHARACTER_LEVEL}
        onChange={(level) => onChange({ ...item, minLevel: level > 1 ? level : undefined })}
      />
      <FreeUseFields terms={item} onChange={(terms) => onChange({ ...item, ...terms })} />
    </>
  );
}
