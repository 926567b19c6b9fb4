import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { CardListField, type ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { createSpellOptions } from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { AppButton } from '@/components/ui/app-button';
import { Column } from '@/components/ui/stack';
import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { useDescriptionContext } from '@/hooks/homebrew/use-editor-session';
import { useAppendItem, useFieldError } from '@/hooks/homebrew/use-form-field';
import { useAppSelector } from '@/hooks/use-store';
import { getSpellName } from '@/rules/homebrew/describe-benefits';
import { SUBCLASS_LEVEL } from '@/rules/homebrew/third-casting';
import { selectSpells } from '@/store/content';
import type { Subclass } from '@/types/character-option';

type SpellGroup = Subclass['alwaysPrepared'][number];

/** Official subclasses gain spells every two levels. */
const LEVEL_GAP = 2;

function SpellGroupForm({ path, item, onChange }: ItemFormProps<SpellGroup>): ReactElement {
  const options = createSpellOptions(useAppSelector(selectSpells));
  const error = useFieldError(path);
  return (
    <>
      <StepperRow
        label="From class level"
        value={item.level}
        min={SUBCLASS_LEVEL}
        max={MAX_CHARACTER_LEVEL}
        onChange={(level) => onChange({ ...item, level })}
      />
      <MultiDropdownField
        label="Spells"
        options={options}
        values={item.spellIds}
        error={error}
        onChange={(spellIds) => onChange({ ...item, spellIds })}
      />
    </>
  );
}

export function AlwaysPreparedList(): ReactElement {
  const { getValues } = useFormContext<Subclass>();
  const { index } = useDescriptionContext();
  const appendItem = useAppendItem();
  const [openPath, setOpenPath] = useState<string>();

  function addGroup(): void {
    const lastLevel = getValues('alwaysPrepared').at(-1)?.level;
    const level = lastLevel ? Math.min(MAX_CHARACTER_LEVEL, lastLevel + LEVEL_GAP) : SUBCLASS_LEVEL;
    setOpenPath(appendItem('alwaysPrepared', { level, spellIds: [] }));
  }

  return (
    <Column gap="sm">
      <CardListField<SpellGroup>
        path="alwaysPrepared"
        openPath={openPath}
        onOpen={setOpenPath}
        describeItem={({ level, spellIds }) => ({
          icon: 'creation',
          title: `Always prepared from level ${level}`,
          detail: spellIds.map((spellId) => getSpellName(spellId, index)).join(', '),
        })}
        renderForm={(props) => <SpellGroupForm {...props} />}
      />
      <AppButton label="Add subclass spells" icon="plus" variant="outlined" onPress={addGroup} />
    </Column>
  );
}
