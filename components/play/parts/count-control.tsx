import type { ReactElement } from 'react';

import { PipTrack } from '@/components/play/parts/pip-track';
import { Stepper } from '@/components/ui/stepper';
import type { UseCount } from '@/rules';

/** More pips than this leave no room for a name on a 320-point screen. */
const MAX_PIP_COUNT = 4;

interface CountControlProps extends UseCount {
  /** What is counted, for screen readers. */
  name: string;
  color?: 'gold' | 'info';
  onAdjust: (delta: number) => void;
}

/** Spends and regains uses one at a time: pips for a few, a stepper for many. */
export function CountControl({ name, remaining, max, color, onAdjust }: CountControlProps): ReactElement {
  if (max > MAX_PIP_COUNT) {
    return (
      <Stepper
        label={name}
        value={remaining}
        min={0}
        max={max}
        formatValue={(value) => `${value}/${max}`}
        onChange={(value) => onAdjust(value - remaining)}
      />
    );
  }
  const status = `${remaining} of ${max} left`;
  return (
    <PipTrack
      filledCount={remaining}
      pipCount={max}
      color={color}
      filledLabel={`Spend ${name}, ${status}`}
      emptyLabel={`Regain ${name}, ${status}`}
      onAdjust={onAdjust}
    />
  );
}
