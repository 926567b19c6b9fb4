import capitalize from 'lodash/capitalize';

import { formatComputedValue, renderHexagon, renderPip, renderTrack } from '@/components/backup/print/sheet-parts';
import { joinFacts } from '@/components/breakdown/join-facts';
import { ABILITIES } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';
import { calculateModifier, DEATH_SAVE_LIMIT, FATAL_EXHAUSTION_LEVEL } from '@/rules';
import type { Sheet } from '@/types/sheet';
import { formatSigned } from '@/utils/format';
import { type Html, html } from '@/utils/print/html';

const KEY_NUMBER_LABELS = {
  ac: 'Armor Class',
  initiative: 'Initiative',
  'speed.walk': 'Speed',
  proficiency: 'Proficiency',
  'passive.perception': 'Passive Perception',
};

export function renderHeader(name: string, sheet: Sheet, portraitUri: string | undefined): Html {
  const classLevels = sheet.classes.map(
    ({ name: className, level, subclassName }) => `${className} ${level}${subclassName ? ` (${subclassName})` : ''}`,
  );
  return html`<header>
    ${portraitUri && html`<img src="${portraitUri}" alt="" />`}
    <div class="identity">
      <h1 class="display" dir="auto">${name}</h1>
      <p><b>${joinFacts(classLevels)}</b></p>
      <p class="muted">${joinFacts([sheet.species?.name, sheet.background?.name, capitalize(sheet.size)])}</p>
    </div>
    <div class="centered">
      <p class="label">Level</p>
      ${renderHexagon(sheet.level)}
    </div>
  </header>`;
}

function renderTile(label: string, content: Html): Html {
  return html`<div class="tile">
    ${content}
    <p class="label">${label}</p>
  </div>`;
}

function renderValue(text: string | number): Html {
  return html`<p class="value">${text}</p>`;
}

function renderTracks(tracks: [label: string, count: number][]): Html {
  return html`<div class="tracks">${tracks.map(([label, count]) => html`<p>${label} ${renderTrack(count)}</p>`)}</div>`;
}

export function renderKeyNumbers({ computedValues }: Sheet): Html {
  const tiles = Object.entries(KEY_NUMBER_LABELS).map(([key, label]) =>
    renderTile(label, renderValue(formatComputedValue(computedValues[key]))),
  );
  return html`<div class="tiles">${tiles}${renderTile('Heroic Inspiration', renderTracks([['', 1]]))}</div>`;
}

/** What changes during play is left blank, for a pencil. */
export function renderHitPoints({ computedValues, hitDice }: Sheet): Html {
  const deathSaves = renderTracks([
    ['Pass', DEATH_SAVE_LIMIT],
    ['Fail', DEATH_SAVE_LIMIT],
  ]);
  const tiles = [
    renderTile('Max HP', renderValue(computedValues['hp.max'].total)),
    renderTile('Current HP', renderValue('')),
    renderTile('Temp HP', renderValue('')),
    renderTile('Hit Dice', renderTracks(hitDice.map(({ size, count }) => [`d${size}`, count]))),
    renderTile('Death saves', deathSaves),
    renderTile('Exhaustion', renderTracks([['', FATAL_EXHAUSTION_LEVEL]])),
  ];
  return html`<div class="tiles">${tiles}</div>`;
}

export function renderAbilities({ computedValues, proficiencies }: Sheet): Html {
  const tiles = ABILITIES.map((ability) => {
    const score = computedValues[`ability.${ability}`].total;
    const saveKey = `save.${ability}`;
    return html`<div class="tile">
      ${renderHexagon(formatSigned(calculateModifier(score)))} ${renderValue(score)}
      <p class="label">${ABILITY_NAMES[ability]}</p>
      <p class="save">
        ${renderPip(proficiencies.some(({ target }) => target === saveKey))} Save
        <b>${formatComputedValue(computedValues[saveKey])}</b>
      </p>
    </div>`;
  });
  return html`<div class="tiles abilities">${tiles}</div>`;
}
