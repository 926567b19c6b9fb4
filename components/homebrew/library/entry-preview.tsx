import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryArt } from '@/components/homebrew/library/entry-art';
import { OptionBody } from '@/components/homebrew/library/option-body';
import { SpellDescription } from '@/components/spells/spell-description';
import { AppText } from '@/components/ui/app-text';
import { GradientFill } from '@/components/ui/gradient-fill';
import { Column } from '@/components/ui/stack';
import { ART_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { TaggedEntry } from '@/rules/homebrew/kinds';

/** An entry as a reader sees it. It does not scroll, so it also fits in a sheet. */
export function EntryPreview({ taggedEntry }: { taggedEntry: TaggedEntry }): ReactElement {
  const { isShort, isWide } = useLayout();
  const minHeight = isShort ? 120 : isWide ? 260 : 210;
  return (
    <Column gap="md">
      <View style={[styles.banner, { minHeight }]}>
        <EntryArt taggedEntry={taggedEntry} style={StyleSheet.absoluteFill} />
        <View style={styles.titleArea}>
          <GradientFill colors={[ART_COLORS.shade, ART_COLORS.shade]} opacities={[0, 0.9]} />
          <AppText variant="title" role="heading" style={styles.title}>
            {taggedEntry.entry.name || `Unnamed ${taggedEntry.kind}`}
          </AppText>
        </View>
      </View>
      {taggedEntry.kind === 'spell' ? (
        <SpellDescription spell={taggedEntry.entry} />
      ) : (
        <OptionBody taggedEntry={taggedEntry} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: ART_COLORS.shade,
  },
  titleArea: { padding: SPACING.md, paddingTop: 40 },
  title: { color: ART_COLORS.text },
});
