import { SRD_ATTRIBUTION } from '@/components/settings/credits';
import { PALETTES } from '@/constants/theme';
import type { PageLayout } from '@/services/files/types';
import { type Html, html } from '@/utils/print/html';

/** Data URIs of TrueType fonts. */
export type PrintFonts = Record<'display' | 'regular' | 'italic' | 'semiBold', string>;

export interface PageSetup {
  pageLayout: PageLayout;
  fonts: PrintFonts;
}

const { text, secondaryText, gold, goldText, outline } = PALETTES.light;

/** The page runs no script and loads nothing but what it embeds. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

// Widths are relative and nothing has a fixed height around text, because iOS prints CSS lengths about 7% larger than
// Android does. There are no CSS columns, which WebKit ignores in print, and no fills, which waste ink.
const BASE_STYLES = `
:root { --text: ${text}; --muted: ${secondaryText}; --gold: ${gold}; --gold-text: ${goldText}; --line: ${outline}; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 8.5pt/1.35 Body, sans-serif; color: var(--text); overflow-wrap: anywhere; }
b, strong, th { font-weight: 600; }
table { width: 100%; border-collapse: collapse; }
th { text-align: left; }
tr { break-inside: avoid; }
.display { font-family: Display, serif; font-weight: 700; line-height: 1.15; }
.label { font-size: 6pt; font-weight: 600; letter-spacing: 0.04em; text-transform: uppercase; color: var(--muted); }
.muted { color: var(--muted); }
.rules > * + *, .rules li + li { margin-top: 0.3em; }
.rules :is(h1, h2, h3, h4, h5, h6) { font-size: 1em; font-weight: 600; color: var(--gold-text); break-after: avoid; }
.rules ul { padding-left: 1.5em; }
.rules ol { padding-left: 1.9em; }
.rules li::marker { color: var(--gold-text); }
.rules table { width: auto; }
.rules :is(th, td) { padding: 0.1em 0.8em 0.1em 0; border-bottom: 0.5pt solid var(--line); vertical-align: top; overflow-wrap: break-word; }
footer { margin-top: 6pt; font-size: 5pt; line-height: 1.25; color: var(--muted); break-before: avoid; break-inside: avoid; }
`;

function createFontFace(family: string, weight: number, style: string, uri: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-style: ${style}; src: url(${uri}); }`;
}

interface PageContent {
  title: string;
  styles: string;
  body: Html;
  /** Follows the rules' attribution. */
  credit?: string;
}

/** Returns a complete HTML document. */
export function renderPage({ pageLayout, fonts }: PageSetup, { title, styles, body, credit }: PageContent): string {
  const styleSheet = [
    `@page { size: ${pageLayout.width}pt ${pageLayout.height}pt; margin: ${pageLayout.margin}pt; }`,
    createFontFace('Display', 700, 'normal', fonts.display),
    createFontFace('Body', 400, 'normal', fonts.regular),
    createFontFace('Body', 400, 'italic', fonts.italic),
    createFontFace('Body', 600, 'normal', fonts.semiBold),
    BASE_STYLES,
    styles,
  ];
  const styleElement = { markup: `<style>${styleSheet.join('\n')}</style>` };
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
        <footer>Made with Castquill. ${SRD_ATTRIBUTION} ${credit}</footer>
      </body>
    </html>`.markup;
}
