import { drawSilhouette } from '@/scripts/illustrations/motifs';
import {
  drawAtEdges,
  drawBoulders,
  drawGrass,
  drawGround,
  drawHills,
  drawMist,
  drawMoon,
  drawRange,
  drawStars,
  getTone,
  LAMP_COLOR,
  type Scenery,
} from '@/scripts/illustrations/settings/scenery';
import { drawColumn, drawFloor, toArchPath } from '@/scripts/illustrations/settings/interiors';
import { drawBareTree } from '@/scripts/illustrations/settings/wilderness';
import { type Stage, WIDTH } from '@/scripts/illustrations/stage';
import { drawRepeated, fillPath, fillRectangle, strokePath } from '@/scripts/illustrations/svg';

function drawBuilding(
  stage: Stage,
  x: number,
  width: number,
  height: number,
  roofHeight: number,
  distance: number,
): string {
  const { random } = stage;
  const eaveY = 470 - height;
  const walls = fillRectangle(x - width / 2, eaveY, width, height, getTone(stage, distance));
  const roof = fillPath(
    `M${x - width * 0.62} ${eaveY + 2}Q${x - width * 0.2} ${eaveY - roofHeight * 0.4} ${x} ${eaveY - roofHeight}Q${x + width * 0.2} ${eaveY - roofHeight * 0.4} ${x + width * 0.62} ${eaveY + 2}Z`,
    getTone(stage, distance - 0.07),
  );
  const windows = drawRepeated(3, (floor) => {
    const path = toArchPath(
      x + random(-0.28, 0.28) * width,
      eaveY + (floor + 0.8) * height * 0.28,
      width * 0.06,
      width * 0.22,
    );
    return fillPath(path, LAMP_COLOR, random(0.1, 0.9));
  });
  return walls + roof + windows;
}

export function drawCity(stage: Stage): Scenery {
  const { random } = stage;
  const skyline = drawRepeated(22, (index) =>
    drawBuilding(stage, index * 43, random(26, 50), random(60, 140), random(25, 70), 0.7),
  );
  const street = drawAtEdges((mirrorX) =>
    drawRepeated(3, (index) =>
      drawBuilding(
        stage,
        mirrorX(200 - index * 88),
        70 + index * 26,
        random(110, 150) + index * 65,
        60 + index * 20,
        0.54 - index * 0.11,
      ),
    ),
  );
  return {
    background: drawStars(stage) + drawMoon(stage) + skyline + drawMist(460) + street + drawFloor(stage, 466),
    foreground: '',
    reflectivity: 0.35,
  };
}

export function drawCastle(stage: Stage): Scenery {
  const { random } = stage;
  const keepX = stage.focus.x > 480 ? 250 : 730;
  const towers = [-95, 90, -45, 45, 0].map((offset) =>
    drawBuilding(stage, keepX + offset, random(30, 46), random(230, 280) - Math.abs(offset), 70, 0.58),
  );
  const merlons = drawRepeated(19, (index) => fillRectangle(index * 50 - 10, 418, 30, 24, getTone(stage, 0.44)));
  const parapet = merlons + fillRectangle(0, 440, WIDTH, 30, getTone(stage, 0.44));
  return {
    background:
      drawStars(stage) +
      drawRange(stage, 440, 170, 0.8) +
      towers.join('') +
      drawMist(430) +
      parapet +
      drawFloor(stage, 466),
    foreground: '',
    reflectivity: 0.25,
  };
}

export function drawRuins(stage: Stage): Scenery {
  const { random } = stage;
  const aqueduct = drawAtEdges((mirrorX) =>
    drawRepeated(3, (index) =>
      strokePath(
        toArchPath(mirrorX(40 + index * 84), 470, 42, 210 - index * 35).replace('Z', ''),
        getTone(stage, 0.66),
        17,
      ),
    ),
  );
  const columns = drawAtEdges((mirrorX) =>
    drawRepeated(2, (index) =>
      drawColumn(
        stage,
        mirrorX(150 - index * 105),
        random(200, 340) - index * 110,
        485,
        34 + index * 16,
        0.46 - index * 0.12,
      ),
    ),
  );
  return {
    background:
      drawStars(stage) + drawHills(stage, 410, 20, 0.82) + aqueduct + drawMist(450) + drawGround(stage) + columns,
    foreground: drawBoulders(stage),
    reflectivity: 0.15,
  };
}

