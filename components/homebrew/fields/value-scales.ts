import range from 'lodash/range';

import { DIE_SIZES } from '@/components/homebrew/fields/options';
import { formatFeet } from '@/components/homebrew/fields/stepper-row';
import { formatDieSize } from '@/rules/homebrew/describe-formula';
import { formatSigned } from '@/utils/format';

/** The numbers that a stepper moves through, in ascending order. */
export interface ValueScale {
  values: number[];
  formatValue: (value: number) => string;
}

const COUNTS = [...range(0, 30), ...range(30, 205, 5)];
const FEET_SCALE = { values: range(-30, 305, 5), formatValue: formatFeet };

export const VALUE_SCALES = {
  bonus: { values: [...range(-20, 0), ...COUNTS], formatValue: formatSigned },
  count: { values: COUNTS, formatValue: String },
  feet: FEET_SCALE,
  specialSpeed: FEET_SCALE,
  dieSize: { values: DIE_SIZES, formatValue: formatDieSize },
  multiplier: { values: [0.5, ...range(1, 21)], formatValue: (value) => (value === 0.5 ? '½' : String(value)) },
} satisfies Record<string, ValueScale>;

interface ScaleStepperProps {
  value: number;
  min: number;
  max: number;
  formatValue: (index: number) => string;
  onChange: (index: number) => void;
}

/** Returns the props of a stepper that moves through `scale` by index. A `value` outside the scale joins it. */
export function bindScale(scale: ValueScale, value: number, onChange: (value: number) => void): ScaleStepperProps {
  const values = scale.values.includes(value) ? scale.values : [...scale.values, value].sort((a, b) => a - b);
  return {
    value: values.indexOf(value),
    min: 0,
    max: values.length - 1,
    formatValue: (index) => scale.formatValue(values[index]),
    onChange: (index) => onChange(values[index]),
  };
}
