import { type ReactElement, useState } from 'react';

import { preventMeasureBreaks } from '@/components/creatures/measure-format';
import { AmountRoller } from '@/components/dice/amount-roller';
import { CriticalSwitch } from '@/components/dice/critical-switch';
import { D20ValueRoller } from '@/components/dice/d20-roller';
import { RulesText } from '@/components/markdown/rules-text';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { formatActionName, summarizeCreatureAction } from '@/rules';
import type { StatBlockAction } from '@/types/stat-block';

const CRITICAL_THRESHOLD = 20;

function ActionRollers({ action: { name, attack, rolls } }: { action: StatBlockAction }): ReactElement {
  const [isCritical, setIsCritical] = useState(false);
  return (
    <Column gap="sm">
      {attack && (
        <D20ValueRoller
          value={{ label: `${name} attack`, total: attack.bonus, bonusDice: [], rollModes: [] }}
          criticalThreshold={CRITICAL_THRESHOLD}
          onRoll={(_result, isCriticalRoll) => setIsCritical(isCriticalRoll)}
        />
      )}
      {rolls.map((roll, index) => (
        <AmountRoller key={index} roll={roll} isCritical={isCritical} />
      ))}
      {attack && rolls.some(({ dice }) => dice) && <CriticalSwitch isCritical={isCritical} onChange={setIsCritical} />}
    </Column>
  );
}

export interface CreatureActionProps {
  action: StatBlockAction;
  /** Rolls an attack elsewhere, in place of the dice that unfold here. */
  onRollAttack?: (action: StatBlockAction) => void;
}

/** One action of a stat block: its numbers, its rules, and its dice behind a button. */
export function CreatureAction({ action, onRollAttack }: CreatureActionProps): ReactElement {
  const [isRolling, setIsRolling] = useState(false);
  const { name, attack, rolls, text } = action;
  const summary = summarizeCreatureAction(action);
  return (
    <Column gap="xs">
      <Row>
        <Column isFlexible>
          <AppText variant="strong">{formatActionName(action)}</AppText>
          {summary !== '' && (
            <AppText variant="caption" color="goldText">
              {preventMeasureBreaks(summary)}
            </AppText>
          )}
        </Column>
        {rolls.length > 0 && (
          <AppButton
            label={isRolling ? 'Hide' : 'Roll'}
            accessibilityLabel={isRolling ? `Hide the dice of ${name}` : `Roll ${name}`}
            variant="outlined"
            isCompact
            onPress={() => (attack && onRollAttack ? onRollAttack(action) : setIsRolling(!isRolling))}
          />
        )}
      </Row>
      {text !== undefined && <RulesText markdown={text} />}
      {isRolling && <ActionRollers action={action} />}
    </Column>
  );
}
