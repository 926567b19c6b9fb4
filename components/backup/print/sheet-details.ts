import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { renderSection } from '@/components/backup/print/sheet-parts';
import { joinFacts } from '@/components/breakdown/join-facts';
import { COIN_KINDS } from '@/constants/game';
import { type ContentIndex, getInventoryName } from '@/rules';
import type { Character, InventoryItem } from '@/types/character';
import type { Sheet } from '@/types/sheet';
import { type Html, html } from '@/utils/print/html';
import { renderMarkdown } from '@/utils/print/markdown-html';

function renderItem(item: InventoryItem, index: ContentIndex): Html {
  const notes = joinFacts([
    item.quantity !== 1 && `×${item.quantity}`,
    item.isEquipped && 'Equipped',
    item.isAttuned && 'Attuned',
  ]);
  return html`<p>${getInventoryName(item, index)} <span class="label">${notes}</span></p>`;
}

function renderEntry(name: string, source: string, content: Html): Html {
  return html`<div class="entry">
    <p><b>${name}</b> <small>${source}</small></p>
    ${content}
  </div>`;
}

function renderProse(text: string): Html {
  return html`<div class="prose" dir="auto">${text}</div>`;
}

export function renderEquipment({ items, coins }: Character, sheet: Sheet, index: ContentIndex): Html {
  const purse = joinFacts(COIN_KINDS.map((kind) => `${coins[kind]} ${kind.toUpperCase()}`));
  const load = `${sheet.carriedWeightLb} of ${sheet.computedValues['carry.capacity'].total} lb.`;
  return renderSection(
    'Equipment',
    html`<div class="items">${items.map((item) => renderItem(item, index))}</div>
      <p><span class="label">Coins</span> ${purse} &emsp; <span class="label">Carried</span> ${load}</p>
      ${items.map(({ custom }) => custom?.notes && renderEntry(custom.name, '', renderProse(custom.notes)))}`,
  );
}

/** A feature that is gained several times is printed once, with each of its sources. */
export function renderFeatures({ features }: Sheet): Html {
  const entries = Object.values(groupBy(features, ({ name, text }) => `${name}\n${text}`)).map((repeats) => {
    const [{ name, text }] = repeats;
    const sources = uniq(repeats.map(({ sourceLabel }) => sourceLabel)).join(', ');
    return renderEntry(name, sources, html`<div class="rules">${renderMarkdown(text)}</div>`);
  });
  return renderSection('Features and traits', html`${entries}`, 'long');
}

export function renderStory({ biography, notes }: Character): Html {
  return html`${biography.trim() && renderSection('Biography', renderProse(biography), 'long')}
  ${notes.trim() && renderSection('Notes', renderProse(notes), 'long')}`;
}
