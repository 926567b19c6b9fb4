import omitBy from 'lodash/omitBy';
import type { ReactElement } from 'react';

import { DropdownField, MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { FormMultiChips } from '@/components/homebrew/fields/form-controls';
import { FormSection } from '@/components/homebrew/fields/form-section';
import { MarkdownField } from '@/components/homebrew/fields/markdown-field';
import { ABILITY_OPTIONS, createEntryOptions, createOptions } from '@/components/homebrew/fields/options';
import { NameField, SummaryField } from '@/components/homebrew/fields/text-fields';
import { EquipmentList } from '@/components/homebrew/forms/equipment-list';
import { Deferred } from '@/components/ui/deferred';
import { SKILL_NAMES } from '@/constants/labels';
import { officialContent } from '@/data/content';
import { useFormField } from '@/hooks/homebrew/use-form-field';
import { useAppSelector } from '@/hooks/use-store';
import { selectContent } from '@/store/content';
import type { Background } from '@/types/character-option';

const SKILL_OPTIONS = createOptions(SKILL_NAMES);
const TOOL_OPTIONS = createEntryOptions(officialContent.items.filter(({ kind }) => kind === 'tool'));
const PLAYER_PICKS_OPTION = { value: undefined, label: 'The player picks' };

/** The feat, and any of its own picks that the background makes for the player. */
function FeatFields(): ReactElement {
  const { feats } = useAppSelector(selectContent);
  const [featId, setFeatId] = useFormField<string>('featId');
  const [selections, setSelections] = useFormField<Background['featSelections']>('featSelections');
  const offeredFeats = feats.filter(({ id, category }) => category === 'origin' || id === featId);
  const choices = feats.find(({ id }) => id === featId)?.choices ?? [];
  const fixableChoices = choices.filter((choice) => choice.kind === 'option').filter(({ count }) => count === 1);

  function changeFeat(nextFeatId: string): void {
    if (nextFeatId !== featId) setSelections(undefined);
    setFeatId(nextFeatId);
  }

  function changeSelection(choiceId: string, optionId?: string): void {
    const otherSelections = omitBy(selections, (_optionIds, id) => id === choiceId);
    setSelections(optionId ? { ...otherSelections, [choiceId]: [optionId] } : otherSelections);
  }

  return (
    <>
      <DropdownField
        label="Origin feat"
        hint="Your own Origin feats are listed too."
        options={[{ value: '', label: 'None' }, ...createEntryOptions(offeredFeats)]}
        value={featId}
        onChange={changeFeat}
      />
      {fixableChoices.map(({ id, name, options }) => (
        <DropdownField
          key={id}
          label={name}
          options={[PLAYER_PICKS_OPTION, ...createEntryOptions(options)]}
          value={selections?.[id]?.[0]}
          onChange={(optionId) => changeSelection(id, optionId)}
        />
      ))}
    </>
  );
}

export function BackgroundForm(): ReactElement {
  const [toolIds, setToolIds] = useFormField<string[]>('toolIds');
  return (
    <>
      <NameField />
      <SummaryField />
      <FormSection title="What it gives">
        <FormMultiChips
          path="abilityOptions"
          label="Three abilities"
          hint="The player raises them by +2 and +1, or by +1 each."
          options={ABILITY_OPTIONS}
          maxCount={3}
        />
        <FormMultiChips path="skills" label="Two skills" options={SKILL_OPTIONS} maxCount={2} />
        <FeatFields />
        <MultiDropdownField
          label="Tool"
          hint="With several, the player picks one."
          placeholder="None"
          options={TOOL_OPTIONS}
          values={toolIds}
          onChange={setToolIds}
        />
      </FormSection>
      <Deferred>
        <FormSection title="Starting equipment" hint="The player takes one package.">
          <EquipmentList />
        </FormSection>
        <FormSection title="Story">
          <MarkdownField path="text" label="Description" placeholder="Optional" />
        </FormSection>
      </Deferred>
    </>
  );
}
