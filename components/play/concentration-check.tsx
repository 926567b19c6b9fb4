import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinFacts } from '@/components/breakdown/join-facts';
import { formatBonusDie } from '@/components/dice/roll-format';
import { describeRollMode } from '@/components/breakdown/roll-mode-mark';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useConcentrationSave } from '@/hooks/play/use-concentration-save';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { usePalette } from '@/hooks/use-palette';
import { formatTotal } from '@/rules';
import type { Sheet } from '@/types/sheet';

/** The reminder that damage calls for a concentration save. It stays until the player answers it. */
export function ConcentrationCheck({ sheet }: { sheet: Sheet }): ReactElement | null {
  const palette = usePalette();
  const { isWide } = useLayout();
  const openOverlay = useOpenOverlay();
  const { dc, spellName, resolveSave } = useConcentrationSave(sheet);
  useAnnouncement(dc === undefined ? undefined : `Concentration save to keep ${spellName}: DC ${dc}`);
  if (dc === undefined) return null;

  const save = sheet.computedValues['save.concentration'];
  const bonusText = [formatTotal(save), ...save.bonusDice.map(formatBonusDie)].join(' ');
  return (
    <Card
      isHighlighted
      role="alert"
      aria-live="polite"
      style={[styles.card, isWide && styles.wideCard, { backgroundColor: palette.goldTint }]}
    >
      <Row gap="md" isFlexible={isWide}>
        <Icon name="meditation" size={26} />
        <Column isFlexible>
          <AppText variant="strong" maxFontSizeMultiplier={1.4}>
            Keep {spellName}: DC {dc}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.4}>
            {joinFacts([`Constitution save ${bonusText}`, describeRollMode(save)])}
          </AppText>
        </Column>
      </Row>
      <Column style={isWide && styles.wideButtons}>
        <Grid columnCount={3} gap="sm">
          <AppButton
            label="Roll"
            variant="outlined"
            accessibilityLabel="Roll the concentration save"
            isCompact
            onPress={() => openOverlay({ kind: 'concentrationSave' })}
          />
          <AppButton label="Lost" variant="danger" isCompact onPress={() => resolveSave(false)} />
          <AppButton label="Kept" isCompact onPress={() => resolveSave(true)} />
        </Grid>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, margin: SPACING.sm, padding: SPACING.sm + 2 },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  wideButtons: { width: 320 },
});
