import { times } from 'lodash';

import { type EffectLayers, GLOW, strokeGlowing, WHITE } from '@/scripts/illustrations/effects/effect';
import { GROUND_Y, type Stage } from '@/scripts/illustrations/stage';
import {
  drawRepeated,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRectangle,
  fillStreak,
  FULL_TURN,
  interpolatePoint,
  offsetPolar,
  type Point,
  strokePath,
  toEllipsePath,
  toPath,
} from '@/scripts/illustrations/svg';

const RUNE_PATHS = [
  'M-3 8V-8L5-3L-3 1L5 8',
  'M0 8V-8M-6-6L0 0L6-6',
  'M-4 8V-8M-4-3L5-8M-4 3L5-2',
  'M-5 8L5-2L0-8L-5-2L5 8',
  'M-4 8V-8M-4-4L4 0L-4 4',
  'M-6 7V-7L6 7V-7Z',
  'M4-8L-4-1L4 1L-4 8',
];

function drawRune(stage: Stage, { x, y }: Point, scale: number, rotation: number, opacity: number): string {
  const path = RUNE_PATHS[Math.floor(stage.random(0, RUNE_PATHS.length))];
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${strokeGlowing(stage, path, 1.3, opacity)}</g>`;
}

/** Draws a rune circle around the origin of the coordinate system. */
function drawSeal(stage: Stage, radius: number, lineWidth: number): string {
  const center = { x: 0, y: 0 };
  const pointCount = stage.random(0, 1) < 0.5 ? 7 : 8;
  const star = times(pointCount + 1, (index) => offsetPolar(center, (index * 3 * FULL_TURN) / pointCount, radius - 36));
  const runes = drawRepeated(30, (index) =>
    drawRune(stage, offsetPolar(center, (index / 30) * FULL_TURN, radius - 18), 1.15, index * 12 + 90, 0.9),
  );
  const rings = toEllipsePath(center, radius) + toEllipsePath(center, radius - 36);
  return (
    strokeGlowing(stage, rings, lineWidth, 0.85) + strokeGlowing(stage, toPath(star), lineWidth * 0.6, 0.4) + runes
  );
}

export function drawSigil(stage: Stage): EffectLayers {
  return { light: `<g transform="translate(${stage.focus.x} ${stage.focus.y})">${drawSeal(stage, 222, 1.8)}</g>` };
}

export function drawCircle(stage: Stage): EffectLayers {
  const center = { x: stage.focus.x, y: GROUND_Y - 8 };
  const curtain = drawRepeated(70, (index) => {
    const [base, height] = [offsetPolar(center, (index / 70) * FULL_TURN, 260, 0.17), stage.random(50, 230)];
    return fillRectangle(base.x - 6, base.y - height, 12, height, 'url(#rising)', 0.3);
  });
  const seal = `<g transform="translate(${center.x} ${center.y}) scale(1 0.17)">${drawSeal(stage, 265, 6)}</g>`;
  return { light: fillEllipse(center, 330, 60, GLOW, 0.7) + curtain + seal };
}

export function drawRunes(stage: Stage): EffectLayers {
  const { random, focus } = stage;
  return {
    light: drawRepeated(26, (index) =>
      drawRune(
        stage,
        offsetPolar(focus, index * 2.4, random(190, 370), 0.62),
        random(1.1, 2.6),
        random(-20, 20),
        random(0.4, 1),
      ),
    ),
  };
}

export function drawSphere(stage: Stage): EffectLayers {
  const { focus } = stage;
  const highlight = fillStreak((t) => offsetPolar(focus, 3.5 + t, 186), 13, WHITE, 0.7);
  return {
    overlay: fillCircle(focus, 210, 'url(#shell)') + strokeGlowing(stage, toEllipsePath(focus, 210), 1.6) + highlight,
  };
}

export function drawDome(stage: Stage): EffectLayers {
  const [x, radius, height] = [stage.focus.x, 300, 380];
  const toMeridian = (halfWidth: number): string =>
    `M${x - halfWidth} ${GROUND_Y}A${halfWidth} ${height} 0 0 1 ${x + halfWidth} ${GROUND_Y}`;
  const parallels = [0, 0.3, 0.58, 0.82].map((level) => {
    const halfWidth = radius * Math.sqrt(1 - level ** 2);
    return `M${x - halfWidth} ${GROUND_Y - level * height}q${halfWidth} ${halfWidth * 0.2} ${halfWidth * 2} 0`;
  });
  const shell = `<clipPath id="above-ground"><path d="M0 0H900V${GROUND_Y}H0Z"/></clipPath><g clip-path="url(#above-ground)">${fillEllipse({ x, y: GROUND_Y }, radius, height, 'url(#shell)')}</g>`;
  const lattice = strokePath(toMeridian(110) + toMeridian(220) + parallels.join(''), stage.hue[2], 1.4, 0.25);
  return { overlay: shell + lattice + strokeGlowing(stage, toMeridian(radius) + parallels[0], 2) };
}

export function drawForceWall(stage: Stage): EffectLayers {
  const project = ({ x, y }: Point): Point => ({ x: 290 + x * (1 + x / 1500), y: 300 + y * (0.75 + x / 1100) });
  const cells = drawRepeated(8 * 7, (index) => {
    const column = Math.floor(index / 7);
    const center = { x: column * 51, y: (index % 7) * 59 - 205 + (column % 2) * 29.5 };
    const outline = `${toPath(times(6, (corner) => project(offsetPolar(center, (corner * FULL_TURN) / 6, 32))))}Z`;
    return fillPath(outline, stage.hue[1], stage.random(0.05, 0.4)) + strokeGlowing(stage, outline, 1.2, 0.7);
  });
  return { light: cells };
}

export function drawCage(stage: Stage): EffectLayers {
  const { x } = stage.focus;
  const drawFace = (halfWidth: number, topY: number, baseY: number, opacity: number): string => {
    const bars = drawRepeated(8, (index) => `M${x - halfWidth + (index * halfWidth * 2) / 7} ${topY}V${baseY}`);
    return strokeGlowing(
      stage,
      `${bars}M${x - halfWidth} ${topY}h${halfWidth * 2}V${baseY}H${x - halfWidth}`,
      3,
      opacity,
    );
  };
  const edges = [-1, 1].map(
    (side) => `M${x + side * 200} 110L${x + side * 150} 80M${x + side * 200} 500L${x + side * 150} 462`,
  );
  return {
    light: drawFace(150, 80, 462, 0.35) + strokeGlowing(stage, edges.join(''), 3, 0.7),
    overlay: drawFace(200, 110, 500, 1),
  };
}

export function drawRipples({ focus, hue }: Stage): EffectLayers {
  const rings = drawRepeated(10, (index) => {
    const [ring, direction] = [Math.floor(index / 2), (index % 2) * Math.PI];
    return fillStreak(
      (t) => offsetPolar(focus, direction + (t - 0.5) * 2, 190 + ring * 48),
      13 - ring * 2,
      hue[ring < 2 ? 2 : 1],
      0.75 - ring * 0.12,
    );
  });
  return { light: rings };
}

export function drawWaves({ origin, focus, hue }: Stage): EffectLayers {
  const angle = Math.atan2(focus.y - origin.y, focus.x - origin.x);
  const drawFronts = (width: number, fill: string, opacity: number): string =>
    drawRepeated(8, (index) =>
      fillStreak(
        (t) => offsetPolar(origin, angle + (t - 0.5) * 1.3, 35 + index * 62),
        width * (1 + index * 0.3),
        fill,
        opacity * (1 - index * 0.09),
      ),
    );
  return { plasma: drawFronts(12, WHITE, 0.35), light: drawFronts(4, hue[2], 0.9) };
}

export function drawHelix({ focus, hue }: Stage): EffectLayers {
  const drawTurns = (phase: number, opacity: number): string =>
    drawRepeated(3, (turn) =>
      fillStreak(
        (t) =>
          offsetPolar(
            { x: focus.x, y: 440 - turn * 120 - (t + phase / Math.PI) * 60 },
            phase + t * Math.PI,
            215 - turn * 16,
            0.2,
          ),
        9,
        hue[2],
        opacity,
      ),
    );
  return { light: drawTurns(Math.PI, 0.45), overlay: drawTurns(0, 0.85) };
}

export function drawTether(stage: Stage): EffectLayers {
  const { origin, focus } = stage;
  const drawStrands = (width: number, fill: string, opacity: number): string =>
    drawRepeated(4, (strand) =>
      fillStreak(
        (t) => offsetPolar(interpolatePoint(origin, focus, t), Math.PI / 2, Math.sin(t * 8 + strand * 1.6) * 60 * t),
        width,
        fill,
        opacity,
      ),
    );
  return {
    plasma: drawStrands(16, WHITE, 0.25) + fillCircle(focus, 210, 'url(#spot)', 0.5),
    light: drawStrands(4, stage.hue[2], 0.85),
    overlay: fillCircle(origin, 40, GLOW),
  };
}

export function drawStrings(stage: Stage): EffectLayers {
  const { x, y } = stage.focus;
  const strings = [-130, -60, 0, 70, 125].map(
    (offset) => `M${x + offset * 0.4} 0L${x + offset} ${y - 70 + Math.abs(offset) * 0.7}`,
  );
  return { light: fillCircle({ x, y: 0 }, 170, GLOW) + strokeGlowing(stage, strings.join(''), 2) };
}

export function drawChains(stage: Stage): EffectLayers {
  const anchors = [
    { x: 60, y: 520 },
    { x: 840, y: 520 },
    { x: 40, y: 20 },
    { x: 860, y: 20 },
  ];
  const chains = anchors.map((anchor) => {
    const degrees = (Math.atan2(anchor.y - stage.focus.y, anchor.x - stage.focus.x) * 180) / Math.PI;
    const links = drawRepeated(17, (index) => toEllipsePath({ x: 70 + index * 26, y: 0 }, 17, index % 2 ? 1.5 : 9));
    return `<g transform="translate(${stage.focus.x} ${stage.focus.y}) rotate(${degrees})">${strokeGlowing(stage, links, 2.6, 0.9)}</g>`;
  });
  return { light: chains.join('') };
}

export function drawPath({ focus, hue }: Stage): EffectLayers {
  const drawRoute = (width: number, fill: string, opacity: number): string =>
    fillStreak(
      (t) => ({ x: focus.x + Math.sin(t * 9) * 190 * (1 - t), y: 425 + 230 * (1 - t) ** 2 }),
      width,
      fill,
      opacity,
    );
  return { light: drawRoute(30, hue[1], 0.35) + drawRoute(9, hue[2], 0.9) };
}

export function drawRope(stage: Stage): EffectLayers {
  const opening = { x: stage.focus.x, y: 110 };
  const strands = drawRepeated(
    26,
    (index) => `M${opening.x - 6 + Math.sin(index / 4) * 9} ${opening.y + 8 + index * 11}l12 -8`,
  );
  const rim = toEllipsePath(opening, 150, 42);
  const hole = fillEllipse(opening, 290, 130, GLOW) + fillPath(rim, stage.ambience[0]) + strokeGlowing(stage, rim, 5);
  return { light: hole + strokeGlowing(stage, strands, 7) };
}

export function drawDisk(stage: Stage): EffectLayers {
  const center = { x: stage.focus.x, y: stage.focus.y + 130 };
  return {
    light:
      fillEllipse({ x: center.x, y: GROUND_Y }, 220, 24, GLOW, 0.6) +
      fillEllipse(center, 200, 38, stage.hue[1], 0.6) +
      strokeGlowing(stage, toEllipsePath(center, 200, 38), 4),
  };
}
