import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/breakdown/join-facts';
import { preventMeasureBreaks } from '@/components/creatures/measure-format';
import { AppButton } from '@/components/ui/app-button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { usePlayState } from '@/hooks/play/use-play-state';
import { listCompanions, type ResolvedCompanion } from '@/rules';
import type { Sheet } from '@/types/sheet';

function CompanionRow({ companion }: { companion: ResolvedCompanion }): ReactElement {
  const openOverlay = useOpenOverlay();
  const { id: companionId, name, hp, definition, statBlock } = companion;
  const subtitle = joinFacts([!name.startsWith(definition.name) && definition.name, `AC ${statBlock.ac}`]);
  return (
    <ListRow
      title={name}
      subtitle={preventMeasureBreaks(subtitle)}
      aria-label={`${name} stat block, ${subtitle}`}
      hasChevron
      onPress={() => openOverlay({ kind: 'companion', companionId })}
      accessory={
        <AppButton
          label={`${hp} / ${statBlock.hp}`}
          icon={hp <= statBlock.hp / 2 ? 'heart-half-full' : 'heart'}
          accessibilityLabel={`${name} Hit Points ${hp} of ${statBlock.hp}`}
          variant="outlined"
          isCompact
          onPress={() => openOverlay({ kind: 'companionHitPoints', companionId })}
          style={styles.button}
        />
      }
    />
  );
}

/** The familiar, steed and summoned creatures. Renders nothing while there are none. */
export function CompanionSection({ sheet }: { sheet: Sheet }): ReactElement | null {
  const companions = listCompanions(
    sheet,
    usePlayState(sheet, (playState) => playState.companions),
  );
  if (companions.length === 0) return null;
  return (
    <Section title="Companions">
      <RowGroup>
        {companions.map((companion) => (
          <CompanionRow key={companion.id} companion={companion} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 108, marginRight: SPACING.xs },
});
