import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { findUnknownIds, listStringsByKey } from '@/tests/content/content-queries';
import type { Benefits, ChoiceDef } from '@/types/feature';

const { backgrounds, feats, species, spells } = officialContent;
const traitsAndFeats: Benefits[] = [...species.flatMap(({ traits }) => traits), ...feats];

/** Returns the choices of `benefits`, including those nested in options. */
function listChoices({ choices = [] }: Benefits): ChoiceDef[] {
  return choices.flatMap((choice) => [
    choice,
    ...(choice.kind === 'option' ? choice.options.flatMap(listChoices) : []),
  ]);
}

function listOptionIds(choice: ChoiceDef): string[] {
  switch (choice.kind) {
    case 'option':
      return choice.options.map((option) => option.id);
    case 'proficiency':
      return choice.targets;
    case 'feat':
      return feats.filter((feat) => choice.categories?.includes(feat.category)).map((feat) => feat.id);
    case 'spell':
      return spells
        .filter((spell) => spell.level === choice.filter.maxLevel)
        .filter((spell) => choice.filter.classIds?.some((classId) => spell.classes.includes(classId)))
        .map((spell) => spell.id);
    default:
      return [];
  }
}

describe('origins', () => {
  it('match the SRD counts', () => {
    expect({ species: species.length, backgrounds: backgrounds.length, feats: feats.length }).toEqual({
      species: 9,
      backgrounds: 4,
      feats: 17,
    });
  });

  it('suggest only options that their choice offers', () => {
    const invalidIds = traitsAndFeats
      .flatMap(listChoices)
      .flatMap((choice) => (choice.suggested ?? []).filter((id) => !listOptionIds(choice).includes(id)));
    expect(invalidIds).toEqual([]);
  });

  it('spend only resources that they define', () => {
    const resources = traitsAndFeats.flatMap((benefits) => benefits.resources ?? []);
    expect(findUnknownIds(listStringsByKey(traitsAndFeats, 'resourceId'), resources)).toEqual([]);
  });
});
