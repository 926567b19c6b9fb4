import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const skillsEntries: GlossaryEntrySource[] = [
  {
    id: 'skill',
    title: 'Skill',
    text: `A specialty within [ability checks](rule:ability-check), such as [Stealth](rule:stealth) or [Perception](rule:perception). Anyone can attempt a check that involves a skill. With [proficiency](rule:proficiency) in it, you add your [Proficiency Bonus](rule:proficiency-bonus).

Each skill has an ability that it is most often used with. The GM has the last word on which skill applies.`,
  },
  {
    id: 'acrobatics',
    title: 'Acrobatics',
    text: "A Dexterity [skill](rule:skill) for keeping your footing when it's hard to, and for pulling off acrobatic stunts.",
    seeAlso: ['grappling'],
  },
  {
    id: 'animal-handling',
    title: 'Animal Handling',
    text: 'A Wisdom [skill](rule:skill) for soothing an animal, training it or getting it to do what you want.',
    seeAlso: ['influence'],
  },
  {
    id: 'arcana',
    title: 'Arcana',
    text: 'An Intelligence [skill](rule:skill) for remembering what is known of spells, magic items and the planes.',
    seeAlso: ['study'],
  },
  {
    id: 'athletics',
    title: 'Athletics',
    text: 'A Strength [skill](rule:skill) for breaking things, jumping beyond your usual distance and keeping afloat in rough water.',
    seeAlso: ['grappling', 'jumping', 'climbing', 'swimming'],
  },
  {
    id: 'deception',
    title: 'Deception',
    text: 'A Charisma [skill](rule:skill) for making a lie or a disguise believable.',
    seeAlso: ['influence'],
  },
  {
    id: 'history',
    title: 'History',
    text: 'An Intelligence [skill](rule:skill) for remembering the events, people, nations and cultures of the past.',
    seeAlso: ['study'],
  },
  {
    id: 'insight',
    title: 'Insight',
    text: 'A Wisdom [skill](rule:skill) for reading how someone feels and what they mean to do.',
    seeAlso: ['search'],
  },
  {
    id: 'intimidation',
    title: 'Intimidation',
    text: 'A Charisma [skill](rule:skill) for getting your way through threats or awe.',
    seeAlso: ['influence'],
  },
  {
    id: 'investigation',
    title: 'Investigation',
    text: 'An Intelligence [skill](rule:skill) for working out how a thing functions, and for digging obscure facts out of books.',
    seeAlso: ['study'],
  },
  {
    id: 'medicine',
    title: 'Medicine',
    text: 'A Wisdom [skill](rule:skill) for identifying an illness, or the cause of a recent death.',
    seeAlso: ['search', 'stable'],
  },
  {
    id: 'nature',
    title: 'Nature',
    text: 'An Intelligence [skill](rule:skill) for remembering what is known of animals, plants, terrain and weather.',
    seeAlso: ['study'],
  },
  {
    id: 'perception',
    title: 'Perception',
    text: 'A Wisdom [skill](rule:skill) for catching easily missed things with any of your senses.',
    seeAlso: ['search', 'passive-perception'],
  },
  {
    id: 'performance',
    title: 'Performance',
    text: 'A Charisma [skill](rule:skill) for music, dance, acting and storytelling.',
    seeAlso: ['influence'],
  },
  {
    id: 'persuasion',
    title: 'Persuasion',
    text: 'A Charisma [skill](rule:skill) for winning someone over with honesty and tact.',
    seeAlso: ['influence'],
  },
  {
    id: 'religion',
    title: 'Religion',
    text: 'An Intelligence [skill](rule:skill) for remembering what is known of gods, their rituals and their holy symbols.',
    seeAlso: ['study'],
  },
  {
    id: 'sleight-of-hand',
    title: 'Sleight of Hand',
    text: 'A Dexterity [skill](rule:skill) for hand tricks, picking pockets and palming objects.',
  },
  {
    id: 'stealth',
    title: 'Stealth',
    text: 'A Dexterity [skill](rule:skill) for going unnoticed, by keeping quiet and staying behind things.',
    seeAlso: ['hide'],
  },
  {
    id: 'survival',
    title: 'Survival',
    text: 'A Wisdom [skill](rule:skill) for tracking, foraging, finding a trail and steering clear of natural hazards.',
    seeAlso: ['search'],
  },
];
