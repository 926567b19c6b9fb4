import { animalShapesToEarthquake } from '@/data/content/spells/level-8/animal-shapes-to-earthquake';
import { glibnessToTsunami } from '@/data/content/spells/level-8/glibness-to-tsunami';
import type { SpellEntry } from '@/types/spell';

export const level8Spells: SpellEntry[] = [...animalShapesToEarthquake, ...glibnessToTsunami];
