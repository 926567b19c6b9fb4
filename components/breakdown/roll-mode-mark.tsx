import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { formatTotal, getD20Mode } from '@/rules';
import type { ComputedValue } from '@/types/sheet';

const MARKS = {
  autoFail: { icon: 'close-octagon', color: 'danger', name: 'automatic failure' },
  advantage: { icon: 'chevron-double-up', color: 'success', name: 'Advantage' },
  disadvantage: { icon: 'chevron-double-down', color: 'danger', name: 'Disadvantage' },
} as const;

function findMode({ rollModes }: ComputedValue): keyof typeof MARKS | undefined {
  if (rollModes.some(({ mode, circumstance }) => mode === 'autoFail' && !circumstance)) return 'autoFail';
  const mode = getD20Mode(rollModes);
  return mode === 'normal' ? undefined : mode;
}

/** "Disadvantage (Poisoned)", or `undefined` for a normal roll. */
export function describeRollMode(value: ComputedValue): string | undefined {
  const mode = findMode(value);
  const sources = value.rollModes.filter((rollMode) => rollMode.mode === mode && !rollMode.circumstance);
  return mode && `${MARKS[mode].name} (${sources.map(({ sourceLabel }) => sourceLabel).join(', ')})`;
}

/** "Stealth +2, Disadvantage (Chain Mail)", for screen readers. */
export function describeValue(value: ComputedValue): string {
  return [`${value.label} ${formatTotal(value)}`, describeRollMode(value)].filter(Boolean).join(', ');
}

export function RollModeMark({ value }: { value: ComputedValue }): ReactElement | null {
  const mode = findMode(value);
  return mode ? <Icon name={MARKS[mode].icon} color={MARKS[mode].color} size={16} /> : null;
}
