import { times } from 'lodash';

import { type EffectLayers, GLOW, SPOT, strokeGlowing, WHITE } from '@/scripts/illustrations/effects/effect';
import { sampleGradient, SPECTRUM } from '@/scripts/illustrations/palette';
import { GROUND_Y, type Stage, WIDTH } from '@/scripts/illustrations/stage';
import {
  drawRepeated,
  drawStar,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRibbon,
  fillStreak,
  FULL_TURN,
  getAngle,
  interpolatePoint,
  offsetPolar,
  type Point,
  toPath,
} from '@/scripts/illustrations/svg';

function drawFlash(center: Point, radius: number): string {
  return fillCircle(center, radius, GLOW) + drawStar(center, radius * 0.7, WHITE);
}

function drawWedge(apex: Point, angle: number, spread: number, length: number, fill: string, opacity: number): string {
  const corners = [apex, offsetPolar(apex, angle - spread, length), offsetPolar(apex, angle + spread, length)];
  return fillPath(`${toPath(corners)}Z`, fill, opacity);
}

function drawBolt(stage: Stage, from: Point, to: Point, width: number): string {
  const angle = getAngle(from, to);
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  let drift = 0;
  const points = times(19, (step) => {
    drift = drift * 0.6 + stage.random(-0.06, 0.06) * length;
    return offsetPolar(
      interpolatePoint(from, to, step / 18),
      angle + Math.PI / 2,
      drift * Math.sin((step / 18) * Math.PI),
    );
  });
  const drawFork = (start: Point): string =>
    drawBolt(stage, start, offsetPolar(start, angle + stage.random(-1, 1), length * 0.3), width * 0.4);
  const forks = width > 2 ? [points[5], points[9], points[13]].map(drawFork).join('') : '';
  return forks + strokeGlowing(stage, toPath(points), width);
}

export function drawCone({ origin, focus, random, hue }: Stage): EffectLayers {
  const angle = getAngle(origin, focus);
  const drawJets = (count: number, width: number, fill: string, opacity: number): string =>
    drawRepeated(count, () => {
      const [direction, start, length] = [angle + random(-0.42, 0.42), random(0, 120), random(200, 560)];
      return fillStreak((t) => offsetPolar(origin, direction, start + t * length), width, fill, opacity);
    });
  return {
    plasma: drawWedge(origin, angle, 0.44, 900, WHITE, 0.26) + drawJets(44, 30, WHITE, 0.12),
    light: drawJets(26, 3, hue[2], 0.7),
    overlay: drawFlash(origin, 42),
  };
}

export function drawBeam({ origin, focus, hue }: Stage): EffectLayers {
  const getPoint = (t: number): Point => interpolatePoint(origin, focus, t);
  const drawCore = (width: number, fill: string, opacity: number): string =>
    fillRibbon(getPoint, (t) => width * (0.4 + t), fill, opacity);
  return {
    plasma: drawCore(30, WHITE, 0.45) + fillCircle(focus, 170, SPOT, 0.6),
    light: drawCore(11, hue[1], 0.8) + drawCore(5, WHITE, 1),
    overlay: drawFlash(origin, 46),
  };
}

export function drawDarts({ origin, focus, hue }: Stage): EffectLayers {
  const drawArcs = (width: number, fill: string, opacity: number): string =>
    drawRepeated(3, (index) => {
      const end = { x: focus.x + (index === 1 ? 0 : 110), y: focus.y + (index - 1) * 140 };
      const getPoint = (t: number): Point =>
        offsetPolar(interpolatePoint(origin, end, t), Math.PI / 2, Math.sin(t * Math.PI) * (index - 1.3) * 70);
      return (
        fillRibbon(getPoint, (t) => width * (0.15 + t), fill, opacity) + fillCircle(end, width * 2.4, fill, opacity)
      );
    });
  return { plasma: drawArcs(19, WHITE, 0.55), light: drawArcs(5, hue[2], 1), overlay: drawFlash(origin, 40) };
}

