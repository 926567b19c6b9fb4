import { ABILITIES, SKILL_IDS } from '@/constants/game';
import { ABILITY_NAMES, SKILL_NAMES } from '@/constants/labels';
import type { Effect } from '@/types/effect';
import { formatSigned } from '@/utils/format';

/** A fixed amount that an item adds to a value (`add`), or raises it to (`max`). */
export interface ItemBonus {
  op: 'add' | 'max';
  target: string;
  value: number;
}

export interface BonusKind {
  label: string;
  /** With the amount that a new bonus starts at. */
  initialBonus: ItemBonus;
  step: number;
}

function defineKind(label: string, target: string, value = 1, op: ItemBonus['op'] = 'add', step = 1): BonusKind {
  return { label, initialBonus: { op, target, value }, step };
}

export const BONUS_GROUPS: { title: string; kinds: BonusKind[] }[] = [
  {
    title: 'Combat',
    kinds: [
      defineKind('Armor Class', 'ac'),
      defineKind('Attack rolls', 'attack'),
      defineKind('Damage rolls', 'damage'),
      defineKind('Saving throws', 'save'),
      defineKind('Initiative', 'initiative'),
      defineKind('Hit Point maximum', 'hp.max'),
      defineKind('Spell attacks', 'spell.attack'),
      defineKind('Spell save DC', 'save.dc'),
    ],
  },
  {
    title: 'Movement and senses',
    kinds: [
      defineKind('Speed', 'speed.walk', 10, 'add', 5),
      defineKind('Darkvision', 'sense.darkvision', 60, 'max', 10),
    ],
  },
  {
    title: 'Add to a score',
    kinds: ABILITIES.map((ability) => defineKind(ABILITY_NAMES[ability], `ability.${ability}`, 2)),
  },
  {
    title: 'Set a score',
    kinds: ABILITIES.map((ability) => defineKind(`${ABILITY_NAMES[ability]} becomes`, `ability.${ability}`, 19, 'max')),
  },
  {
    title: 'Checks',
    kinds: [
      defineKind('All ability checks', 'check'),
      ...SKILL_IDS.map((skillId) => defineKind(SKILL_NAMES[skillId], `skill.${skillId}`)),
    ],
  },
];

const BONUS_KINDS = BONUS_GROUPS.flatMap(({ kinds }) => kinds);

export function isSameBonusKind(first: ItemBonus, second: ItemBonus): boolean {
  return first.op === second.op && first.target === second.target;
}

export function findBonusKind(bonus: ItemBonus): BonusKind | undefined {
  return BONUS_KINDS.find(({ initialBonus }) => isSameBonusKind(initialBonus, bonus));
}

/** Whether the form can edit `effect` without losing a field. An imported item may hold any other effect. */
export function isItemBonus(effect: Effect): effect is ItemBonus {
  if (effect.op !== 'add' && effect.op !== 'max') return false;
  const { op, target, value, ...otherFields } = effect;
  return (
    typeof value === 'number' &&
    Object.keys(otherFields).length === 0 &&
    findBonusKind({ op, target, value }) !== undefined
  );
}

export function formatBonusAmount(op: ItemBonus['op'], value: number): string {
  return op === 'add' ? formatSigned(value) : String(value);
}

/** "Armor Class +1", "Strength becomes 19". */
export function describeBonuses(effects: Effect[]): string[] {
  return effects
    .filter(isItemBonus)
    .map((bonus) => `${findBonusKind(bonus)?.label} ${formatBonusAmount(bonus.op, bonus.value)}`);
}