export function drawGraveyard(stage: Stage): Scenery {
  const { random } = stage;
  const drawGrave = (x: number, baseY: number, size: number, distance: number): string => {
    const cross = `M${x - size * 0.1} ${baseY}v${-size * 0.8}h${-size * 0.25}v${-size * 0.18}h${size * 0.25}v${-size * 0.3}h${size * 0.2}v${size * 0.3}h${size * 0.25}v${size * 0.18}h${-size * 0.25}V${baseY}Z`;
    const path = random(0, 1) < 0.4 ? cross : toArchPath(x, baseY, size * 0.34, size);
    return `<g transform="rotate(${random(-10, 10)} ${x} ${baseY})">${fillPath(path, getTone(stage, distance))}</g>`;
  };
  const graves = drawRepeated(15, (index) => drawGrave(index * 62 + random(-15, 15), 476, random(36, 62), 0.46));
  const chapel = drawSilhouette('church', random(180, 260), 420, 120, getTone(stage, 0.66));
  const trees = drawAtEdges((mirrorX) => drawBareTree(stage, mirrorX(60), 480, random(280, 420), 0.34));
  return {
    background:
      drawMoon(stage) +
      chapel +
      drawHills(stage, 415, 10, 0.68) +
      drawMist(455, 0.6) +
      graves +
      trees +
      drawGround(stage),
    foreground: drawAtEdges((mirrorX) => drawGrave(mirrorX(random(40, 90)), 610, 140, 0.12)) + drawGrass(stage),
    reflectivity: 0.1,
  };
}

export function drawHenge(stage: Stage): Scenery {
  const drawTrilith = (x: number, height: number, distance: number): string => {
    const outline = 'M-38 0L-33-82H-44L-41-101L42-99L45-82H34L39 0H14L13-81H-12L-15 0Z';
    return `<g transform="translate(${x} 478) rotate(${stage.random(-3, 3)}) scale(${height / 100})">${fillPath(outline, getTone(stage, distance))}</g>`;
  };
  const stones = drawAtEdges(
    (mirrorX) =>
      drawTrilith(mirrorX(350), 75, 0.66) + drawTrilith(mirrorX(230), 120, 0.55) + drawTrilith(mirrorX(60), 220, 0.4),
  );
  return {
    background: drawStars(stage, 120) + drawHills(stage, 415, 14, 0.8) + drawMist(455) + stones + drawGround(stage),
    foreground: drawGrass(stage),
    reflectivity: 0.12,
  };
}

export function drawBattlefield(stage: Stage): Scenery {
  const { random } = stage;
  const drawPike = (x: number, baseY: number, height: number, distance: number): string => {
    const color = getTone(stage, distance);
    const pennant = fillPath('M0-92q12-5 22 1t22 0l-12 8l10 9q-12 5-22 0t-20 0ZM-2-95l2-12l2 12Z', color);
    return `<g transform="translate(${x} ${baseY}) rotate(${random(-14, 14)}) scale(${height / 100})">${strokePath('M0 0V-96', color, 1.6)}${pennant}</g>`;
  };
  const army = drawRepeated(34, (index) =>
    drawSilhouette('knight', index * 27 + random(-8, 8), 452, random(45, 62), getTone(stage, 0.6)),
  );
  const pikes = drawRepeated(9, () => drawPike(random(0, WIDTH), 455, random(80, 120), 0.6));
  return {
    background:
      drawRange(stage, 430, 150, 0.82) +
      army +
      pikes +
      drawHills(stage, 448, 3, 0.6) +
      drawMist(465) +
      drawGround(stage),
    foreground: drawAtEdges((mirrorX) => drawPike(mirrorX(40), 610, random(260, 400), 0.14)) + drawBoulders(stage),
    reflectivity: 0.15,
  };
}
