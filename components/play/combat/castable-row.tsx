import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/breakdown/join-facts';
import { summarizeSpell } from '@/components/play/parts/summaries';
import { SpellArt } from '@/components/spells/spell-art';
import { SpellBadges } from '@/components/spells/spell-badges';
import { AppButton } from '@/components/ui/app-button';
import { ListRow } from '@/components/ui/list-row';
import { useEffectSummary } from '@/hooks/play/use-effect-summary';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { usePlayState } from '@/hooks/play/use-play-state';
import { useIsLargeText } from '@/hooks/use-large-text';
import { isCastOnSelfOnly, listCastOptions, needsCastInput } from '@/rules';
import type { CastableSpell, Sheet } from '@/types/sheet';

/** A longer summary would need more than two lines on a phone. */
const MAX_EFFECT_SUMMARY_LENGTH = 44;

interface CastableRowProps {
  sheet: Sheet;
  castable: CastableSpell;
}

/** Cast stays enabled when no option is legal, because the Cast sheet says why. */
export function CastableRow({ sheet, castable }: CastableRowProps): ReactElement {
  const executeCommand = usePlayCommand(sheet.characterId);
  const openOverlay = useOpenOverlay();
  const isLargeText = useIsLargeText();
  const { id: castableId, spell } = castable;
  const { isAvailable, needsInput } = usePlayState(sheet, (playState) => ({
    isAvailable: listCastOptions(playState, sheet, castable).some(({ disabledReason }) => !disabledReason),
    needsInput: needsCastInput(playState, spell),
  }));
  const summarizeEffect = useEffectSummary();
  const effectSummary = summarizeEffect(spell.activeEffect);
  const hasSeveralSources = sheet.spells.some((other) => other.spell === spell && other !== castable);

  function handleCast(): void {
    if (needsInput || !isAvailable) openOverlay({ kind: 'cast', castableId });
    else
      executeCommand({
        type: 'cast',
        castableId,
        payment: { kind: 'cantrip' },
        targetsSelf: isCastOnSelfOnly(spell),
      });
  }

  return (
    <ListRow
      title={spell.name}
      subtitle={joinFacts([
        hasSeveralSources && castable.sourceLabel,
        summarizeSpell(sheet, castable, effectSummary.length <= MAX_EFFECT_SUMMARY_LENGTH ? effectSummary : undefined),
      ])}
      leading={!isLargeText && <SpellArt imageKey={spell.imageKey} style={styles.art} />}
      badge={<SpellBadges spell={spell} />}
      onPress={() => openOverlay({ kind: 'spell', castableId })}
      accessory={
        <AppButton
          label="Cast"
          variant={isAvailable ? 'primary' : 'text'}
          accessibilityLabel={`Cast ${spell.name}`}
          isCompact
          onPress={handleCast}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  art: { width: 46, height: 46, borderRadius: 8, marginLeft: -4 },
  button: { minWidth: 64 },
});
