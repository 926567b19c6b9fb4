import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { CharacterPortrait } from '@/components/characters/character-portrait';
import { SwipeToDelete } from '@/components/characters/swipe-to-delete';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-large-text';
import { usePalette } from '@/hooks/use-palette';
import type { Character } from '@/types/character';

export interface RosterEntryProps {
  character: Character;
  isSelected?: boolean;
  /** Drops the word from the button at the end, for a narrow list. */
  isCompact?: boolean;
  onOpen: (character: Character) => void;
  onDelete: (character: Character) => void;
}

interface RosterCardProps extends RosterEntryProps {
  title: string;
  subtitle: string;
  /** What a screen reader says for the whole card. */
  label: string;
  /** A control of its own at the end. */
  accessory: ReactNode;
  children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** The frame that characters and drafts share. A swipe or a screen reader's action asks to delete. */
export function RosterCard({
  character,
  isSelected,
  isCompact,
  onOpen,
  onDelete,
  title,
  subtitle,
  label,
  accessory,
  children,
}: RosterCardProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const requestDeletion = (): void => onDelete(character);
  return (
    <SwipeToDelete onDelete={requestDeletion}>
      {(isSwiping) => (
        <Card
          isFlush
          isHighlighted={isSelected}
          style={[styles.card, isSelected && { backgroundColor: palette.surfaceRaised }]}
        >
          <Pressable
            role="button"
            aria-label={label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && requestDeletion()}
            onPress={() => !isSwiping && onOpen(character)}
            style={({ pressed }) => [styles.content, pressed && !isSwiping && { backgroundColor: palette.pressed }]}
          >
            {!isLargeText && <CharacterPortrait character={character} size={isCompact ? 60 : 72} />}
            <Column isFlexible style={styles.details}>
              <AppText variant="heading" numberOfLines={2}>
                {title}
              </AppText>
              <AppText variant="caption" color="secondaryText" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {subtitle}
              </AppText>
              {children}
            </Column>
          </Pressable>
          {accessory}
        </Card>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: 0,
  },
  details: { gap: 2 },
});
