import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ValueTile } from '@/components/breakdown/value-tile';
import { SpellSlotSummary } from '@/components/sheet/spell-slot-summary';
import type { SheetTabProps } from '@/components/sheet/tab-props';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { ABILITY_NAMES } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ClassSpellcasting } from '@/types/sheet';

type SpellcastingSectionProps = Omit<SheetTabProps, 'width'>;

/** Each class's DC, attack bonus and prepared count, and the slots that they share. */
export function SpellcastingSection({
  view: { character, sheet, isReadOnly },
  onOpenValue,
}: SpellcastingSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const tileProps = { sheet, onOpenValue };
  if (sheet.spellcasting.length === 0) return null;

  function renderClass({
    classId,
    className,
    ability,
    preparedSpellIds,
    preparedLimit,
  }: ClassSpellcasting): ReactElement {
    return (
      <Card key={classId} style={styles.card}>
        <Row isWrapping style={styles.header}>
          <Column style={styles.className}>
            <AppText variant="strong">{className}</AppText>
            <AppText variant="caption" color="secondaryText">
              {ABILITY_NAMES[ability]}
            </AppText>
          </Column>
          {!isReadOnly && (
            <AppButton
              label="Prepare"
              accessibilityLabel={`Prepare ${className} spells`}
              icon="book-open-page-variant-outline"
              variant={preparedSpellIds.length < preparedLimit ? 'primary' : 'outlined'}
              isCompact
              onPress={() => navigation.navigate('PrepareSpells', { characterId: character.id, classId })}
            />
          )}
        </Row>
        <Grid columnCount={3} gap="sm">
          <ValueTile {...tileProps} valueKey={`save.dc.${classId}`} label="Save DC" />
          <ValueTile {...tileProps} valueKey={`spell.attack.${classId}`} label="Attack" />
          <ValueTile
            {...tileProps}
            valueKey={`prepared.${classId}`}
            label="Prepared"
            text={`${preparedSpellIds.length} / ${preparedLimit}`}
          />
        </Grid>
      </Card>
    );
  }

  return (
    <Section title="Spellcasting">
      {sheet.flags.noSpellcasting ? (
        <Notice icon="alert-outline" tone="danger" title="You can't cast spells" message={sheet.flags.noSpellcasting} />
      ) : null}
      {sheet.spellcasting.map(renderClass)}
      <SpellSlotSummary {...tileProps} />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { justifyContent: 'flex-end' },
  className: { flexGrow: 1 },
});
