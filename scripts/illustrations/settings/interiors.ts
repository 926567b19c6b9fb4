import {
  drawAtEdges,
  drawBoulders,
  drawGround,
  drawMist,
  drawPeak,
  getTone,
  LAMP_COLOR,
  type Scenery,
} from '@/scripts/illustrations/settings/scenery';
import { drawSilhouette } from '@/scripts/illustrations/motifs';
import { sampleGradient } from '@/scripts/illustrations/palette';
import { HEIGHT, type Stage, WIDTH } from '@/scripts/illustrations/stage';
import {
  drawRepeated,
  fillCircle,
  fillEllipse,
  fillPath,
  fillRectangle,
  type Point,
  strokePath,
} from '@/scripts/illustrations/svg';

const FLOOR_Y = 450;

export function toArchPath(x: number, baseY: number, halfWidth: number, height: number): string {
  const [topY, springY] = [baseY - height, baseY - height + halfWidth * 1.3];
  const controlY = topY + halfWidth * 0.35;
  return `M${x - halfWidth} ${baseY}V${springY}Q${x - halfWidth} ${controlY} ${x} ${topY}Q${x + halfWidth} ${controlY} ${x + halfWidth} ${springY}V${baseY}Z`;
}

/** Draws flagstones in one-point perspective from topY to the bottom edge. */
export function drawFloor(stage: Stage, topY = FLOOR_Y): string {
  const getY = (row: number): number => topY + row * 9 + row * row * 3;
  const getX = (column: number, row: number): number => WIDTH / 2 + column * (getY(row) - 370) * 0.8;
  const tiles = drawRepeated(6 * 16, (index) => {
    const row = Math.floor(index / 16);
    const column = (index % 16) - 8 + (row % 2) * 0.5;
    const path = `M${getX(column, row)} ${getY(row) + 1.5}H${getX(column + 0.96, row)}L${getX(column + 0.96, row + 1)} ${getY(row + 1)}H${getX(column, row + 1)}Z`;
    return fillPath(path, getTone(stage, stage.random(0.44, 0.56)));
  });
  return fillRectangle(0, topY, WIDTH, HEIGHT, getTone(stage, 0.25)) + tiles;
}

export function drawColumn(
  stage: Stage,
  x: number,
  topY: number,
  baseY: number,
  width: number,
  distance: number,
): string {
  const litSide = x < WIDTH / 2 ? 1 : -1;
  const flutes = drawRepeated(5, (index) =>
    fillRectangle(
      x - width / 2 + (index * width) / 5,
      topY,
      width / 5 + 0.5,
      baseY - topY,
      getTone(stage, distance + (index - 2) * 0.04 * litSide),
    ),
  );
  const drawSlab = (y: number): string =>
    fillRectangle(x - width * 0.68, y - width * 0.3, width * 1.36, width * 0.3, getTone(stage, distance + 0.04));
  return flutes + drawSlab(topY + 1) + drawSlab(baseY);
}

function drawMasonry(stage: Stage): string {
  const blocks = drawRepeated(13 * 14, (index) => {
    const row = Math.floor(index / 14);
    return fillRectangle(
      (index % 14) * 70 - (row % 2) * 35,
      row * 35,
      67,
      32,
      getTone(stage, stage.random(0.46, 0.58)),
    );
  });
  return fillRectangle(0, 0, WIDTH, HEIGHT, getTone(stage, 0.35)) + blocks;
}

function drawCandle(stage: Stage, { x, y }: Point): string {
  const glow = drawRepeated(9, (index) => fillCircle({ x, y }, 8 + index * index, LAMP_COLOR, 0.04));
  return (
    glow +
    fillEllipse({ x, y }, 4.5, 10, '#FFE9B0') +
    fillPath(`M${x - 10} ${y + 11}h20l-7 12v30h-6v-30Z`, getTone(stage, 0.15))
  );
}

function drawVault(stage: Stage, halfWidth: number, height: number, distance: number): string {
  const opening = toArchPath(WIDTH / 2, FLOOR_Y + halfWidth * 0.08, halfWidth, height);
  const wall = `<path fill-rule="evenodd" fill="${getTone(stage, distance)}" d="M0-400H${WIDTH}V${FLOOR_Y + halfWidth * 0.08}H0Z${opening}"/>`;
  return wall + strokePath(opening.replace('Z', ''), getTone(stage, distance + 0.1), halfWidth / 18);
}

export function drawDungeon(stage: Stage): Scenery {
  const cells = drawAtEdges((mirrorX) => {
    const arch = toArchPath(mirrorX(105), FLOOR_Y, 62, 250);
    const bars = drawRepeated(5, (index) =>
      strokePath(`M${mirrorX(65 + index * 20)} ${215 + Math.abs(index - 2) * 10}V${FLOOR_Y}`, getTone(stage, 0.5), 4),
    );
    return (
      fillPath(arch, getTone(stage, 0.14)) +
      bars +
      strokePath(arch, getTone(stage, 0.64), 16) +
      drawCandle(stage, { x: mirrorX(105), y: 115 })
    );
  });
  return {
    background: drawMasonry(stage) + cells + drawFloor(stage) + drawMist(470, 0.2),
    foreground: '',
    reflectivity: 0.35,
  };
}

