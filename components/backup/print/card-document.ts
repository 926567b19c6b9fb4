import {
  arrangeCards,
  COLUMN_COUNT,
  getCardMarkdown,
  listCardSpells,
  type SpellCard,
} from '@/components/backup/print/card-layout';
import { type PageSetup, renderPage } from '@/components/backup/print/page';
import { formatSave } from '@/components/backup/print/sheet-parts';
import { joinFacts } from '@/components/breakdown/join-facts';
import { summarizeAmounts } from '@/components/play/parts/summaries';
import { resolveSpellRolls } from '@/rules';
import type { PageLayout } from '@/services/files/types';
import type { CastableSpell, Sheet } from '@/types/sheet';
import { formatSigned } from '@/utils/format';
import { type Html, html } from '@/utils/print/html';
import { renderMarkdown } from '@/utils/print/markdown-html';
import { formatCastingTime, formatComponents, formatLevelAndSchool } from '@/utils/spell-format';

export interface SpellPicture {
  /** A data URI. */
  uri: string;
  /** A homebrew spell's SVG path, which is drawn over the image. */
  motif?: { path: string; color: string };
}

export interface CardDocumentInput {
  title: string;
  sheet: Sheet;
  /** By spell id. Empty for cards without pictures. */
  pictures: Map<string, SpellPicture>;
}

const PICTURE_CREDIT = 'Illustrations include icons from game-icons.net (CC BY 3.0).';

/** Three rows fill a page, with room left for the larger lengths of iOS and for the footer. */
const ROW_HEIGHT_RATIO = 0.31;

function createStyles({ height, margin }: PageLayout): string {
  return `
.row { display: flex; min-height: ${Math.floor((height - 2 * margin) * ROW_HEIGHT_RATIO)}pt; break-inside: avoid; }
.cell { display: flex; flex: none; padding: 2pt; }
.card { display: flex; flex: 1; min-width: 0; padding: 5pt; border: 0.9pt solid var(--gold); border-radius: 8pt; font-size: 6.6pt; line-height: 1.26; }
.card .rules { min-width: 0; }
.front { display: flex; flex-direction: column; }
.span-1 .card { flex-direction: column; }
.span-1 .rules { margin-top: 3pt; }
.span-1 .front { display: contents; }
.span-2 .front, .span-3 .front { flex: none; width: 50%; margin-right: 6pt; padding-right: 6pt; border-right: 0.5pt dashed var(--line); }
.span-3 .front { width: 33%; }
.picture { position: relative; flex: 1; min-height: 38pt; max-height: 150pt; margin-bottom: 3pt; }
.picture > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: cover; border-radius: 4pt; }
.card h2 { font-size: 10pt; }
.school { color: var(--gold-text); }
.facts { display: flex; flex-wrap: wrap; margin-top: 2pt; padding: 1.5pt 0; border: solid var(--line); border-width: 0.5pt 0; }
.facts p { width: 50%; padding-right: 2pt; }
.facts .label { font-size: 5pt; }
.numbers { padding: 1.5pt 0; border-bottom: 0.5pt solid var(--line); font-weight: 600; color: var(--gold-text); }
`;
}

function renderPicture({ uri, motif }: SpellPicture): Html {
  return html`<div class="picture">
    <img src="${uri}" alt="" />
    ${motif && html`<svg viewBox="-40 -40 592 592"><path d="${motif.path}" fill="${motif.color}" /></svg>`}
  </div>`;
}

/** "+7 to hit · DEX save DC 15 · 8d6 Fire". */
function formatNumbers(sheet: Sheet, castable: CastableSpell): string {
  const { spell, attackKey, dcKey } = castable;
  return joinFacts([
    spell.attack && `${formatSigned(sheet.computedValues[attackKey].total)} to hit`,
    spell.save && formatSave(spell.save, sheet.computedValues[dcKey]),
    summarizeAmounts(resolveSpellRolls(castable, sheet)),
  ]);
}

function renderCard({ castable, columnSpan }: SpellCard, { sheet, pictures }: CardDocumentInput): Html {
  const { spell } = castable;
  const picture = pictures.get(spell.id);
  const numbers = formatNumbers(sheet, castable);
  const facts = {
    Cast: formatCastingTime(spell),
    Range: spell.range,
    Needs: formatComponents(spell),
    Lasts: spell.duration,
  };
  const tags = [spell.concentration && 'Concentration', spell.source === 'homebrew' && 'Homebrew'];
  return html`<div class="cell span-${columnSpan}" style="width: ${(100 * columnSpan) / COLUMN_COUNT}%">
    <article class="card">
      <div class="front">
        ${picture && renderPicture(picture)}
        <h2 class="display">${spell.name}</h2>
        <p class="school">${joinFacts([formatLevelAndSchool(spell), ...tags])}</p>
        <div class="facts">
          ${Object.entries(facts).map(([label, value]) => html`<p><span class="label">${label}</span> ${value}</p>`)}
        </div>
        ${numbers && html`<p class="numbers">${numbers}</p>`}
      </div>
      <div class="rules">${renderMarkdown(getCardMarkdown(spell))}</div>
    </article>
  </div>`;
}

export function renderCardDocument(setup: PageSetup, input: CardDocumentInput): string {
  const hasPictures = input.pictures.size > 0;
  const rows = arrangeCards(listCardSpells(input.sheet), hasPictures);
  return renderPage(setup, {
    title: input.title,
    styles: createStyles(setup.pageLayout),
    body: html`${rows.map((cards) => html`<div class="row">${cards.map((card) => renderCard(card, input))}</div>`)}`,
    credit: hasPictures ? PICTURE_CREDIT : undefined,
  });
}
