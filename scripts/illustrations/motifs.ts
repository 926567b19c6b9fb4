import { icons } from '@iconify-json/game-icons';

import { FIGURES } from '@/scripts/illustrations/figures';
import { OBJECTS } from '@/scripts/illustrations/objects';
import { QUILL_PATH } from '@/scripts/illustrations/quill';

const OWN_MOTIFS: Record<string, readonly string[] | undefined> = {
  ...FIGURES,
  ...OBJECTS,
  'brand-quill': [QUILL_PATH],
};

/** Returns the paths of one of our own motifs or of a game-icons.net icon, in a 512 box. */
export function getMotifPaths(name: string): readonly string[] {
  const iconBody = icons.icons[name]?.body ?? '';
  const paths = OWN_MOTIFS[name] ?? [...iconBody.matchAll(/ d="([^"]+)"/g)].map((match) => match[1]);
  if (paths.length === 0) throw new Error(`Unknown motif "${name}"`);
  return paths;
}

export function getMotifMarkup(name: string): string {
  return getMotifPaths(name)
    .map((path) => `<path d="${path}"/>`)
    .join('');
}

/** Draws a motif as a flat shape whose bottom center is at (x, baseY). */
export function drawSilhouette(name: string, x: number, baseY: number, size: number, fill: string): string {
  const transform = `translate(${x - size / 2} ${baseY - size * 0.95}) scale(${size / 512})`;
  return `<g fill="${fill}" transform="${transform}">${getMotifMarkup(name)}</g>`;
}
