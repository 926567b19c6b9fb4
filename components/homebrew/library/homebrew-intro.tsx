import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { KIND_LABELS } from '@/components/homebrew/kind-labels';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useOpenEditor } from '@/hooks/homebrew/use-open-editor';
import { useLayout } from '@/hooks/use-layout';
import { HOMEBREW_KINDS } from '@/rules/homebrew/kinds';

/** What the tab offers, shown until the first entry exists. */
export function HomebrewIntro({ isPaid }: { isPaid: boolean }): ReactElement {
  const openEditor = useOpenEditor();
  const { isWide, isShort } = useLayout();
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = isWide && width > height;
  return (
    <View style={[styles.container, hasTwoColumns && styles.twoColumns, hasTwoColumns && isShort && styles.topAligned]}>
      <Card isFlush isHighlighted style={hasTwoColumns ? styles.half : styles.growing}>
        <Emblem
          id="homebrew-hero"
          style={[styles.hero, hasTwoColumns && !isShort && styles.largeHero, isShort && styles.shortHero]}
        />
        <Column gap="xs" style={styles.heroText}>
          <AppText variant="title" role="heading">
            Bring your own magic
          </AppText>
          <AppText color="secondaryText">
            Add what your table plays with. It shows up in the spell list and the builder, and Play does its math.
          </AppText>
        </Column>
      </Card>
      <Column gap="md" style={hasTwoColumns && styles.half}>
        <RowGroup>
          {HOMEBREW_KINDS.map((kind) => (
            <ListRow
              key={kind}
              icon={KIND_LABELS[kind].icon}
              title={isPaid ? `Create a ${kind}` : KIND_LABELS[kind].plural}
              subtitle={KIND_LABELS[kind].offer}
              trailing={<Icon name={isPaid ? 'plus' : 'lock-outline'} size={20} color="secondaryText" />}
              onPress={() => openEditor({ kind })}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="secondaryText" isCentered>
          Or open any official entry and tap Duplicate as homebrew.
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.lg },
  twoColumns: { flexDirection: 'row', alignItems: 'center' },
  topAligned: { alignItems: 'flex-start' },
  half: { flex: 1 },
  growing: { flexGrow: 1 },
  hero: { minHeight: 160, flexGrow: 1 },
  largeHero: { minHeight: 440 },
  shortHero: { minHeight: 120 },
  heroText: { padding: SPACING.md },
});
