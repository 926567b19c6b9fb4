import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueTile } from '@/components/breakdown/value-tile';
import { formatDamageTypes, formatRollFormula } from '@/components/dice/roll-format';
import { summarizeAttack } from '@/components/play/parts/summaries';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useOpenBreakdown, useOpenOverlay } from '@/hooks/play/use-open-overlay';
import type { Sheet, SheetAttack } from '@/types/sheet';

interface AttackRowProps {
  sheet: Sheet;
  attack: SheetAttack;
  /** Marks `attack.damage` as that of the Light property's extra attack, which has no computed value of its own. */
  isExtraAttack: boolean;
}

export function AttackRow({ sheet, attack, isExtraAttack }: AttackRowProps): ReactElement {
  const openBreakdown = useOpenBreakdown();
  const openOverlay = useOpenOverlay();
  const openAttack = (): void => openOverlay({ kind: 'attack', attackId: attack.id, isExtraAttack });
  const tiles = (
    <Row style={styles.tiles}>
      <View style={styles.attackTile}>
        <ValueTile sheet={sheet} onOpenValue={openBreakdown} valueKey={attack.attackKey} label="To hit" isCompact />
      </View>
      <View style={styles.damageTile}>
        <ValueTile
          sheet={sheet}
          onOpenValue={isExtraAttack ? openAttack : openBreakdown}
          valueKey={attack.damageKey}
          label={formatDamageTypes(attack.damage)}
          text={formatRollFormula(attack.damage)}
          isCompact
        />
      </View>
    </Row>
  );
  return <ListRow title={attack.name} subtitle={summarizeAttack(attack)} onPress={openAttack} accessory={tiles} />;
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch', gap: 6, paddingVertical: SPACING.xs },
  attackTile: { minWidth: 56 },
  damageTile: { minWidth: 100 },
});
