import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { HexagonBadge } from '@/components/ui/hexagon-badge';
import { Column } from '@/components/ui/stack';
import { ABILITY_NAMES } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { calculateModifier } from '@/rules';
import type { Ability } from '@/types/game';
import { formatSigned } from '@/utils/format';

const ABILITY_HINTS: Record<Ability, string> = {
  str: 'Physical might',
  dex: 'Agility and aim',
  con: 'Health',
  int: 'Reason and lore',
  wis: 'Awareness',
  cha: 'Presence',
};

interface ScoreCardProps {
  ability: Ability;
  baseScore: number;
  /** The score with every increase. */
  total: number;
  isPrimary: boolean;
  /** The control that sets `baseScore`. */
  children: ReactNode;
}

export function ScoreCard({ ability, baseScore, total, isPrimary, children }: ScoreCardProps): ReactElement {
  const name = ABILITY_NAMES[ability];
  const modifier = formatSigned(calculateModifier(total));
  const isRaised = total !== baseScore;
  return (
    <View style={styles.container}>
      <Card isHighlighted={isPrimary} style={styles.card}>
        <Column accessible role="img" aria-label={`${name} ${total}, modifier ${modifier}`}>
          <AppText variant="label" color={isPrimary ? 'goldText' : 'secondaryText'} maxFontSizeMultiplier={1.3}>
            {name}
          </AppText>
        </Column>
        {children}
        <AppText variant="caption" color={isRaised ? 'goldText' : 'secondaryText'} isCentered>
          {isRaised ? `${total} with increases` : ABILITY_HINTS[ability]}
        </AppText>
      </Card>
      <View aria-hidden style={styles.badge}>
        <HexagonBadge text={modifier} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: 10 },
  card: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACING.xs, paddingTop: 22, paddingBottom: SPACING.sm },
  badge: { position: 'absolute', top: -2, right: -4 },
});
