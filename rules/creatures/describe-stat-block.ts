import upperFirst from 'lodash/upperFirst';

import { ABILITIES, SENSE_KINDS, SKILL_IDS, SPEED_KINDS } from '@/constants/game';
import { ABILITY_NAMES, ACTION_TYPE_NAMES, SKILL_NAMES } from '@/constants/labels';
import type { Markdown } from '@/types/game';
import type { ResolvedRoll } from '@/types/sheet';
import type { StatBlock, StatBlockAction } from '@/types/stat-block';
import { formatCount, formatDice, formatSigned } from '@/utils/format';

export interface StatBlockFact {
  label: string;
  text: string;
}

function joinPresent(parts: (string | number | false | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function formatChallengeRating(rating: number): string {
  return `CR ${rating > 0 && rating < 1 ? `1/${1 / rating}` : rating}`;
}

/** "Medium Beast · CR 1/4". */
export function formatCreatureKind({ size, creatureType, challengeRating }: StatBlock): string {
  const kind = `${upperFirst(size)} ${creatureType}`;
  return challengeRating === undefined ? kind : `${kind} · ${formatChallengeRating(challengeRating)}`;
}

/** "30 ft., Climb 30 ft.". */
export function formatSpeeds({ speeds }: StatBlock): string {
  return joinPresent(
    SPEED_KINDS.map((kind) => speeds[kind] && `${kind === 'walk' ? '' : `${upperFirst(kind)} `}${speeds[kind]} ft.`),
    ', ',
  );
}

/** "CR 1/4 · AC 12 · 40 ft.". */
export function summarizeForm(statBlock: StatBlock): string {
  const { challengeRating, ac } = statBlock;
  const rating = challengeRating !== undefined && formatChallengeRating(challengeRating);
  return joinPresent([rating, `AC ${ac}`, formatSpeeds(statBlock)], ' · ');
}

/** Speeds, skills, defenses, senses and languages, without those that the creature lacks. */
export function listStatBlockFacts(statBlock: StatBlock): StatBlockFact[] {
  const { skills = {}, senses = {}, passivePerception, languages = '' } = statBlock;
  const formatNames = (names: string[] = []): string => names.map(upperFirst).join(', ');
  const skillTexts = SKILL_IDS.map(
    (id) => skills[id] !== undefined && `${SKILL_NAMES[id]} ${formatSigned(skills[id])}`,
  );
  const senseTexts = SENSE_KINDS.map((kind) => senses[kind] && `${upperFirst(kind)} ${senses[kind]} ft.`);
  const passiveText = passivePerception && `Passive Perception ${passivePerception}`;
  return [
    { label: 'Speed', text: formatSpeeds(statBlock) },
    { label: 'Skills', text: joinPresent(skillTexts, ', ') },
    { label: 'Vulnerable', text: formatNames(statBlock.vulnerabilities) },
    { label: 'Resistant', text: formatNames(statBlock.resistances) },
    { label: 'Immune', text: formatNames(statBlock.immunities) },
    { label: 'Senses', text: joinPresent([...senseTexts, passiveText], ', ') },
    { label: 'Languages', text: languages },
  ].filter(({ text }) => text !== '');
}

/** "Bite", "Web (Recharge 5–6)" or "Rampage (Bonus Action, 1/Day)". */
export function formatActionName({ name, actionType, limit }: StatBlockAction): string {
  const terms = joinPresent([actionType !== 'action' && ACTION_TYPE_NAMES[actionType], limit], ', ');
  return terms ? `${name} (${terms})` : name;
}

function formatAttackRange({ kind, range }: NonNullable<StatBlockAction['attack']>): string {
  return `${kind === 'melee' ? 'Reach' : 'Range'} ${range} ft.`;
}

function formatRoll({ kind, dice, bonus, damageTypes }: ResolvedRoll): string {
  const noun = damageTypes.length === 1 ? upperFirst(damageTypes[0]) : kind;
  return `${formatDice(dice, bonus)} ${noun}`;
}

/** "+5 to hit · Reach 5 ft. · 1d8 + 3 Piercing and 2d6 Poison". Empty for an action without numbers. */
export function summarizeCreatureAction({ attack, save, attackCount, rolls }: StatBlockAction): string {
  const certainRolls = rolls.filter(({ label }) => !label);
  const conditionalRolls = rolls.filter(({ label }) => label);
  return joinPresent(
    [
      attackCount && formatCount(attackCount, 'attack'),
      attack && `${formatSigned(attack.bonus)} to hit · ${formatAttackRange(attack)}`,
      certainRolls.map(formatRoll).join(' and '),
      ...conditionalRolls.map((roll) => `${roll.label}: ${formatRoll(roll)}`),
      save && `DC ${save.dc} ${ABILITY_NAMES[save.ability]} save`,
    ],
    ' · ',
  );
}

/** The stat block as rules text, for the places that show an option's text. */
export function describeStatBlock(statBlock: StatBlock): Markdown {
  const { ac, abilities, traits = [], actions } = statBlock;
  const scores = ABILITIES.map((ability) => `${upperFirst(ability)} ${abilities[ability]}`).join(', ');
  const facts = [{ label: 'AC', text: ac }, { label: 'Scores', text: scores }, ...listStatBlockFacts(statBlock)];
  const actionTexts = actions.map((action) =>
    joinPresent(
      [`**${formatActionName(action)}.**`, joinPresent([summarizeCreatureAction(action), action.text], '. ')],
      ' ',
    ),
  );
  return [
    formatCreatureKind(statBlock),
    facts.map(({ label, text }) => `- **${label}:** ${text}`).join('\n'),
    ...traits.map(({ name, text }) => `**${name}.** ${text}`),
    '### Actions',
    ...actionTexts,
  ].join('\n\n');
}
