import { times } from 'lodash';

import { drawSilhouette } from '@/scripts/illustrations/motifs';
import { sampleNoise } from '@/scripts/illustrations/raster/field';
import {
  drawAtEdges,
  drawBoulders,
  drawGrass,
  drawGround,
  drawHills,
  drawMist,
  drawMoon,
  drawPeak,
  drawRange,
  drawStars,
  getTone,
  type Scenery,
} from '@/scripts/illustrations/settings/scenery';
import { HEIGHT, HORIZON_Y, type Stage, WIDTH } from '@/scripts/illustrations/stage';
import {
  drawRepeated,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRectangle,
  fillRibbon,
  fillStreak,
  offsetPolar,
  type Point,
  strokePath,
  toPath,
} from '@/scripts/illustrations/svg';

function drawPine(stage: Stage, x: number, baseY: number, height: number, distance: number): string {
  const traceSide = (side: number): Point[] =>
    times(26, (step) => ({
      x: x + side * (step / 26) * height * (step % 2 ? stage.random(0.17, 0.26) : 0.09),
      y: baseY - height + (Math.ceil(step / 2) / 13) * height,
    }));
  return fillPath(`${toPath([...traceSide(1), ...traceSide(-1).reverse()])}Z`, getTone(stage, distance));
}

function drawBranch(stage: Stage, start: Point, angle: number, length: number, depth: number, color: string): string {
  const end = offsetPolar(start, angle, length);
  const bend = offsetPolar(start, angle + stage.random(-0.4, 0.4), length / 2);
  const limb = strokePath(
    `M${start.x} ${start.y}Q${bend.x} ${bend.y} ${end.x} ${end.y}`,
    color,
    (length * (depth + 0.6)) / 26,
  );
  if (depth === 0) return limb;
  const drawFork = (side: number): string =>
    drawBranch(stage, end, angle + side * stage.random(0.15, 0.75), length * stage.random(0.6, 0.8), depth - 1, color);
  return limb + drawFork(-1) + drawFork(1);
}

export function drawBareTree(stage: Stage, x: number, baseY: number, height: number, distance: number): string {
  return drawBranch(stage, { x, y: baseY }, -Math.PI / 2, height / 3, 5, getTone(stage, distance));
}

function drawWater(stage: Stage): string {
  const waves = drawRepeated(90, () => {
    const [x, depth] = [stage.random(-50, WIDTH), stage.random(0, 1) ** 1.6];
    const getPoint = (t: number): Point => ({
      x: x + t * (40 + depth * 150),
      y: HORIZON_Y + 4 + depth * 175 + Math.sin(t * 6) * depth * 5,
    });
    return fillStreak(getPoint, 1.5 + depth * 5, getTone(stage, 0.95), 0.55);
  });
  return fillRectangle(0, HORIZON_Y, WIDTH, HEIGHT, getTone(stage, 0.6)) + waves;
}

export function drawForest(stage: Stage): Scenery {
  const { random } = stage;
  const drawRow = (baseY: number, height: number, distance: number): string =>
    drawRepeated(26, () => {
      const x = random(0, WIDTH);
      return drawPine(stage, x, baseY, height * random(0.6, 1) * (0.5 + Math.abs(x - 450) / 450), distance);
    }) + drawMist(baseY, 0.3);
  return {
    background:
      drawStars(stage) +
      drawRange(stage, 430, 190, 0.8) +
      drawRow(445, 130, 0.68) +
      drawRow(478, 190, 0.5) +
      drawGround(stage),
    foreground:
      drawAtEdges((mirrorX) => drawPine(stage, mirrorX(random(-20, 20)), 640, random(480, 640), 0.1)) +
      drawGrass(stage),
    reflectivity: 0.1,
  };
}

export function drawGrove(stage: Stage): Scenery {
  const { random } = stage;
  const drawTrunk = (x: number, baseY: number, width: number, distance: number): string => {
    const phase = random(0, 6);
    const getPoint = (t: number): Point => ({ x: x + Math.sin(t * 4 + phase) * width * 0.5, y: baseY * (1 - t) });
    return fillRibbon(getPoint, (t) => width * (0.5 + (1 - t) ** 9 + t ** 6 * 0.6), getTone(stage, distance));
  };
  const drawCanopy = (depth: number, distance: number): string =>
    drawRepeated(330, () => {
      const x = random(0, WIDTH);
      const y = random(-10, depth) * (0.3 + (Math.abs(x - 450) / 450) ** 2);
      return `<g transform="rotate(${random(0, 180)} ${x} ${y})">${fillEllipse({ x, y }, random(12, 24), 8, getTone(stage, distance))}</g>`;
    });
  const farTrunks = drawRepeated(13, (index) => drawTrunk(index * 72 + random(-25, 25), 470, random(9, 20), 0.7));
  const nearTrunks = drawAtEdges((mirrorX) => drawTrunk(mirrorX(random(120, 190)), 490, 36, 0.48));
  return {
    background: farTrunks + drawMist(450, 0.55) + nearTrunks + drawCanopy(170, 0.5) + drawGround(stage),
    foreground:
      drawAtEdges((mirrorX) => drawTrunk(mirrorX(0), 620, 62, 0.12)) + drawCanopy(90, 0.14) + drawGrass(stage),
    reflectivity: 0.1,
  };
}

