import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';
import { Row } from '@/components/ui/stack';
import { MIN_PLAY_BAR_WIDTH, SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { useUndo } from '@/hooks/play/use-play-command';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';
import { useAppSelector } from '@/hooks/use-store';
import { findAction, findCastable, getPaymentLevel, type PlayCommand } from '@/rules';
import { selectCanUndo, selectLastLogEntry } from '@/store/play/log';
import type { PlayOverlay } from '@/store/play/overlays';
import type { Sheet } from '@/types/sheet';

/** The sheet with the dice of what `command` just cast or used, at the level that was paid. */
function findRollOverlay(sheet: Sheet, command: PlayCommand): PlayOverlay | undefined {
  if (command.type === 'cast') {
    const { castableId, payment } = command;
    const spell = findCastable(sheet, castableId)?.spell;
    const hasDice = spell?.attack || spell?.rolls?.length;
    return hasDice ? { kind: 'spell', castableId, slotLevel: getPaymentLevel(sheet, payment) } : undefined;
  }
  if (command.type !== 'performAction') return undefined;
  const { actionId, slot } = command;
  const hasDice = findAction(sheet, actionId)?.rolls.some(({ dice }) => dice);
  return hasDice ? { kind: 'action', actionId, slotLevel: slot && getPaymentLevel(sheet, slot) } : undefined;
}

/** Confirms the last thing done, and keeps its dice, Undo and the log under the thumb. */
export function LastActionBar({ sheet }: { sheet: Sheet }): ReactElement | null {
  const palette = usePalette();
  const openOverlay = useOpenOverlay();
  const undo = useUndo(sheet.characterId);
  const entry = useAppSelector((state) => selectLastLogEntry(state, sheet.characterId));
  const canUndo = useAppSelector((state) => selectCanUndo(state, sheet.characterId));
  useAnnouncement(entry && [entry.title, ...entry.changes].join('. '));
  if (!entry) return null;

  const rollOverlay = findRollOverlay(sheet, entry.command);
  return (
    <Row gap="xs" style={[styles.bar, { backgroundColor: palette.surface, borderColor: palette.outline }]}>
      <Pressable
        role="button"
        aria-live="polite"
        accessibilityHint="Opens the log"
        onPress={() => openOverlay({ kind: 'log' })}
        style={({ pressed }) => [styles.text, pressed && { backgroundColor: palette.pressed }]}
      >
        <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {entry.title}
        </AppText>
        {entry.changes.length > 0 && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {entry.changes.join(' · ')}
          </AppText>
        )}
      </Pressable>
      {rollOverlay && (
        <AppButton
          label="Roll"
          icon="dice-d20-outline"
          variant="text"
          isCompact
          accessibilityLabel="Roll its dice"
          onPress={() => openOverlay(rollOverlay)}
        />
      )}
      <IconAction icon="undo" label={`Undo: ${entry.title}`} color="goldText" isDisabled={!canUndo} onPress={undo} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_PLAY_BAR_WIDTH, borderTopWidth: 1, paddingRight: SPACING.sm },
  text: { flex: 1, minHeight: 50, justifyContent: 'center', paddingLeft: SPACING.lg },
});
