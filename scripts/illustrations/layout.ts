import { times } from 'lodash';

import { CASTING_HAND_POSITION } from '@/scripts/illustrations/figures';
import type { Random } from '@/scripts/illustrations/random';
import { type Formation, type IllustrationSpec, type Placement, placeMotif } from '@/scripts/illustrations/spec';
import { GROUND_Y, WIDTH } from '@/scripts/illustrations/stage';
import { FULL_TURN, offsetPolar, type Point } from '@/scripts/illustrations/svg';

export interface Layout {
  focus: Point;
  origin: Point;
  /** In painting order, back to front. */
  placements: Placement[];
}

const CASTER = { x: 180, size: 290 };
const TARGET = { x: 745, size: 190 };
const OFFSCREEN_ORIGIN = { x: -40, y: 90 };

const FORMATIONS: Record<Formation, (main: Placement, random: Random) => Placement[]> = {
  echo: (main) =>
    [2, 1].map((step) => ({ ...main, material: 'ghost', x: main.x - step * 115, opacity: 0.85 - step * 0.25 })),
  flanked: (main) =>
    [-1, 1].map((side) => ({
      ...main,
      material: 'ghost',
      x: main.x + side * 225,
      y: main.y + 20,
      size: main.size * 0.72,
    })),
  row: (main) =>
    [-2, 2, -1, 1].map((step) => {
      const size = main.size * (1 - Math.abs(step) * 0.22);
      return { ...main, size, x: main.x + step * 175, y: main.y + (main.size - size) * 0.36, flip: step % 2 !== 0 };
    }),
  trail: (main) =>
    [3, 2, 1].map((step) => ({
      ...main,
      x: main.x - 90 - step * 95,
      y: main.y + step * 46,
      size: main.size * (0.55 - step * 0.1),
      opacity: 1 - step * 0.18,
    })),
  swarm: (main, random) =>
    times(9, (index) => ({
      ...main,
      ...offsetPolar(main, (index / 9) * FULL_TURN + random(-0.2, 0.2), random(235, 350), 0.56),
      size: random(50, 110),
      rotation: (main.rotation ?? 0) + random(-30, 30),
      opacity: random(0.6, 1),
    })),
};

/** Returns the center y that puts a motif's base on the ground. Icons have about 4% of padding. */
function getGroundedY(size: number): number {
  return GROUND_Y - size * 0.46;
}

function placeFigure(motif: string, { x, size }: { x: number; size: number }, flip: boolean): Placement {
  return placeMotif(motif, 'shadow', [x, getGroundedY(size) + 12, size], { flip });
}

function getHandPosition({ x, y, size }: Placement): Point {
  const scale = size / 512;
  return { x: x + (CASTING_HAND_POSITION.x - 256) * scale, y: y + (CASTING_HAND_POSITION.y - 256) * scale };
}

export function computeLayout(spec: IllustrationSpec, random: Random): Layout {
  const { motif, material, hue, rotation, flip, fade, opacity } = spec;
  const size = spec.size ?? (spec.caster ? 320 : 365);
  const x = spec.x ?? (spec.caster ? 545 : WIDTH / 2);
  const y = spec.y ?? (spec.grounded ? getGroundedY(size) : 255);
  const main: Placement = { motif, material, x, y, size, hue, rotation, flip, fade, opacity };
  const caster = spec.caster ? placeFigure(spec.caster, CASTER, false) : undefined;
  const target = spec.target ? placeFigure(spec.target, TARGET, true) : undefined;
  const copies = spec.formation ? FORMATIONS[spec.formation](main, random) : [];
  return {
    focus: spec.focus ?? { x, y },
    origin: spec.origin ?? (caster ? getHandPosition(caster) : OFFSCREEN_ORIGIN),
    placements: [...copies, main, ...(spec.supports ?? []), target, caster].filter((item) => item !== undefined),
  };
}