export function drawTrail({ origin, focus, random }: Stage): EffectLayers {
  const tail = drawRepeated(30, (index) => {
    const center = offsetPolar(interpolatePoint(origin, focus, index / 29), random(0, FULL_TURN), index * 0.6);
    return fillCircle(center, 12 + index * 3.6, SPOT, 0.26);
  });
  return { plasma: tail, overlay: drawFlash(origin, 36) };
}

export function drawBurst({ focus, random, hue }: Stage): EffectLayers {
  const drawSpokes = (count: number, width: number, fill: string, opacity: number): string =>
    drawRepeated(count, () => {
      const [angle, start, length] = [random(0, FULL_TURN), random(70, 190), random(80, 220)];
      return fillStreak((t) => offsetPolar(focus, angle, start + t * length), width, fill, opacity);
    });
  return {
    plasma: fillCircle(focus, 290, SPOT, 0.7) + drawSpokes(44, 24, WHITE, 0.24),
    light: drawSpokes(36, 3.5, hue[2], 0.85),
  };
}

export function drawExplosion({ focus, random }: Stage): EffectLayers {
  const billows = drawRepeated(40, (index) =>
    fillCircle(offsetPolar(focus, index * 2.4, random(90, 175)), random(30, 62), WHITE, 0.2),
  );
  return { plasma: fillCircle(focus, 320, SPOT, 0.5) + fillCircle(focus, 190, WHITE, 0.3) + billows };
}

export function drawVoid({ focus, random }: Stage): EffectLayers {
  const tendrils = drawRepeated(46, (index) => {
    const reach = random(240, 400);
    return fillStreak(
      (t) => offsetPolar(focus, index * 2.4 + Math.sin(t * 5) * 0.2, t * reach, 0.8),
      44,
      '#020106',
      0.5,
    );
  });
  return {
    plasma: fillCircle(focus, 380, SPOT),
    light: tendrils + drawRepeated(8, (step) => fillCircle(focus, 130 + step * 10, '#020106', 0.45)),
  };
}

export function drawAura({ focus }: Stage): EffectLayers {
  return { plasma: fillCircle(focus, 270, SPOT, 0.72), light: fillCircle(focus, 230, GLOW, 0.5) };
}

export function drawRays({ focus, random, hue }: Stage): EffectLayers {
  const rays = drawRepeated(64, () => {
    const [angle, length] = [random(0, FULL_TURN), random(260, 620)];
    return fillStreak(
      (t) => offsetPolar(focus, angle, t * length),
      random(4, 34),
      hue[random(0, 1) < 0.5 ? 1 : 2],
      0.11,
    );
  });
  return { light: rays + fillCircle(focus, 240, GLOW, 0.55) };
}

export function drawShaft({ focus, random }: Stage): EffectLayers {
  const beams = drawRepeated(16, () => {
    const offset = random(-1, 1);
    const path = `M${focus.x + offset * 60} 0h${random(8, 30)}L${focus.x + offset * 190 + 30} 560h${-random(30, 80)}Z`;
    return fillPath(path, 'url(#falling)', 0.24);
  });
  return { light: beams + fillEllipse({ x: focus.x, y: GROUND_Y - 4 }, 260, 36, GLOW, 0.9) };
}

export function drawPillar({ focus, random }: Stage): EffectLayers {
  const column = drawRepeated(26, () => {
    const x = focus.x + random(-85, 85);
    return fillStreak((t) => ({ x, y: -200 + t * 720 }), 50, WHITE, 0.09);
  });
  return { plasma: column + fillEllipse({ x: focus.x, y: GROUND_Y - 20 }, 300, 70, SPOT) };
}

function drawTongues({ random }: Stage, count: number, getHeight: (x: number) => number): string {
  return drawRepeated(count, () => {
    const x = random(0, WIDTH);
    const [height, phase] = [getHeight(x) * random(0.3, 1), random(0, 6)];
    return fillRibbon(
      (t) => ({ x: x + Math.sin(t * 6 + phase) * 14 * t, y: GROUND_Y - 4 - t * height }),
      (t) => 26 * (1 - t),
      WHITE,
      0.24,
    );
  });
}

export function drawFlames(stage: Stage): EffectLayers {
  return { plasma: drawTongues(stage, 80, () => 170) };
}

