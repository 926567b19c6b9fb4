import { dragonborn } from '@/data/content/origins/species/dragonborn';
import { dwarf } from '@/data/content/origins/species/dwarf';
import { elf } from '@/data/content/origins/species/elf';
import { gnome } from '@/data/content/origins/species/gnome';
import { goliath } from '@/data/content/origins/species/goliath';
import { halfling } from '@/data/content/origins/species/halfling';
import { human } from '@/data/content/origins/species/human';
import { orc } from '@/data/content/origins/species/orc';
import { tiefling } from '@/data/content/origins/species/tiefling';
import type { Species } from '@/types/character-option';

export const species: Species[] = [dragonborn, dwarf, elf, gnome, goliath, halfling, human, orc, tiefling];
