import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MatchSnippet } from '@/components/search/match-snippet';
import { SpellArt } from '@/components/spells/spell-art';
import { SpellBadges } from '@/components/spells/spell-badges';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-large-text';
import { usePalette } from '@/hooks/use-palette';
import type { Spell } from '@/types/spell';
import { describeSpell, formatLevelAndSchool } from '@/utils/spell-format';
import { getSpellRulesText } from '@/utils/spell-search';

interface SpellListItemProps {
  spell: Spell;
  /** Default: the level and the school. */
  subtitle?: string;
  /** Shows where this query matches the rules text. */
  snippetQuery?: string;
  isSelected?: boolean;
  /** A control of its own at the end, such as Cast or a checkbox. */
  accessory?: ReactNode;
  onPress: (spellId: string) => void;
}

export function SpellListItem({
  spell,
  subtitle,
  snippetQuery,
  isSelected,
  accessory,
  onPress,
}: SpellListItemProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <Card isFlush isHighlighted={isSelected} style={styles.card}>
      <Pressable
        role="button"
        aria-label={describeSpell(spell)}
        accessibilityHint={subtitle}
        onPress={() => onPress(spell.id)}
        style={({ pressed }) => [styles.content, pressed && { backgroundColor: palette.pressed }]}
      >
        {!isLargeText && <SpellArt imageKey={spell.imageKey} style={styles.art} />}
        <Column isFlexible>
          <Row gap="xs" isWrapping>
            <AppText variant="strong" style={styles.name}>
              {spell.name}
            </AppText>
            <SpellBadges spell={spell} />
            {spell.source === 'homebrew' && <Tag label="Homebrew" />}
          </Row>
          <AppText variant="caption" color="secondaryText">
            {subtitle ?? formatLevelAndSchool(spell)}
          </AppText>
          {snippetQuery ? <MatchSnippet markdown={getSpellRulesText(spell)} query={snippetQuery} /> : null}
        </Column>
      </Pressable>
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  art: { width: 48, height: 48, borderRadius: 8 },
  name: { flexShrink: 1, marginRight: 2 },
  accessory: { paddingRight: SPACING.sm },
});
