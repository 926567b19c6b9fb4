import capitalize from 'lodash/capitalize';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpellArt } from '@/components/spells/spell-art';
import { SpellBadges } from '@/components/spells/spell-badges';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { ART_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsFavorite } from '@/store/favorites';
import type { Spell } from '@/types/spell';
import { describeSpell } from '@/utils/spell-format';

interface SpellCardProps {
  spell: Spell;
  isSelected: boolean;
  onPress: (spellId: string) => void;
}

export const SpellCard = memo(function SpellCard({ spell, isSelected, onPress }: SpellCardProps): ReactElement {
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, 'spell', spell.id));
  return (
    <Card
      isFlush
      isHighlighted={isSelected}
      aria-label={`${describeSpell(spell)}${isFavorite ? ', Favorite' : ''}`}
      onPress={() => onPress(spell.id)}
      style={styles.card}
    >
      <SpellArt imageKey={spell.imageKey} style={styles.art} />
      {spell.source === 'homebrew' && (
        <View style={styles.tag}>
          <Tag label="Homebrew" />
        </View>
      )}
      {isFavorite && (
        <View style={styles.star}>
          <Icon name="star" size={16} tint={ART_COLORS.gold} />
        </View>
      )}
      <View style={styles.caption}>
        <AppText variant="strong" numberOfLines={3}>
          {spell.name}
        </AppText>
        <Row gap="xs" style={styles.details}>
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.school}>
            {capitalize(spell.school)}
          </AppText>
          <SpellBadges spell={spell} />
        </Row>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  art: { aspectRatio: 3 / 2 },
  tag: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  star: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: ART_COLORS.scrim,
  },
  caption: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: 10, paddingVertical: SPACING.sm },
  details: { minHeight: 20 },
  school: { flex: 1 },
});
