import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAbilityColumnCount } from '@/components/breakdown/use-ability-column-count';
import type { ValueSourceProps } from '@/components/breakdown/value-source';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { HexagonBadge } from '@/components/ui/hexagon-badge';
import { ABILITIES } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { calculateModifier } from '@/rules';
import { formatSigned } from '@/utils/format';

/** The six scores, each with its modifier on a badge. */
export function AbilityGrid({ sheet, onOpenValue }: ValueSourceProps): ReactElement {
  const columnCount = useAbilityColumnCount();
  return (
    <Grid columnCount={columnCount} gap="sm">
      {ABILITIES.map((ability) => {
        const valueKey = `ability.${ability}`;
        const score = sheet.computedValues[valueKey].total;
        const modifierText = formatSigned(calculateModifier(score));
        return (
          <View key={ability} style={styles.cell}>
            <Card
              isFlush
              isHighlighted
              aria-label={`${ABILITY_NAMES[ability]} ${score}, modifier ${modifierText}`}
              onPress={() => onOpenValue(valueKey)}
              style={styles.card}
            >
              <AppText variant="largeValue">{score}</AppText>
              <AppText
                variant="label"
                color="secondaryText"
                maxFontSizeMultiplier={1.2}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.name}
              >
                {ABILITY_NAMES[ability]}
              </AppText>
            </Card>
            <View aria-hidden style={styles.badge}>
              <HexagonBadge text={modifierText} width={42} />
            </View>
          </View>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingTop: SPACING.md },
  card: { flexGrow: 1, alignItems: 'center', paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  name: { letterSpacing: 0 },
  badge: { position: 'absolute', top: 0, right: -2, pointerEvents: 'none' },
});