export function drawCrypt(stage: Stage): Scenery {
  const vaults =
    drawVault(stage, 120, 270, 0.68) +
    drawVault(stage, 200, 380, 0.56) +
    drawVault(stage, 300, 510, 0.44) +
    drawVault(stage, 410, 680, 0.28);
  const candles = drawAtEdges(
    (mirrorX) => drawCandle(stage, { x: mirrorX(95), y: 310 }) + drawCandle(stage, { x: mirrorX(205), y: 345 }),
  );
  return {
    background:
      fillRectangle(0, 0, WIDTH, HEIGHT, getTone(stage, 0.72)) +
      drawFloor(stage) +
      vaults +
      candles +
      drawMist(470, 0.22),
    foreground: '',
    reflectivity: 0.35,
  };
}

export function drawTemple(stage: Stage): Scenery {
  const windows = [-1, 0, 1].map((step) => {
    const [x, height] = [WIDTH / 2 + step * 140, step === 0 ? 370 : 290];
    const tracery = `${toArchPath(x - 22, 400, 22, height - 60)}${toArchPath(x + 22, 400, 22, height - 60)}M${x - 44} 300h88M${x - 44} 220h88`;
    return fillPath(toArchPath(x, 400, 45, height), getTone(stage, 0.8)) + strokePath(tracery, getTone(stage, 0.5), 4);
  });
  const columns = drawAtEdges((mirrorX) =>
    drawRepeated(3, (index) =>
      drawColumn(
        stage,
        mirrorX(215 - index * 92),
        70 - index * 50,
        462 + index * 26,
        34 + index * 16,
        0.58 - index * 0.13,
      ),
    ),
  );
  return {
    background:
      fillRectangle(0, 0, WIDTH, HEIGHT, getTone(stage, 0.5)) +
      windows.join('') +
      drawFloor(stage) +
      drawMist(450, 0.25) +
      columns,
    foreground: '',
    reflectivity: 0.45,
  };
}

export function drawLibrary(stage: Stage): Scenery {
  const { random } = stage;
  const shelves = drawAtEdges((mirrorX) =>
    drawRepeated(6, (shelf) => {
      const baseY = 70 + shelf * 75;
      const books = drawRepeated(14, (index) => {
        const color = sampleGradient([getTone(stage, random(0.42, 0.72)), '#7A4526'], random(0, 0.45));
        return fillPath(
          `M${mirrorX(index * 16)} ${baseY}v${-random(38, 60)}H${mirrorX(index * 16 + 14)}V${baseY}Z`,
          color,
        );
      });
      return books + strokePath(`M${mirrorX(0)} ${baseY + 4}H${mirrorX(228)}v-75`, getTone(stage, 0.5), 9);
    }),
  );
  const archWindow = toArchPath(WIDTH / 2, 420, 165, 410);
  const wall = `<path fill-rule="evenodd" fill="${getTone(stage, 0.3)}" d="M0 0H${WIDTH}V${HEIGHT}H0Z${archWindow}"/>`;
  const candles = drawAtEdges((mirrorX) => drawCandle(stage, { x: mirrorX(255), y: 396 }));
  return {
    background: wall + strokePath(archWindow, getTone(stage, 0.56), 12) + shelves + candles + drawFloor(stage),
    foreground: '',
    reflectivity: 0.35,
  };
}

export function drawHall(stage: Stage): Scenery {
  const banners = drawAtEdges((mirrorX) => {
    const x = mirrorX(190);
    const cloth = fillPath(
      `M${x - 38} 0h76v250l-38 40l-38-40Z`,
      sampleGradient([getTone(stage, 0.4), stage.hue[0]], 0.7),
    );
    return cloth + drawSilhouette('fleur-de-lys', x, 220, 54, getTone(stage, 0.85)) + drawCandle(stage, { x, y: 340 });
  });
  const curtains = drawAtEdges((mirrorX) =>
    drawRepeated(6, (fold) =>
      fillPath(
        `M${mirrorX(0)} 0H${mirrorX(150 - fold * 24)}Q${mirrorX(130 - fold * 22)} 240 ${mirrorX(40 - fold * 6)} 360Q${mirrorX(80 - fold * 12)} 470 ${mirrorX(84 - fold * 14)} 600H${mirrorX(0)}Z`,
        getTone(stage, fold % 2 ? 0.22 : 0.38),
      ),
    ),
  );
  const alcove = toArchPath(WIDTH / 2, FLOOR_Y, 185, 440);
  return {
    background:
      drawMasonry(stage) +
      fillPath(alcove, getTone(stage, 0.45)) +
      strokePath(alcove, getTone(stage, 0.66), 14) +
      banners +
      drawFloor(stage),
    foreground: curtains,
    reflectivity: 0.45,
  };
}

export function drawCavern(stage: Stage): Scenery {
  const { random } = stage;
  const drawFormations = (baseY: number, length: number, distance: number): string =>
    drawRepeated(24, (index) => {
      const x = index * 39 + random(-15, 15);
      const height = length * random(0.4, 1) * (0.25 + (Math.abs(x - 450) / 450) ** 2);
      return drawPeak(stage, x, baseY, height, 24 + Math.abs(height) * 0.13, distance);
    });
  return {
    background:
      fillRectangle(0, 0, WIDTH, HEIGHT, getTone(stage, 0.62), 0.85) +
      drawFormations(0, -380, 0.52) +
      drawFormations(470, 280, 0.52) +
      drawMist(460) +
      drawFormations(0, -260, 0.42) +
      drawFormations(485, 150, 0.42) +
      drawGround(stage),
    foreground: drawFormations(0, -130, 0.14) + drawBoulders(stage),
    reflectivity: 0.4,
  };
}
