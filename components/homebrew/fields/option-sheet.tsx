import { type ReactElement, useState } from 'react';

import { FieldHint } from '@/components/homebrew/fields/field-frame';
import type { FieldOption } from '@/components/homebrew/fields/options';
import { AppButton } from '@/components/ui/app-button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Tag } from '@/components/ui/tag';
import { TextField } from '@/components/ui/text-field';
import { MAX_LENGTHS } from '@/rules/homebrew/limits';
import { buildSearchIndex, findMatches, type SearchFields } from '@/utils/text-search';

const MIN_SEARCHABLE_COUNT = 15;
/** A sheet cannot hold a virtualized list, so a long list of options is shown a page at a time. */
const PAGE_SIZE = 25;

interface OptionListProps<Value> {
  options: readonly FieldOption<Value>[];
  values: readonly Value[];
  isMultiple?: boolean;
  onPick: (option: FieldOption<Value>) => void;
}

function getSearchFields({ label, subtitle = '' }: FieldOption<unknown>): SearchFields {
  return { name: label, text: subtitle };
}

function OptionList<Value>({ options, values, isMultiple, onPick }: OptionListProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { nameMatches, textMatches } = findMatches(buildSearchIndex(options, getSearchFields), query);
  const matches = [...nameMatches, ...textMatches];

  function handleSearch(nextQuery: string): void {
    setQuery(nextQuery);
    setVisibleCount(PAGE_SIZE);
  }

  function renderOption(option: FieldOption<Value>): ReactElement {
    const isSelected = values.includes(option.value);
    const icons = isMultiple
      ? (['checkbox-blank-outline', 'checkbox-marked'] as const)
      : (['radiobox-blank', 'radiobox-marked'] as const);
    return (
      <ListRow
        key={String(option.value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-label={option.label}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.subtitle}
        leading={<Icon name={icons[Number(isSelected)]} color={isSelected ? 'goldText' : 'secondaryText'} />}
        trailing={option.isHomebrew && <Tag label="Homebrew" />}
        onPress={() => onPick(option)}
      />
    );
  }

  return (
    <>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label="Search"
          value={query}
          onChangeText={handleSearch}
          maxLength={MAX_LENGTHS.name}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      {matches.length > 0 ? (
        <RowGroup>{matches.slice(0, visibleCount).map(renderOption)}</RowGroup>
      ) : (
        <FieldHint>Nothing matches. Try a shorter word.</FieldHint>
      )}
      {matches.length > visibleCount && (
        <AppButton label="Show more" variant="text" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
}

export function OptionSheet<Value>({ title, onClose, ...listProps }: OptionSheetProps<Value>): ReactElement {
  const doneButton = listProps.isMultiple && <AppButton label="Done" isCompact onPress={onClose} />;
  return (
    <ModalSheet title={title} trailing={doneButton} onClose={onClose}>
      <OptionList {...listProps} />
    </ModalSheet>
  );
}
