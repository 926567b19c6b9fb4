import { barbarian } from '@/data/content/classes/barbarian';
import { bard } from '@/data/content/classes/bard';
import { cleric } from '@/data/content/classes/cleric';
import { druid } from '@/data/content/classes/druid';
import { fighter } from '@/data/content/classes/fighter';
import { monk } from '@/data/content/classes/monk';
import { paladin } from '@/data/content/classes/paladin';
import { ranger } from '@/data/content/classes/ranger';
import { rogue } from '@/data/content/classes/rogue';
import { sorcerer } from '@/data/content/classes/sorcerer';
import { champion } from '@/data/content/classes/subclasses/champion';
import { circleOfTheLand } from '@/data/content/classes/subclasses/circle-of-the-land';
import { collegeOfLore } from '@/data/content/classes/subclasses/college-of-lore';
import { draconicSorcery } from '@/data/content/classes/subclasses/draconic-sorcery';
import { evoker } from '@/data/content/classes/subclasses/evoker';
import { fiendPatron } from '@/data/content/classes/subclasses/fiend-patron';
import { hunter } from '@/data/content/classes/subclasses/hunter';
import { lifeDomain } from '@/data/content/classes/subclasses/life-domain';
import { oathOfDevotion } from '@/data/content/classes/subclasses/oath-of-devotion';
import { pathOfTheBerserker } from '@/data/content/classes/subclasses/path-of-the-berserker';
import { thief } from '@/data/content/classes/subclasses/thief';
import { warriorOfTheOpenHand } from '@/data/content/classes/subclasses/warrior-of-the-open-hand';
import { warlock } from '@/data/content/classes/warlock';
import { wizard } from '@/data/content/classes/wizard';
import type { ClassDef, Subclass } from '@/types/character-option';

export const classes: ClassDef[] = [
  barbarian,
  bard,
  cleric,
  druid,
  fighter,
  monk,
  paladin,
  ranger,
  rogue,
  sorcerer,
  warlock,
  wizard,
];

export const subclasses: Subclass[] = [
  pathOfTheBerserker,
  collegeOfLore,
  lifeDomain,
  circleOfTheLand,
  champion,
  warriorOfTheOpenHand,
  oathOfDevotion,
  hunter,
  thief,
  draconicSorcery,
  fiendPatron,
  evoker,
];
