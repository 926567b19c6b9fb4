import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { Image } from 'expo-image';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeCharacter } from '@/components/backup/describe-records';
import { ImportItemCard } from '@/components/backup/import-item-card';
import { CharacterPortrait } from '@/components/characters/character-portrait';
import { formatEntryKind } from '@/components/homebrew/kind-labels';
import { EntryArt } from '@/components/homebrew/library/entry-art';
import { SectionHeading } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { NO_SCROLL_ANCHORING } from '@/constants/lists';
import { MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import type { Backup } from '@/store/backup/format';
import {
  ALLOWED_ACTIONS,
  type CharacterItem,
  getImportAction,
  type HomebrewItem,
  type ImportAction,
  type ImportChoices,
  type ImportPreview,
} from '@/store/backup/preview';

const PICTURE_SIZE = 48;
const STATUS_ORDER = { collision: 0, deleted: 1, new: 2, identical: 3 };

type ListEntry =
  | { type: 'heading'; title: string; count: number }
  | { type: 'character'; item: CharacterItem }
  | { type: 'homebrew'; item: HomebrewItem };

function listSection(title: string, entries: Exclude<ListEntry, { type: 'heading' }>[]): ListEntry[] {
  if (entries.length === 0) return [];
  return [
    { type: 'heading', title, count: entries.length },
    ...sortBy(entries, ({ item }) => STATUS_ORDER[item.status]),
  ];
}

interface ImportListProps {
  preview: ImportPreview;
  portraits: Backup['portraits'];
  choices: ImportChoices;
  header: ReactElement;
  onChoose: (itemKey: string, action: ImportAction) => void;
}

/** The characters and homebrew of a file, with the collisions first. */
export function ImportList({ preview, portraits, choices, header, onChoose }: ImportListProps): ReactElement {
  const entries = [
    ...listSection(
      'Characters',
      preview.characters.map((item) => ({ type: 'character', item })),
    ),
    ...listSection(
      'Homebrew',
      preview.homebrew.map((item) => ({ type: 'homebrew', item })),
    ),
  ];

  function renderCharacter(item: CharacterItem): ReactElement {
    const { record, existing } = item;
    const jpegBase64 = record.portraitId && portraits[record.portraitId];
    return (
      <ImportItemCard
        item={item}
        name={record.name || 'Unnamed character'}
        subtitle={describeCharacter(record)}
        existingSummary={existing && describeCharacter(existing)}
        picture={
          jpegBase64 ? (
            <View aria-hidden>
              <Image
                source={{ uri: `data:image/jpeg;base64,${jpegBase64}` }}
                recyclingKey={record.id}
                alt=""
                style={styles.picture}
              />
            </View>
          ) : (
            <CharacterPortrait character={record} size={PICTURE_SIZE} />
          )
        }
        actions={ALLOWED_ACTIONS[item.status]}
        selectedAction={getImportAction(item, choices)}
        onChoose={(action) => onChoose(item.key, action)}
      />
    );
  }

  function renderHomebrew(item: HomebrewItem): ReactElement {
    const { record, existing, status } = item;
    return (
      <ImportItemCard
        item={item}
        name={record.entry.name}
        subtitle={formatEntryKind(record)}
        existingSummary={existing && formatEntryKind(existing)}
        picture={<EntryArt taggedEntry={record} style={styles.picture} />}
        // A new entry cannot be skipped, because a character in the file may depend on it.
        actions={status === 'new' ? [] : ALLOWED_ACTIONS[status]}
        selectedAction={getImportAction(item, choices)}
        onChoose={(action) => onChoose(item.key, action)}
      />
    );
  }

  function renderEntry({ item: entry }: ListRenderItemInfo<ListEntry>): ReactElement {
    if (entry.type === 'heading') {
      return (
        <View style={[styles.row, styles.heading]}>
          <SectionHeading title={entry.title} trailing={<Tag label={String(entry.count)} tone="neutral" />} />
        </View>
      );
    }
    return (
      <View style={styles.row}>
        {entry.type === 'character' ? renderCharacter(entry.item) : renderHomebrew(entry.item)}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListHeaderComponent={<View style={[styles.row, styles.heading]}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  heading: { paddingTop: SPACING.sm },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: PICTURE_SIZE / 6 },
});
