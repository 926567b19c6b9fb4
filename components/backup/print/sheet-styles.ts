export const SHEET_STYLES = `
header { display: flex; align-items: center; gap: 12pt; padding-bottom: 8pt; border-bottom: 1.2pt solid var(--gold); }
header img { flex: none; width: 58pt; height: 58pt; object-fit: cover; border: 1pt solid var(--gold); border-radius: 9pt; }
header .identity { flex: 1; min-width: 0; font-size: 10pt; }
header h1 { font-size: 24pt; }
header .hexagon { width: 46pt; height: 38pt; font-size: 16pt; line-height: 38pt; }
section { margin-top: 10pt; }
section.short { break-inside: avoid; }
section > h2 { display: flex; align-items: center; gap: 6pt; margin-bottom: 3pt; font-size: 10.5pt; color: var(--gold-text); break-after: avoid; }
section > h2::after { content: ''; flex: 1; border-top: 0.6pt solid var(--gold); }

.centered { text-align: center; }
.hexagon { position: relative; width: 30pt; height: 22pt; font-size: 10pt; font-weight: 600; line-height: 22pt; text-align: center; }
.hexagon svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; fill: white; stroke: var(--gold); stroke-width: 1.3; }
.hexagon span { position: relative; }
.pip { width: 8pt; height: 8pt; margin: 0 0.6pt; vertical-align: -1pt; fill: none; stroke: var(--gold-text); stroke-width: 0.9; }
.pip.filled { fill: var(--gold-text); }
.blank { display: inline-block; width: 24pt; border-bottom: 0.6pt solid var(--muted); }

.tiles { display: flex; gap: 6pt; margin-top: 7pt; break-inside: avoid; }
.tile { position: relative; display: flex; flex: 1; flex-direction: column; justify-content: flex-end; min-width: 0; padding: 5pt 3pt 4pt; border: 0.8pt solid var(--gold); border-radius: 7pt; text-align: center; }
.tile .value { margin: auto 0; font-size: 16pt; font-weight: 600; line-height: 1.25; }
.tile .tracks { margin: auto 0; padding-bottom: 2pt; font-size: 7.5pt; }
.abilities { margin-top: 14pt; }
.abilities .hexagon { position: absolute; top: -9pt; right: -2pt; }
.abilities .save { margin-top: 3pt; padding-top: 3pt; border-top: 0.5pt solid var(--line); font-size: 8pt; }

.panes { display: flex; gap: 16pt; }
.panes > .narrow { flex: none; width: 31%; }
.panes > .wide { flex: 1; min-width: 0; }
.list > * > tr > * { padding: 1.4pt 6pt 1.4pt 0; border-bottom: 0.5pt solid var(--line); vertical-align: baseline; }
.list > * > tr > :last-child { padding-right: 0; }
.list .number { text-align: right; white-space: nowrap; }
.list .term { width: 23%; }
.list .label { white-space: nowrap; }
.list .group th { padding-top: 6pt; color: var(--gold-text); border-color: var(--gold); }
.list tbody { break-inside: avoid; }
.list small { font-size: 7pt; color: var(--muted); }

.entry { display: flex; gap: 8pt; padding: 2.4pt 0; border-bottom: 0.5pt solid var(--line); break-inside: avoid; }
.entry > :first-child { flex: none; width: 24%; }
.entry > :last-child { flex: 1; min-width: 0; font-size: 8pt; }
.entry small { font-size: 7pt; color: var(--muted); }
.items { display: flex; flex-wrap: wrap; justify-content: space-between; }
.items > * { width: 32%; padding: 1.8pt 0; border-bottom: 0.5pt solid var(--line); }
.items::after { content: ''; width: 32%; }
.items + p { margin-top: 4pt; }
.prose { white-space: pre-wrap; }
`;
