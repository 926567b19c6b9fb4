import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDamageTypes, formatRollFormula } from '@/components/dice/roll-format';
import { summarizeAttack } from '@/components/play/parts/summaries';
import { ValueTile } from '@/components/breakdown/value-tile';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useOpenBreakdown, useOpenOverlay } from '@/hooks/play/use-open-overlay';
import { useLayout } from '@/hooks/use-layout';
import type { Sheet, SheetAttack } from '@/types/sheet';

/** With less room than this for the name, the numbers move to a line of their own. */
const MIN_NAME_WIDTH = 110;

interface AttackRowProps {
  sheet: Sheet;
  attack: SheetAttack;
  /** Marks `attack.damage` as that of the Light property's extra attack, which has no computed value of its own. */
  isExtraAttack: boolean;
}

export function AttackRow({ sheet, attack, isExtraAttack }: AttackRowProps): ReactElement {
  const openBreakdown = useOpenBreakdown();
  const { fontScale } = useLayout();
  const openOverlay = useOpenOverlay();
  const openAttack = (): void => openOverlay({ kind: 'attack', attackId: attack.id, isExtraAttack });
  return (
    <View style={styles.row}>
      <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
        <ListRow title={attack.name} subtitle={summarizeAttack(attack)} onPress={openAttack} />
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  name: { flexGrow: 1 },
  tiles: { alignItems: 'stretch', gap: 6, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  attackTile: { minWidth: 56 },
  damageTile: { minWidth: 100 },
});
