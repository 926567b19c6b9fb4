import capitalize from 'lodash/capitalize';

import { type BenefitDescription, ROLL_KIND_NAMES } from '@/rules/homebrew/describe-benefits';
import { joinNames } from '@/rules/text';
import type { SpellRoll } from '@/types/spell';
import { formatCount, formatDice, formatSigned } from '@/utils/format';

function describeScaling(
  { dice, perSlotLevel = {}, cantripScaling }: SpellRoll,
  isCantrip: boolean,
): string | undefined {
  if (isCantrip) {
    if (!cantripScaling) return undefined;
    const growth = Array.isArray(cantripScaling)
      ? joinNames(cantripScaling.map((scaledDice) => formatDice(scaledDice)))
      : `one more ${cantripScaling === 'diceCount' ? 'die' : 'roll'}`;
    return `${growth} at levels 5, 11 and 17`;
  }
  const { diceCount, bonus, repeatCount } = perSlotLevel;
  const gains = [
    diceCount && dice && `+${formatDice({ ...dice, count: diceCount })}`,
    bonus && formatSigned(bonus),
    repeatCount && `+${formatCount(repeatCount, 'roll')}`,
  ].filter((gain) => typeof gain === 'string');
  return gains.length > 0 ? `${joinNames(gains)} per higher slot level` : undefined;
}

/** Returns a title such as "3d8 + modifier Fire", and the kind and scaling as the detail. */
export function describeSpellRoll(roll: SpellRoll, isCantrip: boolean): BenefitDescription {
  const { kind, label, dice, bonus, addsSpellcastingModifier, damageTypes = [], repeatCount = 1 } = roll;
  const terms = [dice ? formatDice(dice, bonus) : bonus, addsSpellcastingModifier && 'modifier'].filter(Boolean);
  const words = [
    repeatCount > 1 && `${repeatCount} ×`,
    terms.join(' + ') || '0',
    joinNames(damageTypes.map(capitalize), 'or'),
  ];
  const details = [label || ROLL_KIND_NAMES[kind], describeScaling(roll, isCantrip)];
  return { title: words.filter(Boolean).join(' '), detail: details.filter(Boolean).join(' · ') };
}
