import { getContentIndex } from '@/rules';
import { findScoresProblem } from '@/store/builder/draft-edits';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';

export const BUILDER_STEPS = [
  { id: 'class', name: 'class', title: 'Choose a class' },
  { id: 'species', name: 'species', title: 'Choose a species' },
  { id: 'background', name: 'background', title: 'Choose a background' },
  { id: 'scores', name: 'scores', title: 'Set ability scores' },
  { id: 'summary', name: 'summary', title: 'Meet your hero' },
] as const;

export type BuilderStepId = (typeof BUILDER_STEPS)[number]['id'];

/** For each step before the summary, what it still needs in the player's words, or `undefined` when it is complete. */
export function listStepProblems(draft: Character, content: Content): (string | undefined)[] {
  const index = getContentIndex(content);
  return [
    index.classes.has(draft.levels[0]?.classId) ? undefined : 'Choose a class.',
    index.species.has(draft.speciesId) ? undefined : 'Choose a species.',
    index.backgrounds.has(draft.backgroundId) ? undefined : 'Choose a background.',
    findScoresProblem(draft, content),
  ];
}
