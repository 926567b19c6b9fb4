import capitalize from 'lodash/capitalize';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import {
  formatComputedValue,
  formatSave,
  renderPip,
  renderTableSection,
  renderTrack,
} from '@/components/backup/print/sheet-parts';
import { joinFacts } from '@/components/breakdown/join-facts';
import { formatRollSummary } from '@/components/dice/roll-format';
import { describeRecovery, summarizeAttack, summarizeRolls } from '@/components/play/parts/summaries';
import { SKILL_ABILITIES, SKILL_IDS } from '@/constants/game';
import { ACTION_TYPE_NAMES, SKILL_NAMES } from '@/constants/labels';
import { findResource } from '@/rules';
import type { Sheet, SheetAction } from '@/types/sheet';
import { formatDice } from '@/utils/format';
import { type Html, html } from '@/utils/print/html';

/** The speeds, senses and passive scores that the tiles at the top leave out. */
const SENSE_KEY_PATTERN = /^(sense\.|speed\.(?!walk)|passive\.(?!perception))/;

const TRAINING_PREFIXES = { Armor: 'armor.', Weapons: 'weapon.', Tools: 'tool.', Languages: 'language.' };

export function renderSkills({ computedValues, proficiencies }: Sheet): Html | undefined {
  const rows = SKILL_IDS.map((skillId) => {
    const key = `skill.${skillId}`;
    const rank = proficiencies.find(({ target }) => target === key)?.rank;
    const note = joinFacts([capitalize(SKILL_ABILITIES[skillId]), rank === 'expertise' && 'Expertise']);
    return html`<tr>
      <td>${renderPip(rank !== undefined)} ${SKILL_NAMES[skillId]} <small>${note}</small></td>
      <th class="number">${formatComputedValue(computedValues[key])}</th>
    </tr>`;
  });
  return renderTableSection('Skills', rows);
}

export function renderSenses({ computedValues }: Sheet): Html | undefined {
  const rows = Object.entries(computedValues)
    .filter(([key, { total }]) => SENSE_KEY_PATTERN.test(key) && total > 0)
    .map(
      ([, value]) =>
        html`<tr>
          <td>${value.label}</td>
          <th class="number">${formatComputedValue(value)}</th>
        </tr>`,
    );
  return renderTableSection('Senses and speeds', rows);
}

export function renderAttacks({ attacks, computedValues }: Sheet): Html | undefined {
  const rows = attacks.map((attack) => {
    const { name, attackKey, dcKey, damage, versatileDice } = attack;
    const notes = joinFacts([
      summarizeAttack(attack),
      versatileDice && `Two hands ${formatDice(versatileDice, damage.bonus)}`,
      dcKey && `DC ${computedValues[dcKey].total}`,
    ]);
    return html`<tr>
      <th>${name}</th>
      <th class="number">${formatComputedValue(computedValues[attackKey])}</th>
      <td>${formatRollSummary(damage)}</td>
      <td><small>${notes}</small></td>
    </tr>`;
  });
  return renderTableSection('Attacks', rows);
}

export function renderResources({ resources }: Sheet): Html | undefined {
  const rows = resources.map((resource) => {
    const { name, dieSize, origin, max } = resource;
    const note = joinFacts([
      dieSize !== undefined && `d${dieSize}`,
      origin === 'spell' && 'Free cast',
      describeRecovery(resource),
    ]);
    return html`<tr>
      <td><b>${name}</b> <small>${note}</small></td>
      <td class="number">${renderTrack(max)}</td>
    </tr>`;
  });
  return renderTableSection('Resources', rows);
}

/** "Action · Channel Divinity · WIS save DC 15". Unlike in Play, it says nothing about the uses that are left. */
function formatActionNote(sheet: Sheet, { definition, dcKey, rolls }: SheetAction): string {
  const { name, actionType, costs = [], save } = definition;
  const resourceNames = costs.map((cost) => 'resourceId' in cost && findResource(sheet, cost.resourceId)?.name);
  return joinFacts([
    ACTION_TYPE_NAMES[actionType],
    ...resourceNames.filter((resourceName) => resourceName !== name),
    save && dcKey && formatSave(save.ability, sheet.computedValues[dcKey]),
    summarizeRolls(rolls.filter(({ dice, bonus }) => dice || bonus !== 0)),
  ]);
}

export function renderActions(sheet: Sheet): Html | undefined {
  const rows = sheet.actions.map(
    (action) =>
      html`<tr>
        <td><b>${action.definition.name}</b> <small>${formatActionNote(sheet, action)}</small></td>
      </tr>`,
  );
  return renderTableSection('Actions', rows);
}

function renderTermRow(term: string, names: string[]): Html[] {
  if (names.length === 0) return [];
  return [
    html`<tr>
      <td class="label term">${term}</td>
      <td>${uniq(names).join(', ')}</td>
    </tr>`,
  ];
}

export function renderTraining({ proficiencies }: Sheet): Html | undefined {
  const rows = Object.entries(TRAINING_PREFIXES).flatMap(([term, prefix]) =>
    renderTermRow(
      term,
      proficiencies.filter(({ target }) => target.startsWith(prefix)).map(({ name }) => name),
    ),
  );
  return renderTableSection('Training', rows);
}

export function renderDefenses({ defenses }: Sheet): Html | undefined {
  const rows = Object.entries(groupBy(defenses, 'kind')).flatMap(([kind, kindDefenses]) =>
    renderTermRow(
      kind,
      kindDefenses.map(({ target, circumstance }) => {
        const name = target === 'all' ? 'All damage' : capitalize(target);
        return circumstance ? `${name} (${circumstance})` : name;
      }),
    ),
  );
  return renderTableSection('Defenses', rows);
}
