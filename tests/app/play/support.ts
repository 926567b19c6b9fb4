import type { Services } from '@/services';
import { openTab, pressControl, renderApp } from '@/tests/support/render-app';
import { buildCharacter, type CharacterOptions } from '@/tests/support/build-character';
import { officialContent } from '@/data/content';
import { createPlayState, deriveSheet } from '@/rules';
import type { PlayState } from '@/types/play-state';

/** 18 HP, with a cantrip, a healing spell and two concentration spells. */
export const CLERIC: CharacterOptions = {
  classLevels: { cleric: 3 },
  abilities: { wis: 16 },
  selections: { 'cleric/cantrips': ['sacred-flame'] },
  preparedSpellIds: { cleric: ['bless', 'cure-wounds', 'shield-of-faith'] },
};

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

/** Launches the app with one character, and opens Play in two taps. */
export async function openPlay(
  options: CharacterOptions,
  playStateFields: Partial<PlayState> = {},
  overrides: Partial<Services> = {},
) {
  const character = buildCharacter(options);
  const playState = { ...createPlayState(deriveSheet(character, officialContent)), ...playStateFields };
  const services = await renderApp({ characters: [character], playStates: [playState] }, overrides);
  await openTab('Characters');
  await pressControl(/^Play /);
  return services;
}

export async function takeDamage(amount: number) {
  await pressControls(/^Hit Points \d/, ...String(amount), /^Damage:/);
}
