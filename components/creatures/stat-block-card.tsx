import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbilityTable } from '@/components/creatures/ability-table';
import { CreatureAction, type CreatureActionProps } from '@/components/creatures/creature-action';
import { preventMeasureBreaks } from '@/components/creatures/measure-format';
import { RulesText } from '@/components/markdown/rules-text';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { HexagonBadge } from '@/components/ui/hexagon-badge';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { findCreatureInitiative, listStatBlockFacts } from '@/rules';
import type { StatBlock } from '@/types/stat-block';
import { formatSigned } from '@/utils/format';

function KeyNumber({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${label} ${text}`} gap="xs" isFlexible style={styles.keyNumber}>
      <HexagonBadge text={text} width={56} />
      <AppText variant="label" color="secondaryText" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Column>
  );
}

interface StatBlockCardProps extends Pick<CreatureActionProps, 'onRollAttack'> {
  statBlock: StatBlock;
  /** Omits the Hit Points, which a shape-shifter does not take from the form. */
  isForm?: boolean;
}

/** A creature's numbers, then its actions and traits. The enclosing sheet names the creature. */
export function StatBlockCard({ statBlock, isForm, onRollAttack }: StatBlockCardProps): ReactElement {
  const palette = usePalette();
  const { ac, hp, abilities, traits = [], actions } = statBlock;
  const initiative = findCreatureInitiative(statBlock);
  const facts = listStatBlockFacts(statBlock);
  const dividedStyle = [styles.divided, { borderColor: palette.outline }];
  return (
    <>
      <Card isHighlighted style={styles.card}>
        <Row style={styles.keyNumbers}>
          <KeyNumber label="Armor Class" text={String(ac)} />
          {!isForm && <KeyNumber label="Max HP" text={String(hp)} />}
          {initiative !== undefined && <KeyNumber label="Initiative" text={formatSigned(initiative)} />}
        </Row>
        {Object.keys(abilities).length > 0 && (
          <View style={dividedStyle}>
            <AbilityTable statBlock={statBlock} />
          </View>
        )}
        {facts.length > 0 && (
          <Column gap="xs" style={dividedStyle}>
            {facts.map(({ label, text }) => (
              <AppText key={label}>
                <AppText variant="strong" color="goldText">{`${label} `}</AppText>
                {preventMeasureBreaks(text)}
              </AppText>
            ))}
          </Column>
        )}
      </Card>
      {actions.length > 0 && (
        <Section title="Actions">
          <Column gap="md">
            {actions.map((action, index) => (
              <View key={action.name} style={index > 0 && dividedStyle}>
                <CreatureAction action={action} onRollAttack={onRollAttack} />
              </View>
            ))}
          </Column>
        </Section>
      )}
      {traits.length > 0 && (
        <Section title="Traits">
          <RulesText markdown={traits.map(({ name, text }) => `**${name}.** ${text}`).join('\n\n')} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  keyNumbers: { alignItems: 'flex-start' },
  keyNumber: { alignItems: 'center' },
  divided: { borderTopWidth: 1, paddingTop: SPACING.md },
});