export function drawFlameWall(stage: Stage): EffectLayers {
  return { plasma: drawTongues(stage, 170, (x) => 260 + x * 0.28) };
}

export function drawVortex({ focus, random, hue }: Stage): EffectLayers {
  const drawArms = (count: number, width: number, fill: string, opacity: number): string =>
    drawRepeated(count, (index) => {
      const [phase, reach] = [(index / count) * FULL_TURN, random(200, 380)];
      return fillStreak((t) => offsetPolar(focus, phase + t * 3.6, 50 + t * reach, 0.72), width, fill, opacity);
    });
  return { plasma: drawArms(7, 36, WHITE, 0.42), light: drawArms(11, 3, hue[2], 0.55) };
}

export function drawPortal({ focus, random, hue, ambience }: Stage): EffectLayers {
  const drawRim = (count: number, width: number, fill: string, opacity: number): string =>
    drawRepeated(count, () => {
      const [phase, radius] = [random(0, FULL_TURN), random(180, 205)];
      return fillStreak((t) => offsetPolar(focus, phase + t * 1.8, radius + t * 14, 1.08), width, fill, opacity);
    });
  return {
    plasma: drawRim(30, 44, WHITE, 0.22),
    light:
      fillEllipse(focus, 176, 190, ambience[0], 0.6) +
      fillEllipse(focus, 186, 200, 'url(#shell)') +
      drawRim(18, 4, hue[2], 0.9),
  };
}

export function drawLightning(stage: Stage): EffectLayers {
  const bolts = drawRepeated(4, (index) => {
    const x = 130 + index * 215 + stage.random(-40, 40);
    const strike = { x: x + stage.random(-90, 90), y: GROUND_Y - 15 };
    return drawBolt(stage, { x, y: 0 }, strike, stage.random(2.1, 4)) + fillEllipse(strike, 80, 24, GLOW);
  });
  return { light: bolts };
}

export function drawArc(stage: Stage): EffectLayers {
  const end = interpolatePoint(stage.origin, stage.focus, 2.3);
  return {
    light: drawBolt(stage, stage.origin, end, 7) + drawBolt(stage, stage.origin, end, 2.5),
    overlay: drawFlash(stage.origin, 55),
  };
}

export function drawSparks(stage: Stage): EffectLayers {
  const bolts = drawRepeated(8, (index) =>
    drawBolt(
      stage,
      stage.focus,
      offsetPolar(stage.focus, (index / 8) * FULL_TURN + 0.3, stage.random(230, 360), 0.75),
      2.2,
    ),
  );
  return { light: bolts };
}

export function drawMeteors({ random, hue }: Stage): EffectLayers {
  const heads = times(9, (index) => ({
    x: 70 + index * 100 + random(-30, 30),
    y: random(130, 450),
    size: random(8, 20),
  }));
  const drawTails = (scale: number, fill: string, opacity: number): string =>
    heads
      .map(
        (head) =>
          fillRibbon(
            (t) => offsetPolar(head, -2.3, t * head.size * 17),
            (t) => head.size * scale * (1 - t),
            fill,
            opacity,
          ) + fillCircle(head, head.size * scale, fill, opacity),
      )
      .join('');
  return { plasma: drawTails(1.6, WHITE, 0.6), light: drawTails(0.45, hue[2], 0.9) };
}

export function drawPrismFan({ origin, focus }: Stage): EffectLayers {
  const angle = getAngle(origin, focus);
  const bands = SPECTRUM.map((color, index) =>
    drawRepeated(4, (step) => drawWedge(origin, angle + (index - 3) * 0.14, 0.02 + step * 0.02, 1100, color, 0.24)),
  );
  return { light: bands.join(''), overlay: drawFlash(origin, 60) };
}

export function drawPrismWall({ random }: Stage): EffectLayers {
  const curtains = drawRepeated(150, (index) => {
    const [x, height] = [40 + index * 5.5, random(260, 400) + Math.sin(index / 11) * 50];
    const color = sampleGradient(SPECTRUM, index / 150);
    return fillRibbon(
      (t) => ({ x, y: GROUND_Y - t * height }),
      (t) => 11 * (1 - t * t),
      color,
      random(0.1, 0.45),
    );
  });
  return { light: curtains };
}