export function drawMountains(stage: Stage): Scenery {
  return {
    background:
      drawStars(stage) +
      drawRange(stage, 450, 330, 0.74) +
      drawMist(440) +
      drawRange(stage, 490, 190, 0.52) +
      drawMist(480, 0.25) +
      drawGround(stage),
    foreground: drawBoulders(stage),
    reflectivity: 0.1,
  };
}

export function drawLake(stage: Stage): Scenery {
  const shore = drawAtEdges((mirrorX) =>
    drawRepeated(12, (index) => drawPine(stage, mirrorX(index * 20), 440, stage.random(130, 190) - index * 11, 0.45)),
  );
  return {
    background:
      drawStars(stage) +
      drawMoon(stage) +
      drawRange(stage, 425, 220, 0.72) +
      drawWater(stage) +
      shore +
      drawMist(440, 0.3),
    foreground: drawGrass(stage),
    reflectivity: 0.6,
  };
}

export function drawSea(stage: Stage): Scenery {
  const stacks = drawAtEdges((mirrorX) =>
    drawRepeated(3, (index) =>
      drawPeak(stage, mirrorX(20 + index * 62), 450, stage.random(170, 260) - index * 70, 60, 0.42),
    ),
  );
  return {
    background:
      drawStars(stage) + drawWater(stage) + drawSilhouette('galleon', 690, 428, 70, getTone(stage, 0.5)) + stacks,
    foreground: '',
    reflectivity: 0.6,
  };
}

export function drawSeabed(stage: Stage): Scenery {
  const { random } = stage;
  const drawKelp = (height: number, distance: number): string =>
    drawAtEdges((mirrorX) =>
      drawRepeated(6, () => {
        const [x, length, phase] = [mirrorX(random(0, 190)), height * random(0.5, 1), random(0, 6)];
        return fillStreak(
          (t) => ({ x: x + Math.sin(t * 11 + phase) * 14, y: 640 - t * length }),
          20,
          getTone(stage, distance),
        );
      }),
    );
  const shafts = drawRepeated(7, (index) =>
    fillPath(`M${170 + index * 90} 0h${random(15, 50)}l${index * 30 - 60} 480h-70Z`, 'url(#falling)', 0.2),
  );
  const fish = drawRepeated(9, () =>
    drawSilhouette('tropical-fish', random(80, 820), random(90, 400), random(20, 42), getTone(stage, 0.45)),
  );
  return {
    background: shafts + drawRange(stage, 490, 150, 0.62) + fish + drawKelp(560, 0.5) + drawGround(stage),
    foreground: drawKelp(340, 0.12),
    reflectivity: 0,
  };
}

export function drawDesert(stage: Stage): Scenery {
  const pyramids = drawAtEdges((mirrorX) => {
    const [x, height] = [mirrorX(stage.random(90, 210)), stage.random(70, 150)];
    const drawFace = (baseX: number, distance: number): string =>
      fillPath(`M${x} ${425 - height}L${x + height * 1.2} 425H${baseX}Z`, getTone(stage, distance));
    return drawFace(x - height * 1.2, 0.68) + drawFace(x + height * 0.3, 0.8);
  });
  return {
    background:
      drawStars(stage) +
      pyramids +
      drawHills(stage, 415, 12, 0.82) +
      drawHills(stage, 445, 20, 0.68) +
      drawHills(stage, 478, 12, 0.52),
    foreground: drawHills(stage, 565, 22, 0.25),
    reflectivity: 0.08,
  };
}

export function drawSwamp(stage: Stage): Scenery {
  const farTrees = drawRepeated(8, (index) =>
    drawBareTree(stage, index * 125 + stage.random(-30, 30), 430, stage.random(130, 240), 0.66),
  );
  return {
    background:
      farTrees +
      drawWater(stage) +
      drawMist(440, 0.6) +
      drawAtEdges((mirrorX) => drawBareTree(stage, mirrorX(90), 485, 400, 0.36)),
    foreground: drawGrass(stage),
    reflectivity: 0.55,
  };
}

export function drawMeadow(stage: Stage): Scenery {
  const trees = drawAtEdges((mirrorX) =>
    drawSilhouette('oak', mirrorX(stage.random(50, 150)), 462, stage.random(130, 230), getTone(stage, 0.45)),
  );
  return {
    background:
      drawStars(stage) +
      drawMoon(stage) +
      drawHills(stage, 385, 26, 0.82) +
      drawMist(420) +
      drawHills(stage, 430, 18, 0.62) +
      trees +
      drawGround(stage),
    foreground: drawGrass(stage),
    reflectivity: 0.1,
  };
}

export function drawVolcano(stage: Stage): Scenery {
  const { random } = stage;
  const x = stage.focus.x > 480 ? 230 : 720;
  const lava = drawRepeated(4, (index) =>
    fillStreak(
      (t) => ({ x: x + (index - 1.5) * 50 * t + sampleNoise(index * 90, t * 160) * 70 * t, y: 180 + t * 230 }),
      5,
      '#FF7A2A',
      0.55,
    ),
  );
  const plume = drawRepeated(26, (index) =>
    fillCircle({ x: x + index * 4 + random(-20, 20), y: 175 - index * 8 }, 14 + index * 2.4, getTone(stage, 0.4), 0.25),
  );
  return {
    background:
      plume +
      drawPeak(stage, x, 460, 290, 300, 0.5) +
      lava +
      drawMist(450) +
      drawRange(stage, 485, 110, 0.42) +
      drawGround(stage),
    foreground: drawBoulders(stage),
    reflectivity: 0.3,
  };
}
