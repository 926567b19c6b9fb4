import { type EffectLayers, SPOT, WHITE } from '@/scripts/illustrations/effects/effect';
import { GROUND_Y, HEIGHT, type Stage, WIDTH } from '@/scripts/illustrations/stage';
import {
  drawRepeated,
  fillCircle,
  fillEllipse,
  fillStreak,
  FULL_TURN,
  offsetPolar,
  strokePath,
} from '@/scripts/illustrations/svg';

export function drawCloud({ focus, random }: Stage): EffectLayers {
  return {
    smoke: drawRepeated(46, () =>
      fillCircle(
        offsetPolar({ x: focus.x, y: focus.y + 40 }, random(0, FULL_TURN), random(40, 310), 0.55),
        random(60, 115),
        SPOT,
        0.75,
      ),
    ),
  };
}

export function drawFog({ random }: Stage): EffectLayers {
  return {
    smoke: drawRepeated(30, () =>
      fillEllipse({ x: random(0, WIDTH), y: random(410, 500) }, random(90, 170), random(30, 60), SPOT, 0.5),
    ),
  };
}

export function drawStorm({ random }: Stage): EffectLayers {
  return {
    smoke: drawRepeated(44, () =>
      fillEllipse({ x: random(0, WIDTH), y: random(0, 105) }, random(80, 150), random(45, 75), SPOT, 0.8),
    ),
  };
}

export function drawRain({ random, hue }: Stage): EffectLayers {
  return {
    overlay: drawRepeated(150, () =>
      strokePath(
        `M${random(0, WIDTH + 40)} ${random(-20, GROUND_Y)}l-13 40`,
        hue[2],
        random(0.8, 1.8),
        random(0.15, 0.55),
      ),
    ),
  };
}

export function drawSnow({ random }: Stage): EffectLayers {
  return {
    overlay: drawRepeated(170, () =>
      fillCircle({ x: random(0, WIDTH), y: random(0, HEIGHT) }, random(1.2, 2.4) ** 2, SPOT),
    ),
  };
}

export function drawWind({ random, hue }: Stage): EffectLayers {
  const drawGusts = (count: number, width: number, fill: string, opacity: number): string =>
    drawRepeated(count, () => {
      const [x, y, length] = [random(-100, 520), random(110, 450), random(280, 560)];
      return fillStreak(
        (t) => ({ x: x + t * length, y: y + Math.sin((x + t * length) / 130) * 26 }),
        width,
        fill,
        opacity,
      );
    });
  return { plasma: drawGusts(12, 30, WHITE, 0.18), light: drawGusts(20, 4.5, hue[2], 0.55) };
}

export function drawUpdraft({ focus, random, hue }: Stage): EffectLayers {
  const drawGusts = (count: number, width: number, fill: string, opacity: number): string =>
    drawRepeated(count, () => {
      const [x, baseY, length] = [focus.x + random(-290, 290), random(380, 510), random(160, 420)];
      return fillStreak((t) => ({ x: x + Math.sin(t * 5 + x) * 9, y: baseY - t * length }), width, fill, opacity);
    });
  return { plasma: drawGusts(22, 34, WHITE, 0.15), light: drawGusts(30, 3.5, hue[2], 0.55) };
}

export function drawTornado({ focus, random, hue }: Stage): EffectLayers {
  const drawBands = (count: number, width: number, fill: string, opacity: number): string =>
    drawRepeated(count, (index) => {
      const [level, phase] = [index / count, random(-1, 1.5)];
      const center = { x: focus.x + Math.sin(level * 5) * 30, y: GROUND_Y - 10 - level * 440 };
      return fillStreak(
        (t) => offsetPolar(center, phase + t * 3.4, 40 + level ** 1.4 * 270, 0.18),
        width,
        fill,
        opacity,
      );
    });
  return { plasma: drawBands(26, 36, WHITE, 0.26), light: drawBands(22, 4, hue[2], 0.6) };
}

export function drawSurf({ random, hue }: Stage): EffectLayers {
  const drawSwell = (count: number, width: number, fill: string, opacity: number): string =>
    drawRepeated(count, () => {
      const radius = random(190, 330);
      return fillStreak(
        (t) => offsetPolar({ x: 420 + t * 40, y: 290 - t * 40 }, 1.3 + t * 4.3, radius * (1.15 - t * 0.6), 0.85),
        width,
        fill,
        opacity,
      );
    });
  const spray = drawRepeated(130, () =>
    fillCircle(offsetPolar({ x: 560, y: 170 }, random(0, FULL_TURN), random(0, 130), 0.7), random(1, 4), WHITE, 0.7),
  );
  return { plasma: drawSwell(22, 60, WHITE, 0.07), light: drawSwell(20, 5, hue[2], 0.6) + spray };
}
