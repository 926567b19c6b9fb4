import capitalize from 'lodash/capitalize';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { AppButton } from '@/components/ui/app-button';
import { AppChip } from '@/components/ui/app-chip';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Row } from '@/components/ui/stack';
import { CASTING_KINDS, SPELL_LEVELS, SPELL_SCHOOLS } from '@/constants/game';
import { CASTING_KIND_NAMES } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { officialContent } from '@/data/content';
import { EMPTY_SPELL_FILTERS, hasActiveFilters, type SpellFilters } from '@/utils/spell-filters';
import { formatLevelHeading } from '@/utils/spell-format';

type ListFilterKey = 'classIds' | 'castingKinds' | 'levels' | 'schools';

const LIST_FILTERS: Record<ListFilterKey, { title: string; options: { value: string | number; label: string }[] }> = {
  classIds: {
    title: 'Class',
    options: officialContent.classes
      .filter(({ casterType }) => casterType !== 'none')
      .map(({ id, name }) => ({ value: id, label: name })),
  },
  castingKinds: {
    title: 'Casting time',
    options: CASTING_KINDS.map((kind) => ({ value: kind, label: CASTING_KIND_NAMES[kind] })),
  },
  levels: {
    title: 'Level',
    options: SPELL_LEVELS.map((level) => ({ value: level, label: formatLevelHeading(level) })),
  },
  schools: { title: 'School', options: SPELL_SCHOOLS.map((school) => ({ value: school, label: capitalize(school) })) },
};

interface ListFilterChipProps {
  filterKey: ListFilterKey;
  values: (string | number)[];
  onOpen: (filterKey: ListFilterKey) => void;
}

function ListFilterChip({ filterKey, values, onOpen }: ListFilterChipProps): ReactElement {
  const { title, options } = LIST_FILTERS[filterKey];
  const labels = options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
  return (
    <AppChip
      label={labels.length > 1 ? `${title} · ${labels.length}` : (labels[0] ?? title)}
      hasMenu
      accessibilityLabel={[`${title} filter`, ...labels].join(', ')}
      isSelected={labels.length > 0}
      onPress={() => onOpen(filterKey)}
    />
  );
}

interface SpellFilterBarProps {
  filters: SpellFilters;
  onChange: (filters: SpellFilters) => void;
  /** Hides the Class chip, for a list that already belongs to one class. */
  hidesClassFilter?: boolean;
}

export function SpellFilterBar({ filters, onChange, hidesClassFilter }: SpellFilterBarProps): ReactElement {
  const [openKey, setOpenKey] = useState<ListFilterKey>();
  const { isConcentration, isRitual } = filters;
  const getValues = (key: ListFilterKey): (string | number)[] => filters[key];

  // A stable handler lets a change re-render only its own chip.
  const changeFilters = useLatestCallback((changes: Partial<SpellFilters>) => onChange({ ...filters, ...changes }));
  const renderListChip = (key: ListFilterKey): ReactElement => (
    <ListFilterChip filterKey={key} values={filters[key]} onOpen={setOpenKey} />
  );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {hasActiveFilters(filters) && (
          <AppChip
            label="Clear"
            icon="close"
            accessibilityLabel="Clear all filters"
            onPress={() => changeFilters(EMPTY_SPELL_FILTERS)}
          />
        )}
        {!hidesClassFilter && renderListChip('classIds')}
        {renderListChip('castingKinds')}
        {renderListChip('levels')}
        <AppChip
          label="Concentration"
          isSelected={isConcentration}
          onPress={() => changeFilters({ isConcentration: !isConcentration })}
        />
        <AppChip label="Ritual" isSelected={isRitual} onPress={() => changeFilters({ isRitual: !isRitual })} />
        {renderListChip('schools')}
      </ScrollView>
      {openKey && (
        <ModalSheet
          title={LIST_FILTERS[openKey].title}
          subtitle="Pick as many as you like"
          onClose={() => setOpenKey(undefined)}
        >
          <Row isWrapping>
            {LIST_FILTERS[openKey].options.map(({ value, label }) => (
              <AppChip
                key={value}
                label={label}
                isSelected={getValues(openKey).includes(value)}
                onPress={() => changeFilters({ [openKey]: xor(getValues(openKey), [value]) })}
              />
            ))}
          </Row>
          <AppButton label="Show spells" onPress={() => setOpenKey(undefined)} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
