import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Grid } from '@/components/ui/grid';
import { Column } from '@/components/ui/stack';
import { ABILITIES } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';
import { useLayout } from '@/hooks/use-layout';
import { calculateModifier, findCreatureSave } from '@/rules';
import type { Ability } from '@/types/game';
import type { StatBlock } from '@/types/stat-block';
import { formatSigned } from '@/utils/format';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

/** Scores with their modifiers. A save shows only where it differs from the modifier. */
export function AbilityTable({ statBlock }: { statBlock: StatBlock }): ReactElement {
  const { fontScale } = useLayout();

  function renderAbility(ability: Ability): ReactElement[] {
    const score = statBlock.abilities[ability];
    if (score === undefined) return [];
    const modifier = formatSigned(calculateModifier(score));
    const save = formatSigned(findCreatureSave(statBlock, ability) ?? 0);
    const label = `${ABILITY_NAMES[ability]} ${score}, modifier ${modifier}, save ${save}`;
    return [
      <Column key={ability} accessible role="group" aria-label={label} style={styles.cell}>
        <AppText variant="label" color="secondaryText">
          {ability}
        </AppText>
        <AppText variant="value">{score}</AppText>
        <AppText variant="caption" color="goldText">
          {modifier}
        </AppText>
        {save !== modifier && (
          <AppText variant="caption" color="secondaryText" isCentered>
            Save {save}
          </AppText>
        )}
      </Column>,
    ];
  }

  return (
    <Grid columnCount={fontScale > MAX_SINGLE_ROW_FONT_SCALE ? 3 : 6} gap="xs">
      {ABILITIES.flatMap(renderAbility)}
    </Grid>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
});
