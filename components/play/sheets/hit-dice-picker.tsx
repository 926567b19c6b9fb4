import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { triggerHaptic } from '@/hooks/play/haptics';
import { useServices } from '@/hooks/use-services';
import {
  getHitDiceCount,
  getHitDieBonus,
  getHitDieHealing,
  rollDie,
  type HitDieRoll,
  type PlaySnapshot,
} from '@/rules';
import { formatDice } from '@/utils/format';

interface HitDicePickerProps extends PlaySnapshot {
  rolls: HitDieRoll[];
  /** Disables adding a die. */
  isComplete: boolean;
  onChange: (rolls: HitDieRoll[]) => void;
}

/** Rolls Hit Dice one at a time. A player who rolls real dice steps each result to what they rolled. */
export function HitDicePicker({ sheet, playState, rolls, isComplete, onChange }: HitDicePickerProps): ReactElement {
  const { getRandom } = useServices();

  function addRoll(size: number): void {
    triggerHaptic();
    onChange([...rolls, { size, roll: rollDie(size, getRandom) }]);
  }

  return (
    <RowGroup>
      {sheet.hitDice.map(({ size, count }) => {
        const remaining =
          getHitDiceCount(playState, sheet, size).remaining - rolls.filter((roll) => roll.size === size).length;
        return (
          <ListRow
            key={`d${size}`}
            title={`Hit Dice: ${formatDice({ count: 1, size }, getHitDieBonus(sheet))}`}
            subtitle={`${remaining} of ${count} left`}
            accessory={
              <AppButton
                label="Roll"
                icon="dice-d20-outline"
                variant="outlined"
                isCompact
                accessibilityLabel={`Roll a d${size} Hit Die`}
                isDisabled={remaining === 0 || isComplete}
                onPress={() => addRoll(size)}
              />
            }
          />
        );
      })}
      {rolls.map((hitDie, index) => (
        <ListRow
          key={index}
          title={`Heals ${getHitDieHealing(sheet, hitDie)}`}
          hasShortTitle
          subtitle={`Your d${hitDie.size} roll`}
          accessory={
            <Row gap="xs">
              <Stepper
                label={`Hit Die ${index + 1}`}
                value={hitDie.roll}
                min={1}
                max={hitDie.size}
                onChange={(roll) => onChange(rolls.map((other) => (other === hitDie ? { ...hitDie, roll } : other)))}
              />
              <IconAction
                icon="close"
                label={`Put back Hit Die ${index + 1}`}
                color="secondaryText"
                onPress={() => onChange(rolls.filter((other) => other !== hitDie))}
              />
            </Row>
          }
        />
      ))}
    </RowGroup>
  );
}
