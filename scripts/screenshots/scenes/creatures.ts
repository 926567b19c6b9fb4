import { createSampleCharacter, type SampleCharacterOptions } from '@/dev/sample-characters';
import { findControl, tapControl } from '@/scripts/browser/device';
import type { Scene } from '@/scripts/screenshots/scene';
import type { Character } from '@/types/character';

type ControlName = string | RegExp;

/** One screenshot: the controls to tap, then the control to bring into view. */
type Shot = [name: string, controlNames: ControlName[], scrollTarget?: ControlName];

function createSceneCharacter(
  classLevels: SampleCharacterOptions['classLevels'],
  fields: Partial<Character> = {},
): Character {
  const character = createSampleCharacter({ id: 'hero', name: 'Rowan Ashvale', classLevels, backgroundId: 'acolyte' });
  return { ...character, ...fields, selections: { ...character.selections, ...fields.selections } };
}

function createScene(name: string, character: Character, shots: Shot[]): Scene {
  return {
    name: `creatures-${name}`,
    data: { characters: [character] },
    async run({ page, capture }) {
      await tapControl(page, 'Characters', 'tab');
      await tapControl(page, /^Play /);
      for (const [shotName, controlNames, scrollTarget] of shots) {
        for (const controlName of controlNames) await tapControl(page, controlName);
        if (scrollTarget) {
          await findControl(page, scrollTarget).evaluate((element) => element.scrollIntoView({ block: 'center' }));
        }
        await capture(shotName);
      }
    },
  };
}

const WIZARD_SPELL_IDS = { wizard: ['find-familiar', 'animate-objects', 'summon-dragon'] };

export const scenes: Scene[] = [
  createScene('druid', createSceneCharacter({ druid: 8 }), [
    ['1-forms', ['Use Wild Shape']],
    ['2-preview', [/^Brown Bear stat block/]],
    ['3-spider', ['Close', 'Shift into Spider']],
    ['4-attacks', [], /^Bite/],
    ['5-bite', [/^Bite(?! attack| damage)/, 'Roll Bite attack']],
    ['6-stat-block', ['Close', /^Wild Shape: Spider/]],
    ['7-known-forms', ['Change form', 'Change known forms']],
    ['8-option', ['About Giant Toad']],
  ]),
  createScene('no-forms', createSceneCharacter({ druid: 2 }, { selections: { 'druid/known-forms': [] } }), [
    ['1-empty', ['Use Wild Shape']],
  ]),
  createScene(
    'wizard',
    createSceneCharacter({ wizard: 11 }, { preparedSpellIds: WIZARD_SPELL_IDS, copiedSpellIds: WIZARD_SPELL_IDS }),
    [
      ['1-familiar', ['Cast Find Familiar', /^Ritual/]],
      [
        '2-objects',
        [
          'Summon Owl',
          'Cast Animate Objects',
          /^Level 5 slot,/,
          'Increase Large Object',
          'Increase Medium or Smaller Object',
        ],
      ],
      ['3-companions', ['Summon 2 creatures'], /^Owl Hit Points/],
      ['4-dragon', ['Cast Summon Dragon', /^Level 6 slot,/, 'End and cast', /^Draconic Spirit stat block/]],
      ['5-roll', ['Roll Rend', 'Roll Rend attack']],
      ['6-dismiss', [], 'Dismiss Draconic Spirit'],
      ['7-keypad', ['Close', /^Draconic Spirit Hit Points/, '1', '4', 'Fire']],
    ],
  ),
];
