import capitalize from 'lodash/capitalize';
import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';

import { SPELL_LEVELS } from '@/constants/game';
import { listCompanions } from '@/rules/creatures/summons';
import { findKnownSpell } from '@/rules/play/concentration';
import { getHitDiceCount } from '@/rules/play/hit-dice';
import { getResourceCount } from '@/rules/play/resources';
import { getSlotPool } from '@/rules/play/slots';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export interface PlaySnapshot {
  playState: PlayState;
  sheet: Sheet;
}

/** One difference between two play states, in the player's words: a count with both values, or an event. */
export type StateChange = { label: string; before: number; after: number } | { label: string; event: string };

type CountReader = [label: string, readCount: (playState: PlayState, sheet: Sheet) => number];

const LIFE_STATUS_EVENTS: Record<PlayState['lifeStatus'], string> = {
  alive: 'conscious',
  dying: 'dying',
  stable: 'Stable',
  dead: 'dead',
};

function listCountReaders({ resources, hitDice }: Sheet): CountReader[] {
  return [
    ['Hit Points', ({ hp }) => hp],
    ['Temporary HP', ({ tempHp }) => tempHp],
    ...hitDice.map(({ size }): CountReader => [
      `Hit Dice (d${size})`,
      (state, sheet) => getHitDiceCount(state, sheet, size).remaining,
    ]),
    ...SPELL_LEVELS.map((level): CountReader => [
      `Level ${level} slots`,
      (state, sheet) => getSlotPool(state, sheet, { kind: 'slot', level }).remaining,
    ]),
    ['Pact slots', (state, sheet) => getSlotPool(state, sheet, { kind: 'pact' }).remaining],
    ...resources.map(({ id, name }): CountReader => [
      name,
      (state, sheet) => getResourceCount(state, sheet, id).remaining,
    ]),
    ['Exhaustion', ({ exhaustionLevel }) => exhaustionLevel],
    ['Death save successes', ({ deathSaves }) => deathSaves.success],
    ['Death save failures', ({ deathSaves }) => deathSaves.fail],
  ];
}

/** The names of everything that is switched on. */
function listStatusNames({ playState, sheet }: PlaySnapshot): string[] {
  const spellName = findKnownSpell(sheet, playState.concentratingOn)?.name;
  const concentrationName = spellName ? `Concentration on ${spellName}` : 'Concentration';
  return [
    ...(playState.concentratingOn === undefined ? [] : [concentrationName]),
    ...sheet.activeEffects
      .filter(({ id, isOwnConcentration }) => !isOwnConcentration && id !== sheet.form?.actionId)
      .map(({ name }) => name),
    ...(sheet.form ? [`${sheet.form.statBlock.name} form`] : []),
    ...playState.conditions.map((conditionId) => capitalize(conditionId)),
    ...(playState.hasHeroicInspiration ? ['Heroic Inspiration'] : []),
  ];
}

function listCompanionChanges(previous: PlaySnapshot, next: PlaySnapshot): StateChange[] {
  const previousCompanions = listCompanions(previous.sheet, previous.playState.companions);
  const nextCompanions = listCompanions(next.sheet, next.playState.companions);
  return [
    ...differenceBy(previousCompanions, nextCompanions, 'id').map(({ name }) => ({ label: name, event: 'leaves' })),
    ...nextCompanions.flatMap(({ id, name, hp }): StateChange[] => {
      const before = previousCompanions.find((companion) => companion.id === id)?.hp;
      if (before === undefined) return [{ label: name, event: 'appears' }];
      return before === hp ? [] : [{ label: `${name} HP`, before, after: hp }];
    }),
  ];
}

/** What differs between two snapshots. It feeds both the log and the previews, so a preview is what will happen. */
export function listStateChanges(previous: PlaySnapshot, next: PlaySnapshot): StateChange[] {
  const countChanges = listCountReaders(next.sheet)
    .map(([label, readCount]) => ({
      label,
      before: readCount(previous.playState, previous.sheet),
      after: readCount(next.playState, next.sheet),
    }))
    .filter(({ before, after }) => before !== after);
  const previousNames = listStatusNames(previous);
  const nextNames = listStatusNames(next);
  const { lifeStatus } = next.playState;
  return [
    ...countChanges,
    ...difference(previousNames, nextNames).map((label) => ({ label, event: 'ends' })),
    ...difference(nextNames, previousNames).map((label) => ({ label, event: 'starts' })),
    ...listCompanionChanges(previous, next),
    ...(lifeStatus === previous.playState.lifeStatus
      ? []
      : [{ label: 'You are', event: LIFE_STATUS_EVENTS[lifeStatus] }]),
  ];
}

export function formatStateChange(change: StateChange): string {
  return 'event' in change ? `${change.label} ${change.event}` : `${change.label} ${change.before} → ${change.after}`;
}
