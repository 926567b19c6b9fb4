import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { formatComputedValue, renderSection, renderTrack } from '@/components/backup/print/sheet-parts';
import { joinFacts } from '@/components/breakdown/join-facts';
import { summarizeSpell } from '@/components/play/parts/summaries';
import { ABILITY_NAMES } from '@/constants/labels';
import { SPELL_LEVELS } from '@/constants/game';
import type { CastableSpell, ClassSpellcasting, Sheet } from '@/types/sheet';
import { type Html, html } from '@/utils/print/html';
import { formatComponents, formatLevelHeading } from '@/utils/spell-format';

function renderCaster({ computedValues }: Sheet, casting: ClassSpellcasting): Html {
  const { classId, className, ability, preparedSpellIds, preparedLimit } = casting;
  return html`<p>
    <b>${className}</b> · ${ABILITY_NAMES[ability]} · Save DC <b>${computedValues[`save.dc.${classId}`].total}</b> ·
    Attack <b>${formatComputedValue(computedValues[`spell.attack.${classId}`])}</b> · Prepared
    <b>${preparedSpellIds.length} of ${preparedLimit}</b>
  </p>`;
}

function renderSpellRow(sheet: Sheet, castable: CastableSpell): Html {
  const { spell, sourceLabel } = castable;
  const isFromOnlyClass = sheet.spellcasting.length === 1 && sheet.spellcasting[0].className === sourceLabel;
  const notes = joinFacts([formatComponents(spell), spell.concentration && 'Concentration', spell.ritual && 'Ritual']);
  return html`<tr>
    <td><b>${spell.name}</b> <small>${!isFromOnlyClass && sourceLabel}</small></td>
    <td>${joinFacts(summarizeSpell(sheet, castable).split('\n'))}</td>
    <td class="number"><small>${notes}</small></td>
  </tr>`;
}

function renderLevel(sheet: Sheet, level: number, castables: CastableSpell[] = []): Html | undefined {
  const slotCount = sheet.spellSlots[level];
  const pactCount = sheet.pactSlots.level === level ? sheet.pactSlots.count : 0;
  if (castables.length + slotCount + pactCount === 0) return undefined;
  return html`<tbody>
    <tr class="group">
      <th colspan="2">${formatLevelHeading(level)}</th>
      <th class="number">
        ${pactCount > 0 && html`<span class="label">Pact slots</span> ${renderTrack(pactCount)}`}
        ${slotCount > 0 && html`<span class="label">Slots</span> ${renderTrack(slotCount)}`}
      </th>
    </tr>
    ${sortBy(castables, 'spell.name').map((castable) => renderSpellRow(sheet, castable))}
  </tbody>`;
}

export function renderSpellcasting(sheet: Sheet): Html | undefined {
  if (sheet.spells.length === 0 && sheet.spellcasting.length === 0) return undefined;
  const spellsByLevel = groupBy(sheet.spells, 'spell.level');
  return renderSection(
    'Spells',
    html`${sheet.spellcasting.map((casting) => renderCaster(sheet, casting))}
      <table class="list">
        ${SPELL_LEVELS.map((level) => renderLevel(sheet, level, spellsByLevel[level]))}
      </table>`,
  );
}
