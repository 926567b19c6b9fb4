import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatOptionCaption, getEmblemId, type TaggedOption } from '@/components/options/option-entries';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Icon } from '@/components/ui/icon';
import { IconAction } from '@/components/ui/icon-action';
import { Column } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { RADIUS, SPACING } from '@/constants/theme';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { usePalette } from '@/hooks/use-palette';

interface OptionCardProps {
  option: TaggedOption;
  isSelected: boolean;
  /** A reason to choose it, such as "Suits a Wizard". */
  hint?: string;
  onSelect: (optionId: string) => void;
  onOpenDetail: (optionId: string) => void;
}

export function OptionCard({ option, isSelected, hint, onSelect, onOpenDetail }: OptionCardProps): ReactElement {
  const palette = usePalette();
  const { id, name, summary, source } = option.entry;
  const caption = formatOptionCaption(option, useContentIndex());
  return (
    <Card isFlush isHighlighted={isSelected} style={styles.card}>
      <Pressable
        role="radio"
        aria-label={source === 'homebrew' ? `${name}, Homebrew` : name}
        aria-checked={isSelected}
        accessibilityHint={[caption, summary, hint].filter(Boolean).join('. ')}
        onPress={() => onSelect(id)}
        style={({ pressed }) => [styles.card, (pressed || isSelected) && { backgroundColor: palette.goldTint }]}
      >
        <Emblem id={getEmblemId(option)} style={styles.emblem} />
        {isSelected && (
          <View style={[styles.check, { backgroundColor: palette.gold }]}>
            <Icon name="check-bold" size={16} color="onGold" />
          </View>
        )}
        <Column style={styles.text}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" color="goldText">
            {caption}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={5}>
            {summary}
          </AppText>
          {source === 'homebrew' && (
            <View style={styles.tag}>
              <Tag label="Homebrew" />
            </View>
          )}
          {hint ? (
            <View style={styles.tag}>
              <Tag label={hint} tone="success" />
            </View>
          ) : null}
        </Column>
      </Pressable>
      <View style={styles.info}>
        <IconAction icon="information-outline" label={`About ${name}`} isOnArt onPress={() => onOpenDetail(id)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  emblem: { width: '100%', aspectRatio: 1.7, maxHeight: 140 },
  check: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, padding: 5, borderRadius: RADIUS.pill },
  info: { position: 'absolute', top: 2, right: 2 },
  text: { gap: 2, padding: 10 },
  tag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
