import { times } from 'lodash';

import { type EffectLayers, GLOW } from '@/scripts/illustrations/effects/effect';
import { drawSilhouette } from '@/scripts/illustrations/motifs';
import { sampleGradient } from '@/scripts/illustrations/palette';
import { GROUND_Y, type Stage } from '@/scripts/illustrations/stage';
import {
  drawRepeated,
  fillEllipse,
  fillPath,
  fillRibbon,
  FULL_TURN,
  getAngle,
  offsetPolar,
  type Point,
  strokePath,
  toEllipsePath,
  toPath,
} from '@/scripts/illustrations/svg';

function getShade({ hue, ambience }: Stage, brightness: number): string {
  return sampleGradient([ambience[0], ...hue], brightness);
}

function drawCrystal(stage: Stage, x: number, baseY: number, height: number): string {
  const halfWidth = 10 + height * 0.1;
  const drawFacet = (side: number, brightness: number): string =>
    fillPath(
      `M0 6L${side * halfWidth} 0L${side * halfWidth * 0.8} ${-height * 0.72}L0 ${-height}Z`,
      getShade(stage, brightness),
      0.94,
    );
  const facets = drawFacet(-1, stage.random(0.55, 0.85)) + drawFacet(1, stage.random(0.25, 0.45));
  return `<g transform="translate(${x} ${baseY}) rotate(${stage.random(-13, 13)})">${facets}${strokePath(`M0 0V${-height}`, stage.hue[2], 1.2, 0.7)}</g>`;
}

export function drawSpikes(stage: Stage): EffectLayers {
  return {
    matter: drawRepeated(34, (index) =>
      drawCrystal(stage, stage.random(90, 840), GROUND_Y - 20 + index, stage.random(35, 125)),
    ),
  };
}

export function drawCrystalWall(stage: Stage): EffectLayers {
  const drawRow = (height: number): string =>
    drawRepeated(15, (index) =>
      drawCrystal(stage, 150 + index * 48, GROUND_Y - 16 + index, (height + index * 9) * stage.random(0.75, 1.1)),
    );
  return { matter: drawRow(270) + drawRow(120) };
}

export function drawStoneWall(stage: Stage): EffectLayers {
  const project = (column: number, row: number): Point => ({
    x: 170 + column * 52 + column * column * 2.4,
    y: GROUND_Y - 14 + column * 2 - row * (34 + column * 2.4),
  });
  const blocks = drawRepeated(9 * 8, (index) => {
    const row = Math.floor(index / 9);
    const column = (index % 9) + (row % 2) * 0.5;
    if (row === 7 && index % 2) return '';
    const corners = [
      project(column, row),
      project(column, row + 1),
      project(column + 1, row + 1),
      project(column + 1, row),
    ];
    const outline = `${toPath(corners)}Z`;
    return fillPath(outline, getShade(stage, stage.random(0.26, 0.44))) + strokePath(outline, stage.ambience[0], 3.5);
  });
  return { matter: blocks };
}

/** Draws a stalk that rises from the ground and curls at its tip. drawOffshoot decorates it at intervals. */
function drawStalk(
  stage: Stage,
  x: number,
  length: number,
  width: number,
  drawOffshoot: (color: string) => string,
): string {
  const [curl, phase] = [stage.random(0, 1) < 0.5 ? -1 : 1, stage.random(0, 6)];
  const points: Point[] = [{ x, y: GROUND_Y + stage.random(-10, 14) }];
  for (let step = 0; step <= 41; step++) {
    const angle = -Math.PI / 2 + Math.sin(step / 5 + phase) * 0.55 + curl * (step / 40) ** 5 * 5;
    points.push(offsetPolar(points[step], angle, length / 40));
  }
  const getPoint = (t: number): Point => points[Math.ceil(t * 40 - 0.01)];
  const color = getShade(stage, stage.random(0.16, 0.42));
  const offshoots = drawRepeated(11, (index) => {
    const point = points[index * 3 + 3];
    const degrees = (getAngle(point, points[index * 3 + 4]) * 180) / Math.PI + (index % 2 ? 70 : -70);
    return `<g transform="translate(${point.x} ${point.y}) rotate(${degrees}) scale(${1.3 - index * 0.07})">${drawOffshoot(color)}</g>`;
  });
  return (
    offshoots +
    fillRibbon(getPoint, (t) => width * (1.04 - t), color) +
    fillRibbon(getPoint, (t) => width * 0.25 * (1 - t), stage.hue[1], 0.45)
  );
}

