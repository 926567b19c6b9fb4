import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import type { Spell } from '@/types/spell';
import { convertToPlainText } from '@/utils/markdown';
import { formatCastingTime, formatComponents } from '@/utils/spell-format';

const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

interface FactProps {
  icon: IconName;
  label: string;
  value: string;
  isSentence?: boolean;
  tags?: string[];
}

function Fact({ icon, label, value, isSentence, tags = [] }: FactProps): ReactElement {
  return (
    <Column accessible style={styles.fact}>
      <Row isWrapping style={styles.label}>
        <Icon name={icon} size={16} />
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
        {tags.map((tag) => (
          <Tag key={tag} label={tag} />
        ))}
      </Row>
      <AppText variant={isSentence ? 'body' : 'strong'}>
        {isSentence ? upperFirst(convertToPlainText(value)) : value}
      </AppText>
    </Column>
  );
}

export function SpellFacts({ spell }: { spell: Spell }): ReactElement {
  const { fontScale } = useLayout();
  const { material, costGp, isConsumed } = spell.components;
  const materialTags = [...(costGp ? ['Costly'] : []), ...(isConsumed ? ['Consumed'] : [])];
  return (
    <Card style={styles.card}>
      <Grid columnCount={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2}>
        <Fact icon="timer-sand" label="Casting time" value={formatCastingTime(spell)} />
        <Fact icon="crosshairs" label="Range" value={spell.range} />
        <Fact icon="hand-back-right-outline" label="Components" value={formatComponents(spell)} />
        <Fact icon="clock-outline" label={spell.concentration ? 'Concentration' : 'Duration'} value={spell.duration} />
      </Grid>
      {spell.trigger || material ? <Divider /> : null}
      {spell.trigger ? <Fact icon="flash-outline" label="When" value={spell.trigger} isSentence /> : null}
      {material ? (
        <Fact icon="bottle-tonic-outline" label="Material" value={material} tags={materialTags} isSentence />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  fact: { gap: 2 },
  label: { gap: 6 },
});
