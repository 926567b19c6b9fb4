import capitalize from 'lodash/capitalize';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CreateHomebrewButton } from '@/components/homebrew/homebrew-entry-button';
import { PreparationEmptyState } from '@/components/preparation/preparation-empty-state';
import { SpellCheckbox } from '@/components/preparation/spell-checkbox';
import { NoSpellsMatch } from '@/components/spells/no-spells-match';
import { SpellFilterBar } from '@/components/spells/spell-filter-bar';
import { SpellListItem } from '@/components/spells/spell-list-item';
import { SpellSectionList } from '@/components/spells/spell-section-list';
import { Icon } from '@/components/ui/icon';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { Preparation } from '@/hooks/sheet/use-preparation';
import { useIsLargeText } from '@/hooks/use-large-text';
import { countColumns, useLayout } from '@/hooks/use-layout';
import { type SpellSection, useSpellResults } from '@/hooks/use-spell-results';
import type { ClassSpellcasting } from '@/types/sheet';
import type { Spell } from '@/types/spell';
import { EMPTY_SPELL_FILTERS } from '@/utils/spell-filters';
import { formatLevelAndSchool } from '@/utils/spell-format';

const MIN_ROW_WIDTH = 340;
const CLASS_LIST_MODES = [
  { value: 'available', label: 'All spells' },
  { value: 'prepared', label: 'Prepared' },
] as const;

const SPELLBOOK_MODES = [
  { value: 'available', label: 'Spellbook' },
  { value: 'prepared', label: 'Prepared' },
  { value: 'copy', label: 'Copy spells' },
] as const;

interface PreparationListProps {
  casting: ClassSpellcasting;
  preparation: Preparation;
  onOpenSpell: (spellId: string) => void;
}

/** The Spells tab's search and filters over one class's spells, each with a checkbox. */
export function PreparationList({ casting, preparation, onOpenSpell }: PreparationListProps): ReactElement {
  const { mode, setMode, spells, getStatus, toggleSpell } = preparation;
  const { isShort, contentWidth, fontScale } = useLayout();
  const isLargeText = useIsLargeText();
  // A low window has no detail pane, so the list has the full width.
  const columnCount = isShort ? countColumns(contentWidth, MIN_ROW_WIDTH * fontScale, SPACING.md) : 1;
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_SPELL_FILTERS);
  const { sections, isSearching, suggestion, searchKey } = useSpellResults(spells, query, filters);

  function renderSpell(spell: Spell, { snippetQuery }: SpellSection): ReactElement {
    const { isChecked, alwaysPreparedSource } = getStatus(spell.id);
    // Outside a search, the section heading gives the level.
    const category = isSearching ? formatLevelAndSchool(spell) : capitalize(spell.school);
    // In large text both facts take two lines, and the detail page has the school.
    const facts = isLargeText && !isSearching ? spell.castingTime : `${category} · ${spell.castingTime}`;
    const accessory = alwaysPreparedSource ? (
      <Column style={styles.lock}>
        <Icon name="lock-check" />
      </Column>
    ) : (
      <SpellCheckbox
        label={`${mode === 'copy' ? 'Copy' : 'Prepare'} ${spell.name}`}
        isChecked={isChecked}
        onToggle={() => toggleSpell(spell.id)}
      />
    );
    return (
      <SpellListItem
        spell={spell}
        subtitle={alwaysPreparedSource ? `Always prepared · ${alwaysPreparedSource}` : facts}
        snippetQuery={snippetQuery}
        isSelected={isChecked}
        accessory={accessory}
        onPress={onOpenSpell}
      />
    );
  }

  function clearFilters(): void {
    setQuery('');
    setFilters(EMPTY_SPELL_FILTERS);
  }

  function renderResults(): ReactElement {
    if (spells.length === 0) return <PreparationEmptyState mode={mode} onChangeMode={setMode} />;
    if (sections.length === 0)
      return <NoSpellsMatch suggestion={suggestion} onSearch={setQuery} onClear={clearFilters} />;
    return (
      <SpellSectionList
        sections={sections}
        columnCount={columnCount}
        scrollKey={`${mode}/${searchKey}`}
        renderSpell={renderSpell}
        footer={<CreateHomebrewButton kind="spell" classId={casting.spellListClassIds[0]} />}
      />
    );
  }

  return (
    <>
      <Column gap="sm" style={[styles.controls, isShort && styles.shortControls]}>
        <Column isFlexible={isShort}>
          <SegmentedControl
            options={casting.spellbookSpellIds ? SPELLBOOK_MODES : CLASS_LIST_MODES}
            value={mode}
            onChange={setMode}
          />
        </Column>
        <Column isFlexible={isShort}>
          <SearchField placeholder="Search these spells" query={query} onChange={setQuery} />
        </Column>
      </Column>
      <SpellFilterBar filters={filters} onChange={setFilters} hidesClassFilter={casting.spellListClassIds.length < 2} />
      {renderResults()}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg },
  shortControls: { flexDirection: 'row', alignItems: 'center' },
  lock: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
