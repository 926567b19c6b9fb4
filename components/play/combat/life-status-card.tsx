import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow } from '@/components/play/combat/action-row';
import { PipTrack } from '@/components/play/parts/pip-track';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Icon, type IconName } from '@/components/ui/icon';
import { RowGroup } from '@/components/ui/row-group';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayCommand, useUndo } from '@/hooks/play/use-play-command';
import { usePlayState } from '@/hooks/play/use-play-state';
import { useIsLargeText } from '@/hooks/use-large-text';
import { usePalette } from '@/hooks/use-palette';
import { useAppSelector } from '@/hooks/use-store';
import { DEATH_SAVE_LIMIT, listSelfRescueActions } from '@/rules';
import { selectCanUndo } from '@/store/play/log';
import type { Sheet } from '@/types/sheet';

const DEATH_SAVE_COUNTERS = [
  { counter: 'success', title: 'Successes', name: 'success', color: 'success' },
  { counter: 'fail', title: 'Failures', name: 'failure', color: 'danger' },
] as const;

function StatusHeading({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && <Icon name={icon} size={28} color="danger" />}
      <Column isFlexible>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

function DeathSaves({ sheet }: { sheet: Sheet }): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const openOverlay = useOpenOverlay();
  const deathSaves = usePlayState(sheet, (playState) => playState.deathSaves);
  const rescueActions = listSelfRescueActions(sheet);
  return (
    <>
      <StatusHeading
        icon="heart-pulse"
        title="Death saves"
        message="Roll at the start of each turn: 10 or more succeeds."
      />
      <Column>
        {DEATH_SAVE_COUNTERS.map(({ counter, title, name, color }) => (
          <Row key={counter}>
            <Column isFlexible>
              <AppText variant="strong" maxFontSizeMultiplier={1.4}>
                {title}
              </AppText>
            </Column>
            <PipTrack
              filledCount={deathSaves[counter]}
              pipCount={DEATH_SAVE_LIMIT}
              color={color}
              filledLabel={`Remove a ${name}, ${deathSaves[counter]} so far`}
              emptyLabel={`Mark a ${name}, ${deathSaves[counter]} so far`}
              onAdjust={(delta) =>
                executeCommand({ type: 'setDeathSaveCount', counter, count: deathSaves[counter] + delta })
              }
            />
          </Row>
        ))}
      </Column>
      <Grid columnCount={2} gap="sm">
        <AppButton
          label="Nat 1"
          accessibilityLabel="Nat 1 on a death save"
          variant="danger"
          isCompact
          onPress={() => executeCommand({ type: 'deathSave', outcome: 'natural1' })}
        />
        <AppButton
          label="Nat 20"
          accessibilityLabel="Nat 20 on a death save"
          variant="outlined"
          isCompact
          onPress={() => executeCommand({ type: 'deathSave', outcome: 'natural20' })}
        />
        <AppButton
          label="Stabilize"
          variant="outlined"
          isCompact
          onPress={() => executeCommand({ type: 'stabilize' })}
        />
        <AppButton
          label="Roll"
          icon="dice-d20-outline"
          accessibilityLabel="Roll a death save"
          isCompact
          onPress={() => openOverlay({ kind: 'deathSave' })}
        />
      </Grid>
      {rescueActions.length > 0 && (
        <RowGroup>
          {rescueActions.map((action) => (
            <ActionRow key={action.definition.id} sheet={sheet} action={action} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

function SettledStatus({ characterId, isDead }: { characterId: string; isDead: boolean }): ReactElement {
  const executeCommand = usePlayCommand(characterId);
  const openOverlay = useOpenOverlay();
  const undo = useUndo(characterId);
  const canUndo = useAppSelector((state) => selectCanUndo(state, characterId));
  return (
    <>
      {isDead ? (
        <StatusHeading
          icon="skull-outline"
          title="Dead"
          message="Only magic such as Revivify can bring you back. You return with 1 Hit Point."
        />
      ) : (
        <StatusHeading
          icon="sleep"
          title="Stable"
          message="You are Unconscious and make no death saves. Unless healed, you regain 1 Hit Point in 1d4 hours."
        />
      )}
      <Grid columnCount={2} gap="sm">
        <AppButton label="Undo" variant="outlined" isCompact isDisabled={!canUndo} onPress={undo} />
        {isDead ? (
          <AppButton label="Revive" isCompact onPress={() => executeCommand({ type: 'revive' })} />
        ) : (
          <AppButton label="Heal" isCompact onPress={() => openOverlay({ kind: 'hitPoints' })} />
        )}
      </Grid>
    </>
  );
}

/** Death saves, Stable or Dead. Above 0 HP it shows nothing. */
export function LifeStatusCard({ sheet }: { sheet: Sheet }): ReactElement | null {
  const palette = usePalette();
  const lifeStatus = usePlayState(sheet, (playState) => playState.lifeStatus);
  if (lifeStatus === 'alive') return null;
  return (
    <Card aria-live="polite" style={[styles.card, { borderColor: palette.danger }]}>
      {lifeStatus === 'dying' ? (
        <DeathSaves sheet={sheet} />
      ) : (
        <SettledStatus characterId={sheet.characterId} isDead={lifeStatus === 'dead'} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
