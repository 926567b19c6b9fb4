import times from 'lodash/times';

import type { Ability } from '@/types/game';
import type { ComputedValue } from '@/types/sheet';
import { formatSigned } from '@/utils/format';
import { type Html, html } from '@/utils/print/html';

/** Above this count, a blank to write in replaces the row of pips. */
const MAX_PIP_COUNT = 12;

export function formatComputedValue({ format, total }: ComputedValue): string {
  if (format === 'feet') return `${total} ft.`;
  return format === 'number' ? String(total) : formatSigned(total);
}

/** "DEX save DC 15". */
export function formatSave(ability: Ability, dc: ComputedValue): string {
  return `${ability.toUpperCase()} save DC ${dc.total}`;
}

export function renderPip(isFilled = false): Html {
  return html`<svg class="${isFilled ? 'pip filled' : 'pip'}" viewBox="0 0 10 10">
    <path d="M5 .7 9.3 5 5 9.3 .7 5Z" />
  </svg>`;
}

/** Room to mark `count` uses in pencil. */
export function renderTrack(count: number): Html {
  return count > MAX_PIP_COUNT
    ? html`<span class="blank"></span> / ${count}`
    : html`${times(count, () => renderPip())}`;
}

export function renderHexagon(text: string | number): Html {
  return html`<div class="hexagon">
    <svg viewBox="0 0 48 36" preserveAspectRatio="none"><path d="M1 18 13 1h22l12 17-12 17H13Z" /></svg>
    <span>${text}</span>
  </div>`;
}

/** A `short` section is kept on one page. */
export function renderSection(title: string, content: Html, length: 'short' | 'long' = 'short'): Html {
  return html`<section class="${length}">
    <h2 class="display">${title}</h2>
    ${content}
  </section>`;
}

/** Returns `undefined` when there are no rows. */
export function renderTableSection(title: string, rows: Html[]): Html | undefined {
  if (rows.length === 0) return undefined;
  return renderSection(
    title,
    html`<table class="list">
      ${rows}
    </table>`,
  );
}
