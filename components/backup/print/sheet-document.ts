import { type PageSetup, renderPage } from '@/components/backup/print/page';
import { renderEquipment, renderFeatures, renderStory } from '@/components/backup/print/sheet-details';
import { renderSpellcasting } from '@/components/backup/print/sheet-spells';
import { SHEET_STYLES } from '@/components/backup/print/sheet-styles';
import {
  renderAbilities,
  renderHeader,
  renderHitPoints,
  renderKeyNumbers,
} from '@/components/backup/print/sheet-summary';
import {
  renderActions,
  renderAttacks,
  renderDefenses,
  renderResources,
  renderSenses,
  renderSkills,
  renderTraining,
} from '@/components/backup/print/sheet-tables';
import { getContentIndex } from '@/rules';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { Sheet } from '@/types/sheet';
import { html } from '@/utils/print/html';

export interface SheetDocumentInput {
  character: Character;
  sheet: Sheet;
  content: Content;
  /** A data URI. */
  portraitUri?: string;
  includesStory: boolean;
}

export function renderSheetDocument(setup: PageSetup, input: SheetDocumentInput): string {
  const { character, sheet, content, portraitUri, includesStory } = input;
  const body = html`
    ${renderHeader(character.name, sheet, portraitUri)} ${renderKeyNumbers(sheet)} ${renderHitPoints(sheet)}
    ${renderAbilities(sheet)}
    <div class="panes">
      <div class="narrow">${renderSkills(sheet)} ${renderSenses(sheet)}</div>
      <div class="wide">
        ${renderAttacks(sheet)} ${renderResources(sheet)} ${renderActions(sheet)} ${renderDefenses(sheet)}
        ${renderTraining(sheet)}
      </div>
    </div>
    ${renderEquipment(character, sheet, getContentIndex(content))} ${renderSpellcasting(sheet)} ${renderFeatures(sheet)}
    ${includesStory && renderStory(character)}
  `;
  return renderPage(setup, { title: character.name, styles: SHEET_STYLES, body });
}
