import { times } from 'lodash';

import { sampleGradient } from '@/scripts/illustrations/palette';
import { sampleNoise } from '@/scripts/illustrations/raster/field';
import { HEIGHT, HORIZON_Y, type Stage, WIDTH } from '@/scripts/illustrations/stage';
import { drawRepeated, fillCircle, fillPath, fillRectangle, fillStreak, toPath } from '@/scripts/illustrations/svg';

export interface Scenery {
  background: string;
  /** Dark shapes in front of the motifs that frame the scene. */
  foreground: string;
  /** The opacity of the scene's reflection in the ground, from 0 to 1. */
  reflectivity: number;
}

export const LAMP_COLOR = '#FFC56B';

/** Returns the color of scenery at a distance from 0 (foreground, near black) to 1 (horizon haze). */
export function getTone({ ambience }: Stage, distance: number): string {
  return sampleGradient(['#020205', ...ambience], distance);
}

/** Draws an item at the left and the right edge. mirrorX converts a distance from that edge to an x. */
export function drawAtEdges(drawItem: (mirrorX: (inset: number) => number) => string): string {
  return drawItem((inset) => inset) + drawItem((inset) => WIDTH - inset);
}

export function drawMist(y: number, opacity = 0.4): string {
  return fillRectangle(0, y - 90, WIDTH, 130, 'url(#mist)', opacity);
}

export function drawHills(stage: Stage, baseY: number, amplitude: number, distance: number): string {
  const [phase, frequency] = [stage.random(0, 500), stage.random(0.005, 0.009)];
  const outline = times(91, (index) => {
    const x = index * 10;
    return { x, y: baseY - Math.sin(x * frequency + phase) * amplitude + sampleNoise(x * 0.5, phase) * 16 };
  });
  return fillPath(`${toPath(outline)}V${HEIGHT}H0Z`, getTone(stage, distance));
}

/** Draws a jagged peak with one lit face. A negative height hangs it from baseY. */
export function drawPeak(
  stage: Stage,
  x: number,
  baseY: number,
  height: number,
  halfWidth: number,
  distance: number,
): string {
  const { random } = stage;
  const traceSlope = (spread: number): { x: number; y: number }[] =>
    times(9, (step) => ({
      x: x + (spread * step) / 8 + (step && random(-0.07, 0.07) * halfWidth),
      y: baseY - height * (1 - step / 8),
    }));
  const litSide = x < stage.focus.x ? 1 : -1;
  const litSlope = traceSlope(halfWidth * litSide);
  const fillFace = (spread: number, tone: number): string =>
    fillPath(`${toPath([...traceSlope(spread).reverse(), ...litSlope])}Z`, getTone(stage, Math.min(1, tone)));
  return fillFace(-halfWidth * litSide, distance) + fillFace(halfWidth * 0.15 * litSide, distance + 0.1);
}

export function drawRange(stage: Stage, baseY: number, height: number, distance: number): string {
  return drawRepeated(7, (index) => {
    const x = index * 150 + stage.random(-50, 50);
    const peakHeight = height * stage.random(0.55, 1) * (0.55 + Math.abs(x - WIDTH / 2) / 700);
    return drawPeak(stage, x, baseY, peakHeight, peakHeight * 0.7 + 60, distance);
  });
}

export function drawStars({ random }: Stage, count = 70, maximumY = HORIZON_Y - 130): string {
  return drawRepeated(count, () =>
    fillCircle({ x: random(0, WIDTH), y: random(0, maximumY) }, random(0.6, 1.7), '#FFF', random(0.25, 0.9)),
  );
}

/** Draws a crescent moon in about half of the scenes. */
export function drawMoon({ random, focus }: Stage): string {
  if (random(0, 1) < 0.45) return '';
  const [x, y] = [focus.x > 480 ? random(130, 270) : random(730, 790), random(70, 120)];
  const halo = drawRepeated(8, (index) => fillCircle({ x: 0, y: 0 }, 1 + index * 0.3, '#DDE6FF', 0.014));
  const crescent = fillPath(`M0-1A1 1 0 0 1 0 1A${random(0.3, 0.7)} 1 0 0 0 0-1Z`, '#D5DAE6', 0.85);
  return `<g transform="translate(${x} ${y}) rotate(${random(10, 50)}) scale(${random(22, 36)})">${halo}${crescent}</g>`;
}

export function drawGrass(stage: Stage): string {
  const { random } = stage;
  return drawRepeated(110, () => {
    const x = random(0, WIDTH);
    const height = random(20, 50) + (Math.abs(x - WIDTH / 2) / 450) ** 3 * random(20, 130);
    const lean = random(-35, 35);
    return fillStreak((t) => ({ x: x + lean * t * t, y: HEIGHT + 30 - t * (height + 30) }), 7, getTone(stage, 0.08));
  });
}

export function drawBoulders(stage: Stage): string {
  return drawAtEdges((mirrorX) =>
    drawRepeated(3, (index) =>
      drawPeak(stage, mirrorX(index * 70), HEIGHT, stage.random(110, 160) - index * 42, 100, 0.08),
    ),
  );
}

/** Draws ground from the horizon to the bottom edge, with scattered stones. */
export function drawGround(stage: Stage): string {
  const stones = drawRepeated(22, () => {
    const y = stage.random(478, 590);
    return drawPeak(stage, stage.random(0, WIDTH), y, (y - 450) * stage.random(0.04, 0.12), (y - 450) * 0.2, 0.34);
  });
  return drawHills(stage, 468, 6, 0.42) + drawHills(stage, 520, 8, 0.3) + stones;
}
