import capitalize from 'lodash/capitalize';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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

interface SpellFilterBarProps {
  filters: SpellFilters;
  onChange: (filters: SpellFilters) => void;
  /** Hides the Class chip, for a list that already belongs to one class. */
  hidesClassFilter?: boolean;
}

export function SpellFilterBar({ filters, onChange, hidesClassFilter }: SpellFilterBarProps): ReactElement {
  const [openKey, setOpenKey] = useState<ListFilterKey>();
  const getValues = (key: ListFilterKey): (string | number)[] => filters[key];

  function renderListChip(key: ListFilterKey): ReactElement {
    const { title, options } = LIST_FILTERS[key];
    const labels = options.filter(({ value }) => getValues(key).includes(value)).map(({ label }) => label);
    const label = labels.length > 1 ? `${title} · ${labels.length}` : (labels[0] ?? title);
    return (
      <AppChip
        label={label}
        icon="menu-down"
        accessibilityLabel={[`${title} filter`, ...labels].join(', ')}
        isSelected={labels.length > 0}
        onPress={() => setOpenKey(key)}
      />
    );
  }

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
            onPress={() => onChange(EMPTY_SPELL_FILTERS)}
          />
        )}
        {!hidesClassFilter && renderListChip('classIds')}
        {renderListChip('castingKinds')}
        {renderListChip('levels')}
        <AppChip
          label="Concentration"
          isSelected={filters.isConcentration}
          onPress={() => onChange({ ...filters, isConcentration: !filters.isConcentration })}
        />
        <AppChip
          label="Ritual"
          isSelected={filters.isRitual}
          onPress={() => onChange({ ...filters, isRitual: !filters.isRitual })}
        />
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
                onPress={() => onChange({ ...filters, [openKey]: xor(getValues(openKey), [value]) })}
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
