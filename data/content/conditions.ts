import type { ConditionDef } from '@/types/character-option';
import type { Effect } from '@/types/effect';

const ZERO_SPEED: Effect = { op: 'override', target: 'speed', value: 0 };

const FAILED_PHYSICAL_SAVES: Effect[] = [
  { op: 'autoFail', target: 'save.str' },
  { op: 'autoFail', target: 'save.dex' },
];

/** The effects on the affected character's own values. The full rule is the glossary entry with the same id. */
export const conditions: ConditionDef[] = [
  {
    id: 'blinded',
    name: 'Blinded',
    effects: [
      { op: 'disadvantage', target: 'attack' },
      { op: 'autoFail', target: 'check', circumstance: 'if it requires sight' },
    ],
  },
  { id: 'charmed', name: 'Charmed', effects: [] },
  {
    id: 'deafened',
    name: 'Deafened',
    effects: [{ op: 'autoFail', target: 'check', circumstance: 'if it requires hearing' }],
  },
  {
    id: 'exhaustion',
    name: 'Exhaustion',
    effects: [
      { op: 'add', target: 'd20', value: -2 },
      { op: 'add', target: 'speed', value: -5 },
    ],
  },
  {
    id: 'frightened',
    name: 'Frightened',
    effects: [
      { op: 'disadvantage', target: 'check', circumstance: 'while the source of your fear is in line of sight' },
      { op: 'disadvantage', target: 'attack', circumstance: 'while the source of your fear is in line of sight' },
    ],
  },
  {
    id: 'grappled',
    name: 'Grappled',
    effects: [ZERO_SPEED, { op: 'disadvantage', target: 'attack', circumstance: 'against anyone but the grappler' }],
  },
  {
    id: 'incapacitated',
    name: 'Incapacitated',
    effects: [
      { op: 'flag', target: 'noSpellcasting' },
      { op: 'flag', target: 'noConcentration' },
      { op: 'disadvantage', target: 'initiative' },
    ],
  },
  {
    id: 'invisible',
    name: 'Invisible',
    effects: [
      { op: 'advantage', target: 'initiative' },
      { op: 'advantage', target: 'attack', circumstance: "against a target that can't see you" },
    ],
  },
  { id: 'paralyzed', name: 'Paralyzed', includes: ['incapacitated'], effects: [ZERO_SPEED, ...FAILED_PHYSICAL_SAVES] },
  {
    id: 'petrified',
    name: 'Petrified',
    includes: ['incapacitated'],
    effects: [
      ZERO_SPEED,
      ...FAILED_PHYSICAL_SAVES,
      { op: 'resistance', target: 'all' },
      { op: 'immunity', target: 'poisoned' },
    ],
  },
  {
    id: 'poisoned',
    name: 'Poisoned',
    effects: [
      { op: 'disadvantage', target: 'attack' },
      { op: 'disadvantage', target: 'check' },
    ],
  },
  { id: 'prone', name: 'Prone', effects: [{ op: 'disadvantage', target: 'attack' }] },
  {
    id: 'restrained',
    name: 'Restrained',
    effects: [ZERO_SPEED, { op: 'disadvantage', target: 'attack' }, { op: 'disadvantage', target: 'save.dex' }],
  },
  { id: 'stunned', name: 'Stunned', includes: ['incapacitated'], effects: FAILED_PHYSICAL_SAVES },
  {
    id: 'unconscious',
    name: 'Unconscious',
    includes: ['incapacitated', 'prone'],
    effects: [ZERO_SPEED, ...FAILED_PHYSICAL_SAVES],
  },
];
