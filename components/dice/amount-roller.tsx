import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import { type ReactElement, type ReactNode, useState } from 'react';

import { formatRollFormula, getRollTitle } from '@/components/dice/roll-format';
import { RollOutcome } from '@/components/dice/roll-outcome';
import { RollerCard } from '@/components/dice/roller-card';
import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/stack';
import { triggerHaptic } from '@/hooks/play/haptics';
import { useServices } from '@/hooks/use-services';
import { rollAmount, type AmountRollOptions, type RollResult } from '@/rules';
import type { ResolvedRoll } from '@/types/sheet';

interface AmountRollerProps extends AmountRollOptions {
  roll: ResolvedRoll;
  title?: string;
  /** Lines that explain the formula. */
  notes?: string[];
  /** Shows the result of a first roll at once. */
  rollsOnOpen?: boolean;
  accessory?: ReactNode;
  /** Controls below the result. `total` is `undefined` until there is one. */
  renderFooter?: (total: number | undefined) => ReactNode;
}

/** Rolls damage, healing or any other amount, once for each dart or ray. */
export function AmountRoller({
  roll,
  title = getRollTitle(roll),
  notes = [],
  rollsOnOpen,
  accessory,
  renderFooter,
  ...options
}: AmountRollerProps): ReactElement {
  const { getRandom } = useServices();
  const rollAll = (): RollResult[] => times(roll.repeatCount, () => rollAmount(roll, options, getRandom));
  const [lastRoll, setLastRoll] = useState(() => (rollsOnOpen ? { results: rollAll(), rollIndex: 0 } : undefined));
  const hasDice = roll.dice !== undefined || roll.bonusDice.length > 0;
  const total = hasDice ? lastRoll && sumBy(lastRoll.results, 'total') : roll.bonus * roll.repeatCount;

  function handleRoll(): void {
    triggerHaptic();
    setLastRoll({ results: rollAll(), rollIndex: (lastRoll?.rollIndex ?? 0) + 1 });
  }

  return (
    <RollerCard
      title={options.isCritical && hasDice ? `${title} · dice doubled` : title}
      formula={formatRollFormula(roll)}
      accessory={accessory}
      onRoll={hasDice ? handleRoll : undefined}
    >
      {notes.length > 0 && (
        <AppText variant="caption" color="secondaryText">
          {notes.join('\n')}
        </AppText>
      )}
      {lastRoll && (
        <Column key={lastRoll.rollIndex} gap="sm" aria-live="polite">
          {lastRoll.results.map((result, index) => (
            <RollOutcome key={index} result={result} announcement={index === 0 ? `Rolled ${total}` : undefined} />
          ))}
          {lastRoll.results.length > 1 && <AppText variant="strong">All together: {total}</AppText>}
        </Column>
      )}
      {renderFooter?.(total)}
    </RollerCard>
  );
}
