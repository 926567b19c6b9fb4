import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RulesText } from '@/components/markdown/rules-text';
import { SpellBadges } from '@/components/spells/spell-badges';
import { SpellFacts } from '@/components/spells/spell-facts';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/theme';
import type { Spell } from '@/types/spell';
import { formatLevelAndSchool, formatSpellClasses } from '@/utils/spell-format';

function ScalingCard({ title, markdown }: { title: string; markdown: string }): ReactElement {
  return (
    <Card isHighlighted style={styles.scalingCard}>
      <AppText variant="label" color="goldText">
        {title}
      </AppText>
      <RulesText markdown={markdown} />
    </Card>
  );
}

/** Everything about a spell but its name and its illustration. It does not scroll, so it also fits in a sheet. */
export function SpellDescription({ spell }: { spell: Spell }): ReactElement {
  return (
    <Column gap="lg">
      <Row>
        <Column isFlexible>
          <AppText variant="strong">{formatLevelAndSchool(spell)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatSpellClasses(spell)}
          </AppText>
        </Column>
        {spell.source === 'homebrew' && <Tag label="Homebrew" />}
        <SpellBadges spell={spell} />
      </Row>
      <SpellFacts spell={spell} />
      <RulesText markdown={spell.text} />
      {spell.higherLevels ? <ScalingCard title="At higher levels" markdown={spell.higherLevels} /> : null}
      {spell.cantripUpgrade ? <ScalingCard title="Cantrip upgrade" markdown={spell.cantripUpgrade} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  scalingCard: { gap: SPACING.xs },
});
