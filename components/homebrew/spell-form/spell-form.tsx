import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FieldPair } from '@/components/homebrew/fields/field-pair';
import { FormDropdown, FormMultiChips } from '@/components/homebrew/fields/form-controls';
import { FormSection } from '@/components/homebrew/fields/form-section';
import { MarkdownField } from '@/components/homebrew/fields/markdown-field';
import {
  CASTER_CLASS_OPTIONS,
  createCapitalizedOptions,
  SAVE_OPTIONS,
  SPELL_LEVEL_OPTIONS,
} from '@/components/homebrew/fields/options';
import { RemovableRows } from '@/components/homebrew/fields/removable-rows';
import { NameField } from '@/components/homebrew/fields/text-fields';
import { ActiveEffectFields } from '@/components/homebrew/spell-form/active-effect-fields';
import { ArtField } from '@/components/homebrew/spell-form/art-field';
import { CastingFields } from '@/components/homebrew/spell-form/casting-fields';
import { SpellRollList } from '@/components/homebrew/spell-form/spell-roll-list';
import { Deferred } from '@/components/ui/deferred';
import { SPELL_SCHOOLS } from '@/constants/game';
import { useDescriptionContext } from '@/hooks/homebrew/use-editor-session';
import { useFormField } from '@/hooks/homebrew/use-form-field';
import { describeSummon } from '@/rules/homebrew/describe-benefits';

const SCHOOL_OPTIONS = createCapitalizedOptions(SPELL_SCHOOLS);
const ATTACK_OPTIONS = [{ value: undefined, label: 'None' }, ...createCapitalizedOptions(['melee', 'ranged'])];

function SummonRow(): ReactElement {
  const { index } = useDescriptionContext();
  const [summonId, setSummonId] = useFormField<string | undefined>('summonId');
  const rows = summonId ? [{ text: describeSummon(summonId, index), onRemove: () => setSummonId(undefined) }] : [];
  return <RemovableRows rows={rows} />;
}

export function SpellForm(): ReactElement {
  const isCantrip = useWatch({ name: 'level' }) === 0;
  return (
    <>
      <ArtField />
      <NameField />
      <FieldPair>
        <FormDropdown path="level" label="Level" options={SPELL_LEVEL_OPTIONS} />
        <FormDropdown path="school" label="School" options={SCHOOL_OPTIONS} />
      </FieldPair>
      <FormMultiChips path="classes" label="Classes" options={CASTER_CLASS_OPTIONS} />
      <MarkdownField path="text" label="What it does" placeholder="Dice such as 3d8 become buttons that roll." />
      <Deferred>
        <FormSection title="Casting">
          <CastingFields />
        </FormSection>
        <FormSection title="Dice and scaling" hint="Play rolls these with the caster's own numbers.">
          <FieldPair>
            <FormDropdown path="attack" label="Attack roll" options={ATTACK_OPTIONS} />
            <FormDropdown path="save" label="Saving throw" options={SAVE_OPTIONS} />
          </FieldPair>
          <SpellRollList isCantrip={isCantrip} />
          {isCantrip ? (
            <MarkdownField key="cantrip" path="cantripUpgrade" label="Cantrip upgrade" placeholder="Optional" />
          ) : (
            <MarkdownField key="slot" path="higherLevels" label="At higher levels" placeholder="Optional" />
          )}
        </FormSection>
        <FormSection title="While it lasts">
          <SummonRow />
          <ActiveEffectFields />
        </FormSection>
      </Deferred>
    </>
  );
}
