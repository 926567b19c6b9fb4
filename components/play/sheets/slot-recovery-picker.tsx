import sum from 'lodash/sum';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { listRecoverablePools, resolveAmount, type PlaySnapshot, type SlotRecoveryGain } from '@/rules';

interface SlotRecoveryPickerProps extends PlaySnapshot {
  gain: SlotRecoveryGain;
  /** One entry for each slot picked. */
  slotLevels: number[];
  onChange: (slotLevels: number[]) => void;
}

/** Picks spent slots whose levels fit the budget of a recovery feature. */
export function SlotRecoveryPicker({
  sheet,
  playState,
  gain,
  slotLevels,
  onChange,
}: SlotRecoveryPickerProps): ReactElement {
  const levelBudget = resolveAmount(gain.levelBudget, sheet);
  const unusedBudget = levelBudget - sum(slotLevels);
  return (
    <>
      <View aria-live="polite">
        <AppText variant="strong" color="goldText">
          {unusedBudget} of {levelBudget} slot levels left to pick
        </AppText>
      </View>
      <RowGroup>
        {listRecoverablePools(playState, sheet, gain).map(({ level, remaining, max }) => {
          const otherLevels = slotLevels.filter((slotLevel) => slotLevel !== level);
          const pickedCount = slotLevels.length - otherLevels.length;
          const maxCount = Math.min(max - remaining, pickedCount + Math.floor(unusedBudget / level));
          return (
            <ListRow
              key={level}
              title={`Level ${level}`}
              subtitle={`${max - remaining} spent`}
              accessory={
                <Stepper
                  label={`level ${level} slots`}
                  value={pickedCount}
                  min={0}
                  max={maxCount}
                  onChange={(count) => onChange([...otherLevels, ...times(count, () => level)])}
                />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
