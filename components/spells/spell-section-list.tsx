import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Grid } from '@/components/ui/grid';
import { Icon } from '@/components/ui/icon';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { SectionHeading } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { NO_SCROLL_ANCHORING } from '@/constants/lists';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { SpellSection } from '@/hooks/use-spell-results';
import type { Spell } from '@/types/spell';
import { formatCount } from '@/utils/format';

interface ListItem {
  section: SpellSection;
  /** Absent on the section's header. */
  spells?: Spell[];
}

interface SpellSectionListProps {
  sections: SpellSection[];
  columnCount: number;
  /** The list returns to its top when this changes. */
  scrollKey: string;
  renderSpell: (spell: Spell, section: SpellSection) => ReactElement;
  footer?: ReactElement;
}

/** About one row of cards beyond the viewport. Every row within it renders again on each keystroke. */
const DRAW_DISTANCE = 200;

/** Spells in sections with sticky headers. A tap on a header jumps to another section. */
export function SpellSectionList({
  sections,
  columnCount,
  scrollKey,
  renderSpell,
  footer,
}: SpellSectionListProps): ReactElement {
  const palette = usePalette();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isJumpOpen, setIsJumpOpen] = useState(false);
  const items = sections.flatMap((section): ListItem[] => [
    { section },
    ...chunk(section.spells, columnCount).map((spells) => ({ section, spells })),
  ]);
  const headerIndexes = items.flatMap((item, index) => (item.spells ? [] : [index]));
  const canJump = sections.length > 2;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  function jumpToSection(sectionIndex: number): void {
    setIsJumpOpen(false);
    void listRef.current?.scrollToIndex({ index: headerIndexes[sectionIndex], animated: false });
  }

  function renderItem({ item: { section, spells } }: ListRenderItemInfo<ListItem>): ReactElement {
    if (spells) {
      // Cells are keyed by position, so that a recycled row reuses their views.
      return (
        <View style={[styles.row, columnCount > 1 && styles.cardRow]}>
          {Array.from({ length: columnCount }, (_, index) => (
            <View key={index} style={styles.cell}>
              {spells[index] && renderSpell(spells[index], section)}
            </View>
          ))}
        </View>
      );
    }
    const count = (
      <Row gap="xs">
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {formatCount(section.spells.length, 'spell')}
        </AppText>
        {canJump && <Icon name="unfold-more-horizontal" size={18} />}
      </Row>
    );
    const heading = <SectionHeading title={section.title} trailing={count} />;
    if (!canJump) return <View style={[styles.header, { backgroundColor: palette.background }]}>{heading}</View>;
    return (
      <Pressable
        role="button"
        aria-label={`${section.title}, jump to another level`}
        onPress={() => setIsJumpOpen(true)}
        style={({ pressed }) => [styles.header, { backgroundColor: pressed ? palette.goldTint : palette.background }]}
      >
        {heading}
      </Pressable>
    );
  }

  return (
    <>
      {/* A new list for each layout, or the cells of the denser one would stay in the pool and keep re-rendering. */}
      <FlashList
        key={columnCount}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={(item) => (item.spells ? 'spells' : 'header')}
        drawDistance={DRAW_DISTANCE}
        stickyHeaderIndices={headerIndexes}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
      {isJumpOpen && (
        <ModalSheet title="Jump to" onClose={() => setIsJumpOpen(false)}>
          <Grid columnCount={2} gap="sm">
            {sections.map((section, index) => (
              <AppButton
                key={section.title}
                label={section.title}
                variant="outlined"
                onPress={() => jumpToSection(index)}
              />
            ))}
          </Grid>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  cardRow: { paddingBottom: SPACING.md },
  cell: { flex: 1, minWidth: 0 },
  footer: { padding: SPACING.lg },
});
