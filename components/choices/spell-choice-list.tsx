import keyBy from 'lodash/keyBy';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { ChoiceEditorProps } from '@/components/builder/editor-props';
import { CreateHomebrewButton } from '@/components/homebrew/homebrew-entry-button';
import { PickButton } from '@/components/options/pick-button';
import { SpellCheckbox } from '@/components/preparation/spell-checkbox';
import { NoSpellsMatch } from '@/components/spells/no-spells-match';
import { SpellDescription } from '@/components/spells/spell-description';
import { SpellListItem } from '@/components/spells/spell-list-item';
import { SpellPage } from '@/components/spells/spell-page';
import { SpellSectionList } from '@/components/spells/spell-section-list';
import { AppChip } from '@/components/ui/app-chip';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SearchField } from '@/components/ui/search-field';
import { SplitView } from '@/components/ui/split-view';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useChoiceOptions } from '@/hooks/builder/use-choice-options';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useLayout } from '@/hooks/use-layout';
import { type SpellSection, useSpellResults } from '@/hooks/use-spell-results';
import type { Spell } from '@/types/spell';
import { EMPTY_SPELL_FILTERS } from '@/utils/spell-filters';

/** The spells of a choice, with search. A tap on a row shows the spell's rules, and its checkbox selects it. */
export function SpellChoiceList(props: ChoiceEditorProps): ReactElement {
  const { definition, selectedIds } = props.choice;
  const index = useContentIndex();
  const { isWide, isShort, contentWidth } = useLayout();
  const isLargeText = useIsLargeText();
  const { options, getPickStatus, addOption, toggleOption } = useChoiceOptions(props);
  const [query, setQuery] = useState('');
  const [isChosenOnly, setIsChosenOnly] = useState(false);
  const [openSpell, setOpenSpell] = useState<Spell>();
  const optionsById = keyBy(options, 'id');
  const spells = (isChosenOnly ? selectedIds : options.map(({ id }) => id)).flatMap((id) => index.spells.get(id) ?? []);
  const { sections, suggestion, searchKey } = useSpellResults(spells, query, EMPTY_SPELL_FILTERS);
  const hasPane = isWide && !isShort;
  const paneSpell = openSpell ?? sections.at(0)?.spells[0];
  const openOption = openSpell && optionsById[openSpell.id];
  const classId = definition.kind === 'spell' ? definition.filter.classIds?.[0] : undefined;

  function renderSpell(spell: Spell, { snippetQuery }: SpellSection): ReactElement {
    const { unavailableReason, note, selectedCount } = optionsById[spell.id];
    const isChecked = selectedCount > 0;
    return (
      <SpellListItem
        spell={spell}
        subtitle={unavailableReason ?? note}
        snippetQuery={snippetQuery}
        isSelected={isChecked}
        accessory={
          !unavailableReason && (
            <SpellCheckbox
              label={`Choose ${spell.name}`}
              isChecked={isChecked}
              onToggle={() => toggleOption(spell.id)}
            />
          )
        }
        onPress={() => {
          Keyboard.dismiss();
          setOpenSpell(spell);
        }}
      />
    );
  }

  function clearFilters(): void {
    setQuery('');
    setIsChosenOnly(false);
  }

  return (
    <SplitView
      listWidth={Math.round(contentWidth / 2)}
      detail={hasPane && paneSpell && <SpellPage spell={paneSpell} />}
    >
      <Row style={styles.controls}>
        <Column isFlexible>
          <SearchField placeholder={isLargeText ? 'Search' : 'Search spells'} query={query} onChange={setQuery} />
        </Column>
        <AppChip label="Chosen" isSelected={isChosenOnly} onPress={() => setIsChosenOnly(!isChosenOnly)} />
      </Row>
      {sections.length > 0 ? (
        <SpellSectionList
          sections={sections}
          columnCount={isWide && !hasPane ? 2 : 1}
          scrollKey={`${isChosenOnly}/${searchKey}`}
          renderSpell={renderSpell}
          footer={<CreateHomebrewButton kind="spell" classId={classId} />}
        />
      ) : (
        <NoSpellsMatch suggestion={suggestion} onSearch={setQuery} onClear={clearFilters} />
      )}
      {openOption && !hasPane && (
        <ModalSheet title={openSpell.name} onClose={() => setOpenSpell(undefined)}>
          <SpellDescription spell={openSpell} />
          <PickButton
            name={openSpell.name}
            {...getPickStatus(openOption)}
            onPick={() => {
              setOpenSpell(undefined);
              addOption(openSpell.id);
            }}
          />
        </ModalSheet>
      )}
    </SplitView>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
