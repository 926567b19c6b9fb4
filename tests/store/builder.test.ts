import { expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { createCharacterDraft } from '@/rules';
import { setDraftBackground, setDraftClass, setScoreMethod } from '@/store/builder/draft-edits';
import { finishDraft } from '@/store/builder/drafts';
import { applySuggestedSelection } from '@/store/builder/selections';
import { listStepProblems } from '@/store/builder/steps';
import { selectCharacter } from '@/store/characters';
import { selectAccess } from '@/store/entitlement/access';
import { buildCharacter } from '@/tests/support/build-character';
import { openTestStore } from '@/tests/support/test-services';

const emptyDraft = createCharacterDraft('draft', '2025-01-01T00:00:00.000Z');
const wizardDraft = setDraftClass(emptyDraft, 'wizard', officialContent);

test('suggested scores follow a change of class', () => {
  const { abilities } = setDraftClass(wizardDraft, 'barbarian', officialContent);

  expect(abilities).toEqual({ str: 15, dex: 13, con: 14, int: 10, wis: 12, cha: 8 });
});

test("the player's own scores survive a change of class", () => {
  const abilities = { str: 8, dex: 15, con: 14, int: 13, wis: 12, cha: 10 };

  expect(setDraftClass({ ...wizardDraft, abilities }, 'barbarian', officialContent).abilities).toEqual(abilities);
});

test('a background starts with +2 to the primary ability', () => {
  const { selections } = setDraftBackground(wizardDraft, 'sage', officialContent);

  expect(selections).toEqual({ 'background/abilities': ['int', 'int', 'wis'] });
});

test('scores that a method forbids are replaced when it is chosen', () => {
  const rolled = { ...wizardDraft, scoreMethod: 'manual' as const, abilities: { ...wizardDraft.abilities, str: 18 } };

  expect(setScoreMethod(rolled, 'pointBuy', officialContent).abilities).toEqual(wizardDraft.abilities);
});

test('a draft whose homebrew species was deleted needs a species again', () => {
  const problems = listStepProblems({ ...wizardDraft, speciesId: 'deleted' }, officialContent);

  expect(problems[1]).toBe('Choose a species.');
});

test('finishing a draft twice adds its equipment once', async () => {
  const { store } = await openTestStore({ characters: [wizardDraft] });

  store.dispatch(finishDraft('draft'));
  store.dispatch(finishDraft('draft'));

  expect(selectCharacter(store.getState(), 'draft')?.coins.gp).toBe(5);
});

test("finishing an old draft does not displace the free tier's first character", async () => {
  const { store } = await openTestStore({ characters: [wizardDraft, buildCharacter({ classLevels: { bard: 1 } })] });

  store.dispatch(finishDraft('draft'));

  expect([...selectAccess(store.getState()).readOnlyCharacterIds]).toEqual(['draft']);
});

test("finishing a draft while the clock is slow does not displace the free tier's first character", async () => {
  const characters = [wizardDraft, buildCharacter({ classLevels: { bard: 1 } })];
  const { store } = await openTestStore({ characters }, { getTime: () => 0 });

  store.dispatch(finishDraft('draft'));

  expect([...selectAccess(store.getState()).readOnlyCharacterIds]).toEqual(['draft']);
});

test('a suggestion for one choice does not depend on choices that are still open', () => {
  const rogue = setDraftBackground(setDraftClass(emptyDraft, 'rogue', officialContent), 'sage', officialContent);

  const { selections } = applySuggestedSelection(rogue, 'rogue/1/expertise', officialContent);

  expect(selections['rogue/1/expertise']).toEqual(['skill.arcana', 'skill.history']);
});
