import { officialContent } from '@/data/content';
import { createPlayState, deriveSheet, runPlayCommand, type PlayCommand, type PlaySnapshot } from '@/rules';
import { buildCharacter } from '@/tests/support/build-character';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export interface PlayFixture extends PlaySnapshot {
  run: (...commands: PlayCommand[]) => PlayFixture;
}

export type CharacterOptions = Parameters<typeof buildCharacter>[0];

function createFixture(playState: PlayState, getSheet: (playState: PlayState) => Sheet): PlayFixture {
  return {
    playState,
    sheet: getSheet(playState),
    run: (...commands) =>
      createFixture(
        commands.reduce((state, command) => runPlayCommand(state, command, getSheet), playState),
        getSheet,
      ),
  };
}

export function startPlayWith(character: Character, content: Content = officialContent): PlayFixture {
  const playState = createPlayState(deriveSheet(character, content));
  return createFixture(playState, (state) => deriveSheet(character, content, state));
}

export function startPlay(options: CharacterOptions, overrides: Partial<Character> = {}): PlayFixture {
  return startPlayWith({ ...buildCharacter(options), ...overrides });
}

export function getCastableId({ sheet }: PlaySnapshot, spellId: string): string {
  const castable = sheet.spells.find(({ spell }) => spell.id === spellId);
  if (!castable) throw new Error(`sheet.spells has no entry for spellId "${spellId}"`);
  return castable.id;
}

export function castWithSlot(play: PlayFixture, spellId: string, level: number): PlayFixture {
  const castableId = getCastableId(play, spellId);
  return play.run({ type: 'cast', castableId, payment: { kind: 'slot', level }, targetsSelf: true });
}

/** A Cleric 3 with 18 HP who is concentrating on Bless. */
export function startConcentratingCleric(): PlayFixture {
  const preparedSpellIds = { cleric: ['bless', 'shield-of-faith', 'aid', 'cure-wounds'] };
  return castWithSlot(startPlay({ classLevels: { cleric: 3 } }, { preparedSpellIds }), 'bless', 1);
}
