import { type ReactElement, useState } from 'react';

import { AmountRoller } from '@/components/dice/amount-roller';
import { CriticalSwitch } from '@/components/dice/critical-switch';
import { D20Roller } from '@/components/dice/d20-roller';
import { WeaponDamageRoller } from '@/components/dice/weapon-damage-roller';
import { RuleCard } from '@/components/glossary/rule-card';
import { RulesText } from '@/components/markdown/rules-text';
import { ExtraDamageRollers } from '@/components/play/parts/extra-damage-rollers';
import { BreakdownAction } from '@/components/play/parts/roll-panels';
import { RuleChips } from '@/components/play/parts/rule-chips';
import { summarizeAttack } from '@/components/play/parts/summaries';
import { ValueRow } from '@/components/breakdown/value-row';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { useOpenBreakdown } from '@/hooks/play/use-open-overlay';
import { listWeaponExtraDamage } from '@/rules';
import type { SheetAttack } from '@/types/sheet';

interface AttackSheetProps extends OverlayProps {
  attack: SheetAttack;
  isExtraAttack: boolean;
}

/** One attack from the d20 to the last die. A Critical Hit carries over to the damage and to every rider. */
export function AttackSheet({ sheet, attack, isExtraAttack, onClose }: AttackSheetProps): ReactElement {
  const openBreakdown = useOpenBreakdown();
  const [isCritical, setIsCritical] = useState(false);
  const { name, weapon, mastery, attackKey, damageKey, dcKey, formAction } = attack;
  return (
    <ModalSheet title={name} subtitle={summarizeAttack(attack)} onClose={onClose}>
      <D20Roller
        sheet={sheet}
        valueKey={attackKey}
        accessory={<BreakdownAction sheet={sheet} valueKey={attackKey} />}
        onRoll={(_result, isCriticalRoll) => setIsCritical(isCriticalRoll)}
      />
      <WeaponDamageRoller
        sheet={sheet}
        attack={attack}
        startsAsExtraAttack={isExtraAttack}
        isCritical={isCritical}
        accessory={<BreakdownAction sheet={sheet} valueKey={damageKey} />}
      />
      {formAction?.rolls.slice(1).map((roll, index) => (
        <AmountRoller key={index} roll={roll} isCritical={isCritical} />
      ))}
      {formAction?.text !== undefined && <RulesText markdown={formAction.text} />}
      <ExtraDamageRollers entries={listWeaponExtraDamage(sheet)} isCritical={isCritical} />
      <CriticalSwitch isCritical={isCritical} onChange={setIsCritical} />
      {dcKey && (
        <RowGroup>
          <ValueRow sheet={sheet} onOpenValue={openBreakdown} valueKey={dcKey} />
        </RowGroup>
      )}
      {!formAction && (
        <RuleChips
          entryIds={weapon ? weapon.properties.map((property) => `${property}-property`) : ['unarmed-strike']}
        />
      )}
      {mastery && <RuleCard entryId={`${mastery}-mastery`} />}
    </ModalSheet>
  );
}
