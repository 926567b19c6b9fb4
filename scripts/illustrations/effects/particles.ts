import { times } from 'lodash';

import { type EffectLayers, GLOW, WHITE } from '@/scripts/illustrations/effects/effect';
import { SPECTRUM } from '@/scripts/illustrations/palette';
import { HEIGHT, type Stage, WIDTH } from '@/scripts/illustrations/stage';
import {
  drawRepeated,
  drawStar,
  fillCircle,
  fillPath,
  FULL_TURN,
  offsetPolar,
  type Point,
  strokePath,
  toPath,
} from '@/scripts/illustrations/svg';

const ORIGIN = { x: 0, y: 0 };
const GOLDEN_ANGLE = 2.4;

/** Scatters count particles around the focus. drawParticle draws one at the origin with a radius of about 10. */
function scatterParticles(
  { focus, random }: Stage,
  count: number,
  maximumRotation: number,
  drawParticle: (index: number) => string,
): string {
  return drawRepeated(count, (index) => {
    const { x, y } = offsetPolar(focus, index * GOLDEN_ANGLE, random(170, 370), 0.62);
    return `<g transform="translate(${x} ${y}) rotate(${random(-maximumRotation, maximumRotation)}) scale(${random(0.6, 1.9)})">${drawParticle(index)}</g>`;
  });
}

/** Draws the dust and out-of-focus specks that every scene has. */
export function drawMotes({ focus, random, hue }: Stage): string {
  const getDustPosition = (): Point => offsetPolar(focus, random(0, FULL_TURN), random(120, 420), 0.7);
  return (
    drawRepeated(34, () => fillCircle(getDustPosition(), random(0.8, 2.2), hue[2], random(0.3, 0.9))) +
    drawRepeated(7, () => fillCircle({ x: random(0, WIDTH), y: random(100, HEIGHT) }, random(7, 16), GLOW, 0.4))
  );
}

export function drawSparkles(stage: Stage): EffectLayers {
  return {
    overlay: scatterParticles(
      stage,
      20,
      0,
      () => fillCircle(ORIGIN, 14, GLOW, 0.7) + drawStar(ORIGIN, 7, stage.hue[2]),
    ),
  };
}

export function drawOrbs(stage: Stage): EffectLayers {
  return { overlay: scatterParticles(stage, 7, 0, () => fillCircle(ORIGIN, 44, GLOW) + fillCircle(ORIGIN, 7, WHITE)) };
}

export function drawColors(stage: Stage): EffectLayers {
  const drawSpark = (index: number): string => {
    const color = SPECTRUM[index % SPECTRUM.length];
    return drawRepeated(5, (step) => fillCircle(ORIGIN, 6 + step * 3, color, 0.24)) + drawStar(ORIGIN, 9, WHITE);
  };
  return { overlay: scatterParticles(stage, 21, 0, drawSpark) };
}

export function drawBubbles(stage: Stage): EffectLayers {
  return {
    overlay: scatterParticles(
      stage,
      26,
      0,
      () => fillCircle(ORIGIN, 10, 'url(#shell)') + fillCircle({ x: -4, y: -4 }, 1.8, WHITE),
    ),
  };
}

export function drawLeaves(stage: Stage): EffectLayers {
  const drawLeaf = (index: number): string =>
    fillPath('M-11 0Q-2-9 11 0Q-2 8-11 0Z', stage.hue[1 + (index % 2)], 0.9) +
    strokePath('M-14 0H7', stage.hue[0], 0.8);
  return { overlay: scatterParticles(stage, 26, 180, drawLeaf) };
}

export function drawNotes(stage: Stage): EffectLayers {
  const notePath = 'M1 5V-13C3-8 11-7 8 1C8-4 5-6 2.6-6V7C2 13-8 13-7 8C-6 5-2 4 1 5Z';
  return {
    overlay: scatterParticles(
      stage,
      13,
      25,
      () => fillCircle(ORIGIN, 20, GLOW, 0.4) + fillPath(notePath, stage.hue[2]),
    ),
  };
}

export function drawHearts(stage: Stage): EffectLayers {
  const heartPath = 'M0 9C-16-2-7-13 0-5C7-13 16-2 0 9Z';
  return {
    overlay: scatterParticles(
      stage,
      12,
      30,
      () => fillCircle(ORIGIN, 22, GLOW, 0.5) + fillPath(heartPath, stage.hue[2], 0.85),
    ),
  };
}

export function drawShards(stage: Stage): EffectLayers {
  return {
    overlay: scatterParticles(
      stage,
      28,
      180,
      () => fillPath('M-15 0L2-5L14 0Z', stage.hue[2], 0.95) + fillPath('M-15 0L4 5L14 0Z', stage.hue[1], 0.85),
    ),
  };
}

export function drawDebris(stage: Stage): EffectLayers {
  const drawRock = (): string => {
    const corners = times(7, (index) => offsetPolar(ORIGIN, (index / 7) * FULL_TURN, stage.random(6, 15), 0.75));
    return fillPath(`${toPath(corners)}Z`, '#211C1C') + fillPath(`${toPath(corners.slice(0, 4))}Z`, '#5C5048');
  };
  return { matter: scatterParticles(stage, 24, 180, drawRock) };
}
