import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { summarizeAction } from '@/components/play/parts/summaries';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { useStartAction } from '@/hooks/play/use-perform-action';
import { usePlayState } from '@/hooks/play/use-play-state';
import { usePalette } from '@/hooks/use-palette';
import { changesPlayState, getActionBlockReason } from '@/rules';
import type { Sheet, SheetAction } from '@/types/sheet';

interface ActionRowProps {
  sheet: Sheet;
  action: SheetAction;
}

/** A feature that the character can use. An active one is ended from its chip, so a double tap cannot switch it back off. */
export function ActionRow({ sheet, action }: ActionRowProps): ReactElement {
  const palette = usePalette();
  const openOverlay = useOpenOverlay();
  const startAction = useStartAction(sheet.characterId);
  const blockReason = usePlayState(sheet, (playState) => getActionBlockReason(playState, sheet, action));
  const { definition } = action;
  const { id: actionId, name, summary } = definition;
  const isActive = sheet.activeEffects.some(({ id }) => id === actionId);
  const facts = usePlayState(sheet, (playState) => summarizeAction({ playState, sheet }, action));
  const openDetails = (): void => openOverlay({ kind: 'action', actionId });

  return (
    <Row style={styles.row}>
      <Pressable
        role="button"
        onPress={openDetails}
        style={({ pressed }) => [styles.text, pressed && { backgroundColor: palette.pressed }]}
      >
        <AppText variant="strong" color={blockReason && !isActive ? 'secondaryText' : 'text'}>
          {name}
        </AppText>
        {facts !== '' && (
          <AppText variant="caption" color={blockReason && !isActive ? 'secondaryText' : 'goldText'}>
            {facts}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText">
          {isActive ? summary : (blockReason ?? summary)}
        </AppText>
      </Pressable>
      {changesPlayState(definition) ? (
        <AppButton
          label={isActive ? 'Active' : 'Use'}
          accessibilityLabel={isActive ? `${name} is active` : `Use ${name}`}
          isCompact
          isDisabled={isActive || blockReason !== undefined}
          onPress={() => startAction(action)}
          style={styles.button}
        />
      ) : (
        action.rolls.some(({ dice }) => dice) && (
          <AppButton
            label="Roll"
            variant="outlined"
            accessibilityLabel={`Roll ${name}`}
            isCompact
            isDisabled={blockReason !== undefined}
            onPress={openDetails}
            style={styles.button}
          />
        )
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  text: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  button: { marginRight: SPACING.sm, minWidth: 64 },
});
