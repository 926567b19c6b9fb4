import { type ReactElement, type ReactNode, useState } from 'react';

import { formatRollFormula } from '@/components/dice/roll-format';
import { RollOutcome } from '@/components/dice/roll-outcome';
import { RollerCard } from '@/components/dice/roller-card';
import { AppChip } from '@/components/ui/app-chip';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { triggerHaptic } from '@/hooks/play/haptics';
import { useServices } from '@/hooks/use-services';
import {
  findD20Minimum,
  findTotalMinimum,
  getCriticalThreshold,
  getD20Mode,
  isAttackRollKey,
  rollD20Test,
  type D20Mode,
  type D20Result,
  type DieMinimum,
  type TotalMinimum,
} from '@/rules';
import type { ComputedValue, RollMode, Sheet } from '@/types/sheet';

const ROLL_MODE_NAMES: Record<RollMode['mode'], string> = {
  advantage: 'Advantage',
  disadvantage: 'Disadvantage',
  autoFail: 'Automatic failure',
};
const ROLL_MODE_COLORS = { advantage: 'success', disadvantage: 'danger', autoFail: 'danger' } as const;

interface D20ValueRollerProps {
  value: Pick<ComputedValue, 'label' | 'total' | 'bonusDice' | 'rollModes'>;
  /** The lowest face that is a Critical Hit. Given only for an attack roll. */
  criticalThreshold?: number;
  minimum?: DieMinimum;
  totalMinimum?: TotalMinimum;
  accessory?: ReactNode;
  onRoll?: (result: D20Result, isCritical: boolean) => void;
}

function RollModeNote({ rollMode: { mode, sourceLabel, circumstance } }: { rollMode: RollMode }): ReactElement {
  return (
    <AppText variant="caption" color={circumstance ? 'secondaryText' : ROLL_MODE_COLORS[mode]}>
      {ROLL_MODE_NAMES[mode]}
      {circumstance ? ` ${circumstance}` : ''} ({sourceLabel})
    </AppText>
  );
}

/** Rolls a D20 Test. It starts in the mode that `value` gives, and the player can change that. */
export function D20ValueRoller({
  value,
  criticalThreshold,
  minimum,
  totalMinimum,
  accessory,
  onRoll,
}: D20ValueRollerProps): ReactElement {
  const { getRandom } = useServices();
  const [mode, setMode] = useState<D20Mode>(getD20Mode(value.rollModes));
  const [lastRoll, setLastRoll] = useState<{ result: D20Result; isCritical: boolean; rollIndex: number }>();
  const isAttack = criticalThreshold !== undefined;

  function handleRoll(): void {
    const options = { mode, minimumFace: minimum?.minimumFace, minimumTotal: totalMinimum?.minimumTotal };
    const result = rollD20Test(value, options, getRandom);
    const isCritical = isAttack && result.naturalRoll >= criticalThreshold;
    triggerHaptic(isCritical ? 'heavy' : 'light');
    setLastRoll({ result, isCritical, rollIndex: (lastRoll?.rollIndex ?? 0) + 1 });
    onRoll?.(result, isCritical);
  }

  const formula = formatRollFormula({
    dice: { count: 1, size: 20 },
    bonus: value.total,
    bonusDice: value.bonusDice,
    repeatCount: 1,
  });
  return (
    <RollerCard title={value.label} formula={formula} accessory={accessory} onRoll={handleRoll}>
      <Row isWrapping>
        {(['advantage', 'disadvantage'] as const).map((option) => (
          <AppChip
            key={option}
            label={ROLL_MODE_NAMES[option]}
            isSelected={mode === option}
            onPress={() => setMode(mode === option ? 'normal' : option)}
          />
        ))}
      </Row>
      {value.rollModes.map((rollMode, index) => (
        <RollModeNote key={index} rollMode={rollMode} />
      ))}
      {minimum && (
        <AppText variant="caption" color="secondaryText">
          The d20 counts as at least {minimum.minimumFace} ({minimum.sourceLabel})
        </AppText>
      )}
      {totalMinimum && (
        <AppText variant="caption" color="secondaryText">
          The total is at least {totalMinimum.minimumTotal} ({totalMinimum.sourceLabel})
        </AppText>
      )}
      {lastRoll && (
        <Column key={lastRoll.rollIndex} gap="sm" aria-live="polite">
          <RollOutcome
            result={lastRoll.result}
            announcement={`Rolled ${lastRoll.result.total}${lastRoll.isCritical ? ', Critical Hit' : ''}`}
          />
          {lastRoll.isCritical && (
            <Row>
              <Tag label="Critical Hit" tone="success" />
            </Row>
          )}
          {isAttack && lastRoll.result.naturalRoll === 1 && (
            <Row>
              <Tag label="Natural 1: a miss" tone="danger" />
            </Row>
          )}
        </Column>
      )}
    </RollerCard>
  );
}

interface D20RollerProps extends Pick<D20ValueRollerProps, 'accessory' | 'onRoll'> {
  sheet: Sheet;
  /** The key in `sheet.computedValues` of the test's bonus. */
  valueKey: string;
}

/** Rolls one of the character's own D20 Tests. */
export function D20Roller({ sheet, valueKey, ...rollerProps }: D20RollerProps): ReactElement {
  return (
    <D20ValueRoller
      {...rollerProps}
      value={sheet.computedValues[valueKey]}
      criticalThreshold={isAttackRollKey(valueKey) ? getCriticalThreshold(sheet, valueKey) : undefined}
      minimum={findD20Minimum(sheet, valueKey)}
      totalMinimum={findTotalMinimum(sheet, valueKey)}
    />
  );
}
