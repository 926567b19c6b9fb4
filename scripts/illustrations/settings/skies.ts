import {
  drawAtEdges,
  drawMoon,
  drawPeak,
  drawStars,
  getTone,
  type Scenery,
} from '@/scripts/illustrations/settings/scenery';
import { HEIGHT, type Stage, WIDTH } from '@/scripts/illustrations/stage';
import { drawRepeated, fillEllipse, fillRectangle } from '@/scripts/illustrations/svg';

export function drawClouds(stage: Stage): Scenery {
  const drawBank = (baseY: number, distance: number): string =>
    drawRepeated(70, () => {
      const x = stage.random(0, WIDTH);
      const center = { x, y: baseY + stage.random(0, 50) - (Math.abs(x - 450) / 450) ** 2 * 90 };
      const radius = stage.random(18, 52);
      return drawRepeated(4, (step) =>
        fillEllipse(center, (radius - step * 4) * 1.7, radius - step * 4, getTone(stage, distance), 0.3),
      );
    }) + fillRectangle(0, baseY + 30, WIDTH, HEIGHT, getTone(stage, distance));
  return {
    background: drawStars(stage) + drawMoon(stage) + drawBank(440, 0.98) + drawBank(500, 0.8) + drawBank(565, 0.6),
    foreground: '',
    reflectivity: 0,
  };
}

export function drawAstral(stage: Stage): Scenery {
  const { random } = stage;
  const drawIsland = (x: number, y: number, size: number, distance: number): string =>
    drawPeak(stage, x, y, -size * 1.2, size, distance) +
    fillEllipse({ x, y }, size, size * 0.12, getTone(stage, distance + 0.25));
  const islands = drawAtEdges((mirrorX) =>
    drawRepeated(3, (index) =>
      drawIsland(mirrorX(random(40, 190)), 110 + index * 130 + random(-30, 30), random(18, 55), 0.42),
    ),
  );
  return {
    background:
      fillRectangle(0, 0, WIDTH, HEIGHT, getTone(stage, 0.4), 0.45) +
      drawStars(stage, 240, HEIGHT) +
      islands +
      drawIsland(450, 498, 370, 0.3),
    foreground: '',
    reflectivity: 0,
  };
}
