import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/stack';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { Spell } from '@/types/spell';

function LetterBadge({ name }: { name: 'Concentration' | 'Ritual' }): ReactElement {
  return (
    <View role="img" aria-label={name} accessible style={[styles.badge, { borderColor: usePalette().gold }]}>
      <AppText variant="label" color="goldText" maxFontSizeMultiplier={1.2} style={styles.letter}>
        {name[0]}
      </AppText>
    </View>
  );
}

export function SpellBadges({ spell }: { spell: Spell }): ReactElement | null {
  if (!spell.concentration && !spell.ritual) return null;
  return (
    <Row gap="xs">
      {spell.concentration && <LetterBadge name="Concentration" />}
      {spell.ritual && <LetterBadge name="Ritual" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  letter: { letterSpacing: 0 },
});
