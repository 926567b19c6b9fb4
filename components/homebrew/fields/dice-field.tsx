import type { ReactElement } from 'react';

import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { DIE_SIZE_OPTIONS } from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import type { Dice } from '@/types/game';

const MAX_DICE_COUNT = 100;

interface DiceFieldProps {
  dice: Dice;
  minCount: number;
  onChange: (dice: Dice) => void;
}

export function DiceField({ dice, minCount, onChange }: DiceFieldProps): ReactElement {
  return (
    <>
      <StepperRow
        label="Number of dice"
        value={dice.count}
        min={minCount}
        max={MAX_DICE_COUNT}
        onChange={(count) => onChange({ ...dice, count })}
      />
      {dice.count > 0 && (
        <SingleChipField
          label="Die"
          options={DIE_SIZE_OPTIONS}
          value={dice.size}
          onChange={(size) => onChange({ ...dice, size })}
        />
      )}
    </>
  );
}