function drawThorn(color: string): string {
  return fillPath('M0-6L28 0L0 6Z', color);
}

export function drawVines(stage: Stage): EffectLayers {
  const drawLeaf = (): string => fillPath('M4 0Q18-13 36 0Q18 11 4 0Z', getShade(stage, stage.random(0.35, 0.7)));
  return {
    matter: drawRepeated(11, (index) => drawStalk(stage, 130 + index * 64, stage.random(170, 400), 9, drawLeaf)),
  };
}

export function drawThorns(stage: Stage): EffectLayers {
  return {
    matter: drawRepeated(18, (index) => drawStalk(stage, 80 + index * 44, stage.random(90, 210), 8, drawThorn)),
  };
}

export function drawThornWall(stage: Stage): EffectLayers {
  return {
    matter: drawRepeated(36, (index) => drawStalk(stage, 130 + index * 20, stage.random(300, 520), 13, drawThorn)),
  };
}

export function drawTentacles(stage: Stage): EffectLayers {
  return {
    matter: drawRepeated(8, (index) => drawStalk(stage, 120 + index * 95, stage.random(280, 500), 25, () => '')),
  };
}

export function drawCracks({ focus, random, hue }: Stage): EffectLayers {
  const center = { x: focus.x, y: GROUND_Y };
  const cracks = drawRepeated(9, (index) => {
    const points = times(9, (step) =>
      offsetPolar(center, (index / 9) * FULL_TURN + random(-0.13, 0.13), step * 42, 0.2),
    );
    return drawRepeated(8, (step) =>
      strokePath(toPath(points.slice(step, step + 2)), hue[step < 3 ? 2 : 1], 5 - step * 0.6, 1 - step * 0.1),
    );
  });
  return { light: fillEllipse(center, 280, 50, GLOW, 0.7) + cracks };
}

export function drawPool(stage: Stage): EffectLayers {
  const center = { x: stage.focus.x, y: GROUND_Y - 4 };
  const puddles = drawRepeated(12, () =>
    fillEllipse(
      offsetPolar(center, stage.random(0, FULL_TURN), stage.random(40, 200), 0.12),
      stage.random(50, 130),
      13,
      stage.hue[1],
      0.3,
    ),
  );
  const rings = drawRepeated(4, (index) =>
    strokePath(toEllipsePath(center, 70 + index * 60, 8 + index * 8), stage.hue[2], 2, 0.8 - index * 0.17),
  );
  return { light: puddles + rings };
}

export function drawCrowd({ ambience }: Stage): EffectLayers {
  const figures = ['knight', 'traveler', 'sorceress'];
  const drawGroup = (): string =>
    figures
      .map((figure, index) =>
        drawSilhouette(figure, 290 - index * 92, GROUND_Y + index * 9, 135 + index * 28, ambience[0]),
      )
      .join('');
  return {
    light: fillEllipse({ x: 450, y: 440 }, 520, 110, GLOW, 0.6),
    matter: `${drawGroup()}<g transform="translate(900 0) scale(-1 1)">${drawGroup()}</g>`,
  };
}

export function drawAltar(stage: Stage): EffectLayers {
  const { x } = stage.focus;
  const drawSlab = (halfWidth: number, topY: number, height: number, brightness: number): string =>
    fillPath(
      `M${x - halfWidth} ${topY}h${halfWidth * 2}v${height}H${x - halfWidth}Z`,
      sampleGradient(stage.ambience, brightness),
    );
  return {
    light: fillEllipse({ x, y: 410 }, 190, 70, GLOW, 0.8),
    matter:
      drawSlab(95, 436, 44, 0.2) +
      drawSlab(130, 420, 18, 0.5) +
      drawSlab(120, 470, 12, 0.45) +
      drawSlab(155, 482, 14, 0.35),
  };
}
