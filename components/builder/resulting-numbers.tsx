import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { HexagonBadge } from '@/components/ui/hexagon-badge';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { ABILITIES } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { addStartingEquipment, calculateModifier, deriveSheet, formatTotal } from '@/rules';
import { selectContent } from '@/store/content';
import type { Character } from '@/types/character';
import type { Sheet } from '@/types/sheet';
import { formatSigned } from '@/utils/format';

const MAX_FONT_SCALE = 1.2;

function listKeyValues({ spellcasting }: Sheet): [label: string, valueKey: string][] {
  const classId = spellcasting.at(0)?.classId;
  return [
    ['Hit Points', 'hp.max'],
    ['Armor', 'ac'],
    ['Speed', 'speed.walk'],
    ['Initiative', 'initiative'],
    classId ? ['Spell DC', `save.dc.${classId}`] : ['Proficiency', 'proficiency'],
    classId ? ['Spell hit', `spell.attack.${classId}`] : ['Perception', 'passive.perception'],
  ];
}

/** The key numbers of `character`. A draft's include the starting equipment that Save will add. */
export function ResultingNumbers({ character }: { character: Character }): ReactElement {
  const content = useAppSelector(selectContent);
  const sheet = deriveSheet(character.draft ? addStartingEquipment(character, content) : character, content);
  const { computedValues } = sheet;
  return (
    <Section title="Your numbers">
      <Grid columnCount={3} gap="sm">
        {listKeyValues(sheet).map(([label, valueKey]) => (
          <Card key={valueKey} accessible style={styles.tile}>
            <AppText variant="value" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatTotal(computedValues[valueKey])}
            </AppText>
            <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE} isCentered>
              {label}
            </AppText>
          </Card>
        ))}
      </Grid>
      <Card style={styles.abilities}>
        {ABILITIES.map((ability) => {
          const { total } = computedValues[`ability.${ability}`];
          return (
            <Column
              key={ability}
              accessible
              role="img"
              aria-label={`${ABILITY_NAMES[ability]} ${total}`}
              style={styles.ability}
            >
              <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {ability}
              </AppText>
              <AppText variant="value" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {total}
              </AppText>
              <HexagonBadge text={formatSigned(calculateModifier(total))} width={38} />
            </Column>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: SPACING.sm },
  abilities: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  ability: { flex: 1, alignItems: 'center', gap: 2 },
});
