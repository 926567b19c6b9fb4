import { type ReactElement, type ReactNode, useState } from 'react';

import { AmountRoller } from '@/components/dice/amount-roller';
import { AppChip } from '@/components/ui/app-chip';
import { Row } from '@/components/ui/stack';
import { findTwoHandedMinimum } from '@/rules';
import type { Sheet, SheetAttack } from '@/types/sheet';

interface WeaponDamageRollerProps {
  sheet: Sheet;
  attack: SheetAttack;
  isCritical: boolean;
  startsAsExtraAttack?: boolean;
  accessory?: ReactNode;
}

/** Rolls an attack's damage, with the Versatile grip and the Light property's extra attack where the weapon has them. */
export function WeaponDamageRoller({
  sheet,
  attack,
  isCritical,
  startsAsExtraAttack = false,
  accessory,
}: WeaponDamageRollerProps): ReactElement {
  const { weapon, damage, versatileDice, lightAttackDamage } = attack;
  const [usesVersatileGrip, setUsesVersatileGrip] = useState(false);
  const [isExtraAttack, setIsExtraAttack] = useState(startsAsExtraAttack);
  const baseRoll = (isExtraAttack && lightAttackDamage) || damage;
  const isTwoHanded = usesVersatileGrip || weapon?.properties.includes('two-handed');
  const minimum = isTwoHanded ? findTwoHandedMinimum(sheet, weapon) : undefined;

  const renderOptions = (): ReactNode =>
    (versatileDice || lightAttackDamage) && (
      <Row isWrapping>
        {versatileDice && (
          <AppChip
            label="Two hands"
            isSelected={usesVersatileGrip}
            onPress={() => setUsesVersatileGrip(!usesVersatileGrip)}
          />
        )}
        {lightAttackDamage && (
          <AppChip
            label="Extra Light attack"
            isSelected={isExtraAttack}
            onPress={() => setIsExtraAttack(!isExtraAttack)}
          />
        )}
      </Row>
    );

  return (
    <AmountRoller
      roll={usesVersatileGrip ? { ...baseRoll, dice: versatileDice } : baseRoll}
      isCritical={isCritical}
      minimumFace={minimum?.minimumFace}
      notes={minimum && [`Each die counts as at least ${minimum.minimumFace} (${minimum.sourceLabel})`]}
      accessory={accessory}
      renderFooter={renderOptions}
    />
  );
}
