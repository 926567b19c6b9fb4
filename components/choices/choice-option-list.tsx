import intersection from 'lodash/intersection';
import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';

import type { ChoiceEditorProps } from '@/components/builder/editor-props';
import { ChoiceOptionRow } from '@/components/choices/choice-option-row';
import { CreateHomebrewButton } from '@/components/homebrew/homebrew-entry-button';
import { OptionRulesBody } from '@/components/choices/option-rules-body';
import { PickButton } from '@/components/options/pick-button';
import { Deferred } from '@/components/ui/deferred';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useChoiceOptions } from '@/hooks/builder/use-choice-options';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useOptionDetail } from '@/hooks/builder/use-option-detail';
import { useAppDispatch } from '@/hooks/use-store';
import type { ChoiceOption, ContentIndex } from '@/rules';
import { openRule } from '@/store/overlays';

/** Returns the glossary entry that explains a skill, or a weapon's mastery property. */
function findRuleId({ id }: ChoiceOption, index: ContentIndex): string | undefined {
  const item = index.items.get(id);
  if (item?.kind === 'weapon') return `${item.mastery}-mastery`;
  return id.startsWith('skill.') ? id.replace('skill.', '') : undefined;
}

/** The options of any choice but spells and ability increases. */
export function ChoiceOptionList(props: ChoiceEditorProps): ReactElement {
  const { choice } = props;
  const { kind } = choice.definition;
  const dispatch = useAppDispatch();
  const index = useContentIndex();
  const { options, getPickStatus, addOption, toggleOption } = useChoiceOptions(props);
  const detailKind = kind === 'subclass' || kind === 'invocation' ? kind : 'feat';
  const openDetail = useOptionDetail(detailKind, addOption);
  const [openOption, setOpenOption] = useState<ChoiceOption>();
  const [availableOptions, unavailableOptions] = partition(options, (option) => !option.unavailableReason);
  const availableIds = availableOptions.map(({ id }) => id);
  const suggestedIds = intersection(choice.definition.suggested, availableIds).slice(0, choice.count);

  function getDetailHandler(option: ChoiceOption): (() => void) | undefined {
    if (option.contentKind === detailKind) return () => openDetail(option.id, getPickStatus(option));
    const ruleId = findRuleId(option, index);
    if (ruleId) return () => dispatch(openRule(ruleId));
    return option.text ? () => setOpenOption(option) : undefined;
  }

  function renderOption(option: ChoiceOption): ReactElement {
    return (
      <ChoiceOptionRow
        key={option.id}
        choice={choice}
        option={option}
        isSuggested={suggestedIds.includes(option.id)}
        onToggle={() => toggleOption(option.id)}
        onAddAgain={() => addOption(option.id)}
        onOpenDetail={getDetailHandler(option)}
      />
    );
  }

  return (
    <>
      {availableOptions.length > 0 && <RowGroup>{availableOptions.map(renderOption)}</RowGroup>}
      {(kind === 'feat' || kind === 'subclass') && (
        <CreateHomebrewButton kind={kind} classId={kind === 'subclass' ? choice.classId : undefined} />
      )}
      {unavailableOptions.length > 0 && (
        <Deferred>
          <Section title="Not available">
            <RowGroup>{unavailableOptions.map(renderOption)}</RowGroup>
          </Section>
        </Deferred>
      )}
      {openOption && (
        <ModalSheet title={openOption.name} onClose={() => setOpenOption(undefined)}>
          <OptionRulesBody definition={choice.definition} option={openOption} />
          <PickButton
            name={openOption.name}
            {...getPickStatus(openOption)}
            onPick={() => {
              setOpenOption(undefined);
              addOption(openOption.id);
            }}
          />
        </ModalSheet>
      )}
    </>
  );
}
