import { actionsEntries } from '@/data/content/glossary/actions';
import { adventuresAndObjectsEntries } from '@/data/content/glossary/adventures-and-objects';
import { areasOfEffectEntries } from '@/data/content/glossary/areas-of-effect';
import { GLOSSARY_CATEGORIES, type GlossaryCategoryName } from '@/data/content/glossary/categories';
import { charactersAndCreaturesEntries } from '@/data/content/glossary/characters-and-creatures';
import { combatEntries } from '@/data/content/glossary/combat';
import { conditionsEntries } from '@/data/content/glossary/conditions';
import { damageAndHealingEntries } from '@/data/content/glossary/damage-and-healing';
import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';
import { movementEntries } from '@/data/content/glossary/movement';
import { restsAndHazardsEntries } from '@/data/content/glossary/rests-and-hazards';
import { rollsAndAbilitiesEntries } from '@/data/content/glossary/rolls-and-abilities';
import { sensesAndLightEntries } from '@/data/content/glossary/senses-and-light';
import { skillsEntries } from '@/data/content/glossary/skills';
import { spellcastingEntries } from '@/data/content/glossary/spellcasting';
import { weaponsAndArmorEntries } from '@/data/content/glossary/weapons-and-armor';
import type { GlossaryEntry } from '@/types/glossary';

const RULE_LINK_PATTERN = /\]\(rule:([a-z0-9-]+)\)/g;

const SOURCES_BY_CATEGORY: Record<GlossaryCategoryName, GlossaryEntrySource[]> = {
  Conditions: conditionsEntries,
  Actions: actionsEntries,
  Combat: combatEntries,
  'Damage and Healing': damageAndHealingEntries,
  'Rolls and Abilities': rollsAndAbilitiesEntries,
  Skills: skillsEntries,
  Spellcasting: spellcastingEntries,
  'Areas of Effect': areasOfEffectEntries,
  Movement: movementEntries,
  'Senses and Light': sensesAndLightEntries,
  'Weapons and Armor': weaponsAndArmorEntries,
  'Rests and Hazards': restsAndHazardsEntries,
  'Characters and Creatures': charactersAndCreaturesEntries,
  'Adventures and Objects': adventuresAndObjectsEntries,
};

function createEntry({ id, title, text, seeAlso = [] }: GlossaryEntrySource, category: string): GlossaryEntry {
  const linkedIds = Array.from(text.matchAll(RULE_LINK_PATTERN), (match) => match[1]);
  return { id, category, title, text, links: [...linkedIds, ...seeAlso] };
}

export const glossaryEntries: GlossaryEntry[] = GLOSSARY_CATEGORIES.flatMap(({ name }) =>
  SOURCES_BY_CATEGORY[name].map((source) => createEntry(source, name)),
);
