import { cleric } from '@/data/content/classes/cleric';
import { fighter } from '@/data/content/classes/fighter';
import { paladin } from '@/data/content/classes/paladin';
import { sorcerer } from '@/data/content/classes/sorcerer';
import { champion } from '@/data/content/classes/subclasses/champion';
import { draconicSorcery } from '@/data/content/classes/subclasses/draconic-sorcery';
import { evoker } from '@/data/content/classes/subclasses/evoker';
import { fiendPatron } from '@/data/content/classes/subclasses/fiend-patron';
import { lifeDomain } from '@/data/content/classes/subclasses/life-domain';
import { oathOfDevotion } from '@/data/content/classes/subclasses/oath-of-devotion';
import { warlock } from '@/data/content/classes/warlock';
import { wizard } from '@/data/content/classes/wizard';
import type { ClassDef, Subclass } from '@/types/character-option';

export const classes: ClassDef[] = [cleric, fighter, paladin, sorcerer, warlock, wizard];

export const subclasses: Subclass[] = [lifeDomain, champion, oathOfDevotion, draconicSorcery, fiendPatron, evoker];
